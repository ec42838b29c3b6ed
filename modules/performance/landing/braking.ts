import type { BrakingDistance, LandingResult } from "@/contract/landing";
import type { Database } from "@/engine";

export const chosenBraking = ({ distances, braking }: LandingResult) =>
	distances.find(({ setting }) => setting === braking);

/** The database lists its autobrake settings from the gentlest. Manual braking counts only when none of them fits. */
export function lowestThatFits({ distances }: LandingResult): BrakingDistance | undefined {
	const fitting = distances.filter(({ meters, exceedsLda }) => meters !== null && !exceedsLda);
	return fitting.find(({ manual }) => !manual) ?? fitting[0];
}

/** The setting that holds until the crew chooses one. */
export const manualBraking = ({ file }: Database) =>
	file.tables?.landing?.brakings.find(({ manual }) => manual)?.id ?? null;
