import type { ReviewedTable } from "@/contract/review";

type Point = { x: number; y: number };
type Label = Point & { text: string };

/** A table as curves along its longest axis, one for each point of the next longest, in a box of `PLOT_SIZE`. */
export type TablePlot = {
	/** The points at which any further axes are held. */
	title: string;
	curves: { path: string; label: Label }[];
	suspects: Point[];
	xTicks: Label[];
	yTicks: Label[];
};

export const PLOT_SIZE = { width: 640, height: 320 };
const PLOT_AREA = { left: 64, right: 584, top: 12, bottom: 296 };

const TICKS = 5;
const LABEL_HEIGHT = 11;

function scale(values: number[], from: number, to: number) {
	const min = values.reduce((least, value) => Math.min(least, value), Infinity);
	const max = values.reduce((most, value) => Math.max(most, value), -Infinity);
	const place = (value: number) => Math.round(from + (max === min ? 0.5 : (value - min) / (max - min)) * (to - from));
	const ticks = Array.from({ length: TICKS }, (_, at) =>
		Number((min + ((max - min) * at) / (TICKS - 1)).toPrecision(4)),
	);
	return { place, ticks: [...new Set(ticks)].filter(Number.isFinite) };
}

function arrange({ axes }: ReviewedTable) {
	const strided = axes.map((axis, at) => ({
		...axis,
		stride: axes.slice(at + 1).reduce((stride, { points }) => stride * points.length, 1),
	}));
	const [along, across, ...held] = [...strided].sort((a, b) => b.points.length - a.points.length);
	return { strided, along: along!, across, held };
}

/** A table with more than two axes takes one plot for each combination of the others. */
export const countPlots = (table: ReviewedTable) =>
	arrange(table).held.reduce((count, { points }) => count * points.length, 1);

/** `suspects` are places, as validation writes them. */
export function plotTable(table: ReviewedTable, page: number, suspects: string[]): TablePlot {
	const { strided, along, across, held } = arrange(table);
	let rest = page;
	const fixed = held.map(({ of, points, stride }) => {
		const position = rest % points.length;
		rest = Math.floor(rest / points.length);
		return { words: `, at ${of} ${points[position]}`, offset: position * stride };
	});
	const start = fixed.reduce((sum, { offset }) => sum + offset, 0);
	const rows = (across?.points ?? [undefined]).map((name, row) => ({
		name,
		cells: along.points.flatMap((point, column) => {
			const index = start + row * (across?.stride ?? 0) + column * along.stride;
			const value = table.cells[index];
			return typeof value === "number" ? [{ point, value, index }] : [];
		}),
	}));

	const cells = rows.flatMap((row) => row.cells);
	const x = scale(along.points, PLOT_AREA.left, PLOT_AREA.right);
	const y = scale(
		cells.map(({ value }) => value),
		PLOT_AREA.bottom,
		PLOT_AREA.top,
	);
	const at = ({ point, value }: (typeof cells)[number]) => ({ x: x.place(point), y: y.place(value) });
	const placeOf = (index: number) =>
		`${table.place}.values${strided.map(({ stride, points }) => `[${Math.floor(index / stride) % points.length}]`).join("")}`;

	const labelled: number[] = [];
	const curves = rows
		.filter((row) => row.cells.length > 0)
		.map(({ name, cells: own }) => {
			const end = at(own.at(-1)!);
			const hasRoom = name !== undefined && labelled.every((other) => Math.abs(other - end.y) >= LABEL_HEIGHT);
			if (hasRoom) labelled.push(end.y);
			const path = `M${own
				.map(at)
				.map((point) => `${point.x} ${point.y}`)
				.join("L")}`;
			return { path, label: { x: end.x + 6, y: end.y + 4, text: hasRoom ? String(name) : "" } };
		});
	return {
		title: `Along ${along.of}${across ? `, one curve for each ${across.of}` : ""}${fixed.map(({ words }) => words).join("")}`,
		curves,
		suspects: cells.filter(({ index }) => suspects.includes(placeOf(index))).map(at),
		xTicks: x.ticks.map((tick) => ({ x: x.place(tick), y: PLOT_AREA.bottom + 18, text: String(tick) })),
		yTicks: y.ticks.map((tick) => ({ x: PLOT_AREA.left - 8, y: y.place(tick) + 4, text: String(tick) })),
	};
}
