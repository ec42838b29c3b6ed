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

/** The distances left for a takeoff. An intersection keeps its place on the ground, and a closed one is refused. */
export function takeoffRun(
	runway: DeclaredRunway,
	shortening?: Shortening | null,
	intersection?: string | null,
): TakeoffRun | InputRefusal {
	const closedEndM = shortening?.endM ?? 0;
	const toraEndM = runway.toraM - closedEndM;
	const asdaEndM = endOf(runway.asdaM, runway.toraM, closedEndM);
	const todaEndM = endOf(runway.todaM, runway.toraM, closedEndM);
	const firstEndM = Math.min(toraEndM, asdaEndM, todaEndM);
	let startM = shortening?.startM ?? 0;
	if (startM >= firstEndM) return badInput("shortening", "closed");

	if (typeof intersection === "string") {
		const entry = runway.intersections?.find(({ name }) => name === intersection);
		if (!entry) return badInput("intersection", "unknown", { value: intersection });
		if (entry.offsetM < startM || entry.offsetM >= firstEndM)
			return badInput("intersection", "closed", { value: intersection });
		startM = entry.offsetM;
	}
	const toraM = toraEndM - startM;
	return { startM, toraM, todaM: Math.min(todaEndM - startM, MAX_TODA_RATIO * toraM), asdaM: asdaEndM - startM };
}

/**
 * The distance left for a landing, and its threshold from the start of the TORA.
 * Where the threshold's place is not published it may lie at the very start, so all of a closed start comes off.
 */
export function landingRun(
	runway: DeclaredRunway,
	shortening?: Shortening | null,
): { thresholdM: number; ldaM: number } | InputRefusal {
	const publishedM = runway.thresholdM ?? 0;
	const lostM = Math.max(0, (shortening?.startM ?? 0) - publishedM);
	const ldaM = endOf(runway.ldaM, runway.toraM - publishedM, shortening?.endM ?? 0) - lostM;
	if (ldaM <= 0) return badInput("shortening", "closed");
	return { thresholdM: (runway.thresholdM ?? Math.max(0, runway.toraM - runway.ldaM)) + lostM, ldaM };
}
