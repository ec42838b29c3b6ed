import type { Conditions } from "@/contract/conditions";
import type { LengthUnit } from "@/contract/units";
import { formatQuantity } from "@/formats/figures";
import { text } from "@/i18n";

import type { NamedRunway } from "./plan";

/** Every place in a scene is in metres from the start of the published TORA. */
export type Span = { fromM: number; toM: number };

export const ABOVE = -1;
export const BELOW = 1;
export type Side = typeof ABOVE | typeof BELOW;

export type Mark = {
	id: string;
	atM: number;
	side: Side;
	/** The lines of its label. */
	words: string[];
	tone: "accent" | "landing" | "danger";
	/** The thick line ends at the chosen mark. */
	chosen: boolean;
};

export type Area = Span & { kind: "clearway" | "stopway" | "closed"; caption: string };

/** What is known of the runway before there is a result. */
export type RunwayLayout = {
	/** The part of the runway in use, which is empty when all is closed. */
	run: Span;
	/** The intersection at that start. */
	entry?: string | null;
	areas: Area[];
};

/** The layout, and what a result adds to it. */
export type Scene = RunwayLayout & {
	/** What the zoom buttons close in on. */
	focusM: number;
	/** Where the thick line starts, if not with the run. */
	lineFromM?: number;
	marks: Mark[];
	/** Dashed marks to compare with. */
	references?: { ticks: Pick<Mark, "atM" | "side">[]; caption: string };
	note?: string;
	/** The marks in words, for a screen reader. */
	spoken: string[];
};

/** A runway of which its shortening leaves nothing. */
export const closedRunway = ({ toraM }: NamedRunway): RunwayLayout => ({
	run: { fromM: 0, toM: 0 },
	areas: [{ kind: "closed", fromM: 0, toM: toraM, caption: text.diagram.closed }],
});

export const bareScene = (layout: RunwayLayout): Scene => ({
	...layout,
	focusM: layout.run.fromM,
	marks: [],
	spoken: [],
});

/** The runway, and what is closed or chosen on it. */
export type RunwayChoice = Pick<Conditions, "runway" | "shortening"> & { intersection?: string | null };

export function closedAreas({ runway, shortening }: RunwayChoice, unit: LengthUnit): Area[] {
	const { startM = 0, endM = 0 } = shortening ?? {};
	const length = (metres: number) => formatQuantity(metres, unit, "up");
	return withLength([
		{ kind: "closed", fromM: 0, toM: startM, caption: text.diagram.closedStart(length(startM)) },
		{ kind: "closed", fromM: runway.toraM - endM, toM: runway.toraM, caption: text.diagram.closedEnd(length(endM)) },
	]);
}

export const withLength = (areas: Area[]) => areas.filter(({ fromM, toM }) => toM - fromM >= 1);
