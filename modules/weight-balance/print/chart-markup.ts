import { lightPalette as ink } from "@/constants/palettes";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { burnPath, envelopeOutlines } from "@/engine";
import { markup } from "@/formats/print/markup";
import { text } from "@/i18n";

import { colourOf, marksOf, maximumLines, shapeAt, STROKES } from "../chart/marks";
import { MARGIN, pathThrough, scaleFor } from "../chart/scale";

const words = text.weightBalance.chart;

const SIZE = { width: 400, height: 370 };
const KEY_HEIGHT = 18;

function line(path: string, name: keyof typeof STROKES) {
	const { colour, width, dashes = [] } = STROKES[name];
	return markup`<path d="${path}" fill="none" stroke="${ink[colour]}" stroke-width="${width}"
		stroke-dasharray="${dashes.join()}"/>`;
}

const rule = (path: string, colour = ink.line) => markup`<path d="${path}" stroke="${colour}" stroke-width="0.6"/>`;

const label = (x: number, y: number, anchor: string, content: string | number) =>
	markup`<text x="${x}" y="${y}" text-anchor="${anchor}">${content}</text>`;

/** The screen's chart as plain SVG. */
export function chartMarkup({ balance, result }: LoadsheetRecord, unit: MassUnit) {
	const outlines = envelopeOutlines({ file: balance });
	const scale = scaleFor(outlines, SIZE, unit);
	const bottom = MARGIN.top + scale.height;

	const macTicks = scale.macAxis.ticks.map((tick) => [
		rule(`M${scale.xOf(tick)} ${MARGIN.top}V${bottom}`),
		label(scale.xOf(tick), bottom + 14, "middle", tick),
	]);
	const weightTicks = scale.weightAxis.ticks.map((tick) => [
		rule(`M${MARGIN.left} ${scale.yOf(tick)}h${scale.width}`),
		label(MARGIN.left - 6, scale.yOf(tick) + 3, "end", tick),
	]);
	const key = [...outlines.map(({ phase }) => phase), "burn" as const].map((name, at, all) => {
		const x = (SIZE.width * at) / all.length;
		return [line(`M${x} ${SIZE.height + 9}h20`, name), label(x + 24, SIZE.height + 12, "start", words.key[name])];
	});
	const maxima = maximumLines(result, scale, unit).map(({ weight, y, labelX, labelY, words: name, isOver }) => {
		const colour = ink[isOver ? "danger" : colourOf(weight)];
		return markup`<g class="maximum" fill="${colour}">${rule(`M${MARGIN.left} ${y}h${scale.width}`, colour)}
			${label(labelX, labelY, "start", name)}</g>`;
	});
	const points = marksOf(result, scale).map(
		({
			phase,
			x,
			y,
			isSound,
			label: name,
		}) => markup`<g class="point" fill="${ink[isSound ? colourOf(phase) : "danger"]}">
			<path d="${shapeAt(phase, x, y)}"/>${label(name.x, name.y, name.anchor, name.words)}</g>`,
	);

	return markup`<svg viewBox="0 0 ${SIZE.width} ${SIZE.height + KEY_HEIGHT}" role="img" aria-label="${words.title}">
		${macTicks}${weightTicks}${key}
		${label(0, 10, "start", words.weightAxis[unit])}
		${label(MARGIN.left + scale.width / 2, bottom + 28, "middle", words.macAxis)}
		${outlines.map(({ phase, points: outline }) => line(pathThrough(outline.map(scale.place)), phase))}
		${line(pathThrough(burnPath({ file: balance }, result).map(scale.place)), "burn")}
		${maxima}${points}
	</svg>`;
}
