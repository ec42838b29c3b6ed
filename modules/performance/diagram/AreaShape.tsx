import { Path, Rect } from "react-native-svg";

import { usePalette } from "@/hooks/usePalette";

import type { Area } from "./scene";

/** A clearway is wider than its runway. */
const CLEARWAY_SPREAD = 1.5;

type Props = { kind: Area["kind"]; left: number; width: number; y: number; half: number };

/** A clearway, a stopway or a closed part, in the signs of an aerodrome chart. The key draws them too. */
export function AreaShape({ kind, left, width, y, half }: Props) {
	const palette = usePalette();
	if (kind === "clearway") {
		const reach = CLEARWAY_SPREAD * half;
		const box = { x: left, y: y - reach, width, height: 2 * reach };
		return <Rect {...box} fill={palette.goodSoft} stroke={palette.good} strokeDasharray="3 2" />;
	}

	const count = Math.max(1, Math.floor(width / (2 * half)));
	const pitch = width / count;
	const [arm, rise] = [Math.min(half, pitch) / 2, half / 2];
	const sign = (x: number) =>
		kind === "closed"
			? `M${x - arm} ${y - rise}L${x + arm} ${y + rise}M${x - arm} ${y + rise}L${x + arm} ${y - rise}`
			: `M${x + arm} ${y - rise}L${x - arm} ${y}L${x + arm} ${y + rise}`;
	const signs = Array.from({ length: count }, (_, index) => sign(left + (index + 0.5) * pitch)).join("");
	const [ground, ink] = kind === "closed" ? [palette.cautionSoft, palette.caution] : [palette.track, palette.muted];
	return (
		<>
			<Rect x={left} y={y - half + 0.5} width={width} height={2 * half - 1} fill={ground} stroke={ink} />
			<Path d={signs} fill="none" stroke={ink} strokeWidth={1.5} />
		</>
	);
}
