import type { Palette } from "@/constants/palettes";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { EnvelopeOutline } from "@/engine";
import { text } from "@/i18n";

import { PHASES } from "../sheet/ledger";

import { MARGIN, type Scale } from "./scale";

const words = text.weightBalance;

type Stroke = { colour: keyof Palette; width: number; dashes?: [number, number] };

/** Told apart by their dashes and weight too, so that a black and white print-out can be read. */
export const STROKES: Record<EnvelopeOutline["phase"] | "burn", Stroke> = {
	takeoff: { colour: "accent", width: 2.5 },
	landing: { colour: "muted", width: 1.5, dashes: [7, 4] },
	zeroFuel: { colour: "text", width: 1.25 },
	inFlight: { colour: "muted", width: 1.25, dashes: [2, 3] },
	burn: { colour: "good", width: 2 },
};

const LABEL = { gap: 11, height: 15, room: 96, baseline: 4 };

/** The points that have a CG, from the lightest up, each with a label that covers no other. */
export function marksOf({ phases }: LoadsheetResult, scale: Scale) {
	const lastLabelY = { start: Infinity, end: Infinity };
	return PHASES.map((phase) => ({ phase, ...phases[phase] }))
		.sort((a, b) => a.weightKg - b.weightKg)
		.flatMap(({ phase, weightKg, macPct, inside }) => {
			if (macPct === null) return [];
			const { x, y } = scale.place({ weightKg, macPct });
			const name = words.results.phases[phase];
			const outside = scale.isOffScale({ weightKg, macPct }) ? words.chart.offScale(name) : words.chart.outside(name);

			// A label points away from the nearest limit: inwards from a point inside, else outwards if there is room.
			const [roomLeft, roomRight] = [x - MARGIN.left, MARGIN.left + scale.width - x];
			const goesOutwards = !inside && Math.min(roomLeft, roomRight) > LABEL.room;
			const goesLeft = goesOutwards ? roomLeft < roomRight : roomLeft > roomRight;
			const anchor = goesLeft ? ("end" as const) : ("start" as const);
			const highest = MARGIN.top + LABEL.height * (PHASES.length - 1 - PHASES.indexOf(phase));
			const labelY = Math.min(Math.max(y + LABEL.baseline, highest), lastLabelY[anchor] - LABEL.height);
			lastLabelY[anchor] = labelY;
			const label = { words: inside ? name : outside, x: x + (goesLeft ? -LABEL.gap : LABEL.gap), y: labelY, anchor };
			return { phase, x, y, inside: inside === true, label };
		});
}
