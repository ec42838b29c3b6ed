import { type Box, inset, intersect, overhang } from "./box";
import type { Screen } from "./screen";
import { placeText } from "./text";
import type { View } from "./view";

/** A line is a little higher than its letters, and layout rounds to pixels. */
const TOLERANCE = { x: 1.5, y: 4 };

const hasEdges = ({ props }: View) => props.borderWidth > 0 || !!props.backgroundColor;

function ownFault({ kind, props }: View, text) {
	if (kind === "input") return text.width > text.room.width + TOLERANCE.x && "overflows its field";
	if (text.isCut || (text.isTooWide && props.numberOfLines === 1)) return "is cut short";
	if (text.isTooWide) return "breaks in the middle of a word";
	return text.height > text.room.height + TOLERANCE.y && "is higher than its view";
}

/** What can be scrolled into view is not clipped. */
function reachesOut(view: View, line: Box, safeArea: Box) {
	let axes = ["x", "y"];
	const isOutside = (box: Box) => axes.some((axis) => overhang(line, box)[axis] > TOLERANCE[axis]);
	for (const around of view.ancestors) {
		axes = axes.filter((axis) => axis !== around.scrollAxis);
		if ((around.clips || hasEdges(around)) && isOutside(around.box)) return true;
	}
	return isOutside(safeArea);
}

function overlap(a: Box, b: Box) {
	const { width, height } = intersect(a, b);
	return width > TOLERANCE.x && height > 2 * TOLERANCE.y;
}

/** Each text in the front window that cannot be read whole. */
export function clippedText({ windows, display, insets }: Screen): string[] {
	const window = windows.at(-1);
	const safeArea = inset(window.box, insets);
	const faults = new Set<string>();
	const earlierLines: { view: View; box: Box }[] = [];
	for (const view of window.contents.filter(({ kind, text }) => (kind === "text" || kind === "input") && text)) {
		const text = placeText(view, display.fontScale);
		const spills = () => text.lines.some((line) => reachesOut(view, line, safeArea)) && "reaches out of its box";
		const fault = ownFault(view, text) || spills();
		if (fault) faults.add(`"${view.text}" ${fault}`);

		const boxes = fault ? [] : text.lines.map((line) => view.visiblePart(line));
		const covered = earlierLines.find((other) => boxes.some((box) => overlap(box, other.box)));
		if (covered) faults.add(`"${view.text}" lies over "${covered.view.text}"`);
		earlierLines.push(...boxes.map((box) => ({ view, box })));
	}
	return [...faults];
}
