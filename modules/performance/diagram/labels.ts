import { LETTERING } from "@/constants/lettering";
import { GAP } from "@/constants/metrics";
import { clamp, sum } from "@/engine/numbers";

import type { Plan } from "./plan";
import { ABOVE, BELOW, type Mark, type Scene } from "./scene";
import { IDENT_ROOM, RESTING_HALF_WIDTH, type Ruler, type Viewport } from "./viewport";

const { fontSize, lineHeight } = LETTERING.smallStrong;

/** From the runway's edge to the labels of its marks. The intersection's name stands in between. */
const LANE = lineHeight + GAP.close;
const PADDING = { across: 2 * GAP.close, down: GAP.tight };

/** Upper bounds on Inter Semibold's widths, in ems: labels are placed before any text can be measured. */
const WIDTHS: [RegExp, number][] = [
	[/[ ,.:il]/, 0.33],
	[/[fjrtI]/, 0.42],
	[/[mwMW%@]/, 1.05],
	[/[a-z\d]/, 0.66],
	[/[ -~]/, 0.78],
];
const WIDEST = 1.3;

export type Place = { left: number; top: number; width: number; height: number };
export type Label = Place & { words: string };
export type MarkLabel = Label & { mark: Mark; markX: number };

function textWidth(line: string) {
	const ems = [...line].map((letter) => WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? WIDEST);
	return Math.ceil(fontSize * sum(ems));
}

const sizeOf = (words: string[]) => ({
	width: Math.max(...words.map(textWidth)) + PADDING.across,
	height: words.length * lineHeight + PADDING.down,
});

/** Of the runway at rest, with a row of labels on each side. */
export const heightWithLabels = (lines: number) => 2 * (RESTING_HALF_WIDTH + LANE + lines * lineHeight + PADDING.down);

export const overlap = (one: Place, other: Place) =>
	one.left < other.left + other.width &&
	other.left < one.left + one.width &&
	one.top < other.top + other.height &&
	other.top < one.top + one.height;

/** Stands for a mark whose words are in the legend. Not a number, which an autobrake setting has too. */
export const tagOf = (index: number) => String.fromCharCode("A".charCodeAt(0) + index);

/** Whether the labels of each side fit in one row. */
export function fitBeside(marks: Mark[], frameWidth: number) {
	return [ABOVE, BELOW].every((side) => {
		const widths = marks.filter((mark) => mark.side === side).map((mark) => sizeOf(mark.words).width + GAP.tight);
		return widths.reduce((total, width) => total + width, GAP.tight) <= frameWidth;
	});
}

/** Labels the marks that are in view: with their words if all fit, else with the legend's tags. */
export function labelMarks(marks: Mark[], view: Viewport, ruler: Ruler): MarkLabel[] {
	const tagged = marks.map((mark, index) => ({ ...mark, words: [tagOf(index)] }));
	const worded = [marks, tagged].find((choice) => fitBeside(choice, view.width)) ?? [];
	const labels = worded
		.map((mark) => {
			const size = sizeOf(mark.words);
			const markX = ruler.xAt(mark.atM);
			const edge = view.y + mark.side * (view.half + LANE);
			const top = mark.side === ABOVE ? edge - size.height : edge;
			return { ...size, top, left: markX - size.width / 2, words: mark.words.join("\n"), mark, markX };
		})
		.filter(({ markX }) => markX >= 0 && markX <= view.width)
		.sort((one, other) => one.markX - other.markX);
	return [ABOVE, BELOW].flatMap((side) =>
		spread(
			labels.filter(({ mark }) => mark.side === side),
			view.width,
		),
	);
}

/** Parts a row of labels, in their order. Those that touch move as one group, centred on where they want to be. */
function spread(row: MarkLabel[], frameWidth: number): MarkLabel[] {
	const groups: MarkLabel[][] = [];
	for (const label of row) {
		let group = sideBySide([label], frameWidth);
		for (let before = groups.at(-1); before && touches(before, group); before = groups.at(-1)) {
			groups.pop();
			group = sideBySide([...before, ...group], frameWidth);
		}
		groups.push(group);
	}
	return groups.flat();
}

const touches = (before: Place[], after: Place[]) =>
	before.some(({ left, width }) => after.some((next) => left + width + GAP.tight > next.left));

function sideBySide(group: MarkLabel[], frameWidth: number): MarkLabel[] {
	const widthBefore = (index: number) =>
		group.slice(0, index).reduce((total, { width }) => total + width + GAP.tight, 0);
	const wanted = group.reduce((total, { markX, width }, index) => total + markX - width / 2 - widthBefore(index), 0);
	const left = clamp(wanted / group.length, GAP.tight, frameWidth - widthBefore(group.length));
	return group.map((label, index) => ({ ...label, left: left + widthBefore(index) }));
}

function nameAt(name: string, x: number, y: number, width = textWidth(name) + GAP.close): Label {
	return { words: name, left: x - width / 2, top: y - lineHeight / 2, width, height: lineHeight };
}

/** A long name near the runway's start is moved right, into the frame. */
function entryAt(name: string, x: number, view: Viewport): Label {
	const label = nameAt(name, x, view.y - view.half - LANE / 2);
	return { ...label, left: Math.max(label.left, view.x - IDENT_ROOM) };
}

/** The runway's numbers stand off its ends, the far one past the room for an overrun, so nothing can cover them. */
export function labelRunway(plan: Plan, scene: Scene, view: Viewport, ruler: Ruler): Label[] {
	const farX = ruler.xAt(plan.endM) + view.overrunRoom;
	const number = (ident: string, x: number) => nameAt(ident, x, view.y, IDENT_ROOM - GAP.close);
	return [
		plan.ident ? [number(plan.ident, view.x - IDENT_ROOM / 2)] : [],
		plan.farIdent ? [number(plan.farIdent, farX + IDENT_ROOM / 2)] : [],
		scene.entry ? [entryAt(scene.entry, ruler.xAt(scene.run.fromM), view)] : [],
	].flat();
}

/** Another runway's number is shown only where it is wholly in view and in nothing's way. */
export function labelOtherRunways(plan: Plan, view: Viewport, taken: Place[]): Label[] {
	const reach = view.half + LANE;
	const boxes = [...taken, { left: 0, width: view.width, top: view.y - reach, height: 2 * reach }];
	const labels: Label[] = [];
	for (const { ident, line } of plan.surroundings?.runways ?? []) {
		const [[startX, startY] = [0, 0], [nextX, nextY] = [0, 0]] = line;
		const heading = Math.atan2(nextY - startY, nextX - startX);
		const label = nameAt(
			ident,
			view.x + startX * view.pxPerM - (IDENT_ROOM / 2) * Math.cos(heading),
			view.y + startY * view.pxPerM - (IDENT_ROOM / 2) * Math.sin(heading),
		);
		if (isInside(label, view) && ![...boxes, ...labels].some((box) => overlap(box, label))) labels.push(label);
	}
	return labels;
}

export const isInside = ({ left, top, width, height }: Place, view: Pick<Place, "width" | "height">) =>
	left >= 0 && top >= 0 && left + width <= view.width && top + height <= view.height;
