import type { DeclaredRunway } from "@/contract/airport";
import type { Shortening } from "@/contract/conditions";
import type { InputRefusal } from "@/contract/refusal";
import type { TakeoffRun } from "@/contract/takeoff";

import { badInput } from "../input";

/** A clearway counts up to half the TORA. */
const MAX_TODA_RATIO = 1.5;

/** Where a declared distance ends, from the start of the TORA. Closing the far end also takes all that lies past it. */
const endOf = (declaredEndM: number, toraM: number, closedM: number) =>
	closedM > 0 ? Math.min(declaredEndM, toraM) - closedM : declaredEndM;

/** A notice's figures are rounded, often from feet. */
const ROUNDING_M = 5;

/**
 * The distances left for a takeoff. An intersection keeps its place on the ground, and a closed one is refused.
 * Where a declared TORA is shorter than the closed ends explain, either end may be closed. The loss is then taken at
 * the start, which brings the obstacles nearest, and no intersection can be placed.
 */
export function takeoffRun(
	runway: DeclaredRunway,
	shortening?: Shortening | null,
	intersection?: string | null,
): TakeoffRun | InputRefusal {
	const { startM: closedStartM = 0, endM: closedEndM = 0, declared = {} } = shortening ?? {};
	const openM = runway.toraM - closedEndM - closedStartM;
	const toraM = Math.min(openM, declared.toraM ?? openM);
	const isUnplaced = openM - toraM > ROUNDING_M;
	const left = (distance: "todaM" | "asdaM") =>
		Math.min(
			endOf(runway[distance], runway.toraM, closedEndM) - closedStartM,
			declared[distance] ?? (isUnplaced ? toraM : Infinity),
		);
	const [todaM, asdaM] = [left("todaM"), left("asdaM")];
	const shortestM = Math.min(toraM, todaM, asdaM);
	if (shortestM <= 0) return badInput("shortening", "closed");

	let skippedM = 0;
	if (typeof intersection === "string") {
		const entry = runway.intersections?.find(({ name }) => name === intersection);
		if (!entry) return badInput("intersection", "unknown", { value: intersection });
		skippedM = entry.offsetM - closedStartM;
		if (isUnplaced || skippedM < 0 || skippedM >= shortestM)
			return badInput("intersection", "closed", { value: intersection });
	}
	return {
		startM: closedStartM + skippedM + (isUnplaced ? openM - toraM : 0),
		toraM: toraM - skippedM,
		todaM: Math.min(todaM - skippedM, MAX_TODA_RATIO * (toraM - skippedM)),
		asdaM: asdaM - skippedM,
	};
}

/**
 * The distance left for a landing, and its threshold from the start of the TORA.
 * Where the threshold's place is not published it may lie at the very start, so all of a closed start comes off.
 * What a declared LDA takes beyond that is drawn as a displaced threshold.
 */
export function landingRun(
	runway: DeclaredRunway,
	shortening?: Shortening | null,
): { thresholdM: number; ldaM: number } | InputRefusal {
	const publishedM = runway.thresholdM ?? 0;
	const lostM = Math.max(0, (shortening?.startM ?? 0) - publishedM);
	const openM = endOf(runway.ldaM, runway.toraM - publishedM, shortening?.endM ?? 0) - lostM;
	if (openM <= 0) return badInput("shortening", "closed");
	const ldaM = Math.min(openM, shortening?.declared?.ldaM ?? openM);
	return { thresholdM: (runway.thresholdM ?? Math.max(0, runway.toraM - runway.ldaM)) + lostM + openM - ldaM, ldaM };
}
