import type { LoadingData } from "@/contract/database";

/** Loading data with 40 small holds, in groups of four. */
export function withManyHolds(loading: LoadingData): LoadingData {
	const holds = Array.from({ length: 40 }, (_, at) => ({ id: `P${at + 1}`, armM: 7 + 0.5 * at, maxKg: 250 }));
	const holdGroups = Array.from({ length: 10 }, (_, group) => ({
		holds: holds.slice(4 * group, 4 * group + 4).map(({ id }) => id),
		maxKg: 900,
	}));
	return { ...loading, holds, holdGroups };
}
