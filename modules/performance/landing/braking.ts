import type { BrakingDistance, LandingResult } from "@/contract/landing";

export const chosenBraking = ({ distances, braking }: LandingResult) =>
	distances.find(({ setting }) => setting === braking);

/** The database lists its autobrake settings from the gentlest. Manual braking counts only when none of them fits. */
export function lowestThatFits({ distances }: LandingResult): BrakingDistance | undefined {
	const fitting = distances.filter(({ meters, exceedsLda }) => meters !== null && !exceedsLda);
	return fitting.find(({ manual }) => !manual) ?? fitting[0];
}
