import { createCanvas, Path2D, type SKRSContext2D as Brush } from "@napi-rs/canvas";

import { inset } from "./box";
import type { Screen } from "./screen";
import { placeText, shape, type Word } from "./text";
import type { ShadowNode, View } from "./view";

const BLACK = 0xff000000;
const SIDES = ["Top", "Right", "Bottom", "Left"];

/** React Native packs a colour as ARGB. */
const css = (color: number) => `#${(((color << 8) | (color >>> 24)) >>> 0).toString(16).padStart(8, "0")}`;

const outlines = new WeakMap<object, Path2D>();

function paintWord(brush: Brush, { glyphs, positions, unit, spacing, color }: Word, x: number, baseline: number) {
	brush.save();
	brush.fillStyle = css(color ?? BLACK);
	brush.transform(unit, 0, 0, -unit, x, baseline);
	glyphs.forEach((glyph, index) => {
		if (!outlines.has(glyph)) outlines.set(glyph, new Path2D(glyph.path.toSVG()));
		brush.fill(outlines.get(glyph));
		brush.translate(positions[index].xAdvance + spacing / unit, 0);
	});
	brush.restore();
}

function paintText(brush: Brush, view: View, fontScale: number) {
	for (const line of placeText(view, fontScale).lines) {
		let { x } = line;
		for (const word of line.words) {
			paintWord(brush, word, x, line.y + line.baseline);
			x += word.width;
		}
	}
}

function pathOf({ type, props }: ShadowNode): Path2D {
	const path = new Path2D(props.d);
	const numbers = (...names: string[]) => names.map((name) => Number(props[name] ?? 0));
	if (type === "RNSVGRect") path.roundRect(...numbers("x", "y", "width", "height", "rx"));
	if (type === "RNSVGCircle") path.arc(...numbers("cx", "cy", "r"), 0, 2 * Math.PI);
	if (type === "RNSVGLine") path.addPath(new Path2D(`M${numbers("x1", "y1")}L${numbers("x2", "y2")}`));
	return path;
}

/** One element of react-native-svg. Its `propList` names what it sets itself, and it inherits the rest. */
function paintShape(brush: Brush, node: ShadowNode, outer) {
	const { type, props } = node;
	const style = { ...outer, ...props.font, ...Object.fromEntries((props.propList ?? []).map((k) => [k, props[k]])) };
	const [fill, stroke] = [style.fill?.payload, style.stroke?.payload];
	brush.save();
	if (props.matrix) brush.transform(...props.matrix);
	if (/Text|TSpan/.test(type)) brush.translate(Number(props.x?.[0] ?? 0), Number(props.y?.[0] ?? 0));
	const alpha = (brush.globalAlpha *= props.opacity ?? 1);
	node.children.forEach((child) => paintShape(brush, child, style));

	if (props.content) {
		const word = shape(props.content, { ...style, color: fill ?? 0 });
		paintWord(brush, word, -word.width * ({ middle: 0.5, end: 1 }[style.textAnchor] ?? 0), 0);
	}
	const path = pathOf(node);
	if (fill) Object.assign(brush, { fillStyle: css(fill), globalAlpha: alpha * (style.fillOpacity ?? 1) }).fill(path);
	if (stroke && Number(style.strokeWidth ?? 1) > 0) {
		brush.setLineDash((style.strokeDasharray ?? []).map(Number));
		brush.lineWidth = Number(style.strokeWidth ?? 1);
		Object.assign(brush, { strokeStyle: css(stroke), globalAlpha: alpha * (style.strokeOpacity ?? 1) }).stroke(path);
	}
	brush.restore();
}

function paintDrawing(brush: Brush, { box, props, node }: View) {
	brush.translate(box.x, box.y);
	if (props.vbWidth) {
		const zoom = Math.min(box.width / props.vbWidth, box.height / props.vbHeight);
		brush.translate((box.width - props.vbWidth * zoom) / 2, (box.height - props.vbHeight * zoom) / 2);
		brush.transform(zoom, 0, 0, zoom, -props.minX * zoom, -props.minY * zoom);
	}
	node.children.forEach((child) => paintShape(brush, child, { fill: { payload: BLACK } }));
}

function rounded({ x, y, width, height }, radius = 0) {
	const path = new Path2D();
	if (width > 0 && height > 0) path.roundRect(x, y, width, height, Math.max(0, radius));
	return path;
}

function paintBorder(brush: Brush, { box, props }: View) {
	const [top, right, bottom, left] = SIDES.map((side) => props[`border${side}Width`] ?? props.borderWidth ?? 0);
	if (top + right + bottom + left === 0) return;
	const ring = rounded(box, props.borderRadius);
	ring.addPath(rounded(inset(box, { top, right, bottom, left }), (props.borderRadius ?? 0) - top));
	brush.fillStyle = css(props.borderColor ?? SIDES.map((side) => props[`border${side}Color`]).find(Boolean) ?? BLACK);
	brush.fill(ring, "evenodd");
}

function transform(brush: Brush, { box, props }: View) {
	const centre = [box.x + box.width / 2, box.y + box.height / 2];
	brush.translate(...centre);
	for (const { translateX = 0, translateY = 0, scale = 1, rotate = "0rad" } of props.transform) {
		brush.transform(scale, 0, 0, scale, translateX, translateY);
		brush.rotate(parseFloat(rotate) * (rotate.endsWith("deg") ? Math.PI / 180 : 1));
	}
	brush.translate(-centre[0], -centre[1]);
}

function paintView(brush: Brush, view: View, fontScale: number) {
	const { props, kind } = view;
	brush.save();
	brush.globalAlpha *= props.opacity ?? 1;
	if (props.transform) transform(brush, view);
	const outline = rounded(view.box, props.borderRadius);
	if (props.backgroundColor) Object.assign(brush, { fillStyle: css(props.backgroundColor) }).fill(outline);
	paintBorder(brush, view);
	if (view.clips || kind === "input" || kind === "svg" || props.numberOfLines) brush.clip(outline);

	if (kind === "text" || kind === "input") paintText(brush, view, fontScale);
	if (kind === "svg") paintDrawing(brush, view);
	const children = view.shownChildren.filter((child) => child.kind !== "dialog");
	children.sort((a, b) => (a.props.zIndex ?? 0) - (b.props.zIndex ?? 0));
	children.forEach((child) => paintView(brush, child, fontScale));
	brush.restore();
}

/** The screen as a PNG, with the system's bars shaded. */
export function paint({ windows, display: { width, height, fontScale }, insets }: Screen) {
	const canvas = createCanvas(width, height);
	const brush = canvas.getContext("2d");
	Object.assign(brush, { fillStyle: "grey" }).fillRect(0, 0, width, height);
	windows.forEach((window) => paintView(brush, window, fontScale));
	brush.fillStyle = "#80808040";
	brush.fillRect(0, 0, width, insets.top);
	brush.fillRect(0, height - insets.bottom, width, insets.bottom);
	return canvas.encode("png");
}
