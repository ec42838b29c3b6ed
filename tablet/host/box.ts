export type Box = { x: number; y: number; width: number; height: number };

export function intersect(a: Box, b: Box): Box {
	const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
	return {
		x,
		y,
		width: Math.max(0, Math.min(a.x + a.width, b.x + b.width) - x),
		height: Math.max(0, Math.min(a.y + a.height, b.y + b.height) - y),
	};
}

export const inset = ({ x, y, width, height }: Box, { top, right, bottom, left }): Box => ({
	x: x + left,
	y: y + top,
	width: width - left - right,
	height: height - top - bottom,
});

/** How far `inner` reaches out of `outer`, across and down. */
export const overhang = (inner: Box, outer: Box) => ({
	x: Math.max(0, outer.x - inner.x, inner.x + inner.width - outer.x - outer.width),
	y: Math.max(0, outer.y - inner.y, inner.y + inner.height - outer.y - outer.height),
});
