import type { BrakingDistance, LandingResult } from "@/contract/landing";
import type { LengthUnit } from "@/contract/units";
import type { Database } from "@/engine";

import { compareWithLimit } from "../words/margins";

export const chosenBraking = ({ distances, braking }: LandingResult) =>
	distances.find(({ setting }) => setting === braking);

/** One setting's distance against the LDA, or `undefined` where it has no data. */
export const landingDistance = ({ ldaM }: LandingResult, braking: BrakingDistance | undefined, unit: LengthUnit) =>
	typeof braking?.meters === "number" ? compareWithLimit(braking.meters, ldaM, unit, !braking.exceedsLda) : undefined;

/** The database lists its autobrake settings from the gentlest. Manual braking counts only when none of them fits. */
export function lowestThatFits({ distances }: LandingResult): BrakingDistance | undefined {
	const fitting = distances.filter(({ meters, exceedsLda }) => meters !== null && !exceedsLda);
	return fitting.find(({ manual }) => !manual) ?? fitting[0];
}

/** The setting that holds until the crew chooses one. */
export const manualBraking = ({ file }: Database) =>
	file.tables?.landing?.brakings.find(({ manual }) => manual)?.id ?? null;
