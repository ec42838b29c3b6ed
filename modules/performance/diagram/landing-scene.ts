import type { LandingResult } from "@/contract/landing";
import type { LengthUnit } from "@/contract/units";
import { formatQuantity } from "@/formats/figures";
import { text } from "@/i18n";

import { ABOVE, BELOW, type Choice, closedAreas, type Mark, type Scene, type RunwayLayout } from "./scene";

const words = text.diagram.landing;

type LandingRun = Pick<LandingResult, "thresholdM" | "ldaM">;

export const landingLayout = (choice: Choice, { thresholdM, ldaM }: LandingRun, unit: LengthUnit): RunwayLayout => ({
	run: { fromM: thresholdM, toM: thresholdM + ldaM },
	areas: closedAreas(choice, unit),
});

export function landingScene(result: LandingResult, unit: LengthUnit): Scene {
	const { input, thresholdM, distances } = result;
	const marks = marksOf(result, unit);
	const unavailable = distances.filter(({ meters }) => meters === null).map(({ label }) => label);
	return {
		...landingLayout(input, result, unit),
		focusM: marks.find(({ chosen }) => chosen)?.atM ?? thresholdM,
		marks,
		note: unavailable.length > 0 ? words.unavailable(unavailable.join(", ")) : undefined,
		spoken: marks.map((mark) => [...mark.words, ...(mark.chosen ? [words.chosen] : [])].join(", ")),
	};
}

/** Neighbours take opposite sides of the runway, which leaves each label the most room. */
function marksOf({ distances, thresholdM, braking }: LandingResult, unit: LengthUnit): Mark[] {
	return distances
		.flatMap(({ meters, ...setting }) => (meters === null ? [] : { ...setting, meters }))
		.sort((one, other) => one.meters - other.meters)
		.map(({ setting, label, meters, exceedsLda }, index) => {
			const figure = formatQuantity(meters, unit, "up");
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
