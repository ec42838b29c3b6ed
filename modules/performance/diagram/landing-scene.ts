import type { LandingResult } from "@/contract/landing";
import type { LengthUnit } from "@/contract/units";
import { text } from "@/i18n";

import { lowestThatFits } from "../landing/braking";
import { joined } from "../words/figures";
import { compareWithLimit, quantity } from "../words/margins";

import { ABOVE, BELOW, type RunwayChoice, closedAreas, type Mark, type Scene, type RunwayLayout } from "./scene";

const words = text.diagram.landing;

type LandingRun = Pick<LandingResult, "thresholdM" | "ldaM">;

export const landingLayout = (
	choice: RunwayChoice,
	{ thresholdM, ldaM }: LandingRun,
	unit: LengthUnit,
): RunwayLayout => ({
	run: { fromM: thresholdM, toM: thresholdM + ldaM },
	areas: closedAreas(choice, unit),
});

export function landingScene(result: LandingResult, unit: LengthUnit): Scene {
	const { input, thresholdM, distances } = result;
	const marks = marksOf(result, unit);
	const unavailable = distances.filter(({ meters }) => meters === null).map(({ label }) => label);
	const lowest = lowestThatFits(result);
	return {
		...landingLayout(input, result, unit),
		focusM: marks.find(({ chosen }) => chosen)?.atM ?? thresholdM,
		marks,
		note: joined([
			lowest ? words.lowestThatFits(lowest.label) : words.noneFits,
			unavailable.length > 0 && words.unavailable(unavailable.join(", ")),
		]),
		spoken: marks.map((mark) => [...mark.words, ...(mark.chosen ? [words.chosen] : [])].join(", ")),
	};
}

/** Neighbours take opposite sides of the runway, which leaves each label the most room. */
function marksOf({ distances, thresholdM, ldaM, braking }: LandingResult, unit: LengthUnit): Mark[] {
	return distances
		.flatMap(({ meters, ...setting }) => (meters === null ? [] : { ...setting, meters }))
		.sort((one, other) => one.meters - other.meters)
		.map(({ setting, label, meters, exceedsLda }, index) => {
			const figure = quantity(compareWithLimit(meters, ldaM, unit, !exceedsLda).needed, unit);
			return {
				id: setting,
				atM: thresholdM + meters,
				side: index % 2 === 0 ? ABOVE : BELOW,
				words: [label, exceedsLda ? words.exceedsLda(figure) : figure],
				tone: exceedsLda ? "danger" : "landing",
				chosen: setting === braking,
			};
		});
}
