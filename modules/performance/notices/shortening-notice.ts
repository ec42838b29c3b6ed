import type { Runway } from "@/contract/airport";
import type { Shortening } from "@/contract/conditions";
import { isRefusal } from "@/contract/refusal";
import type { RunwayEffect } from "@/contract/weather";
import { landingRun, takeoffRun } from "@/engine";

import { closeRunway } from "../form/changes";
import type { Change } from "../form/conditions-form";
import {
	CONVERSION_M,
	type Distance,
	DISTANCES,
	DISTANCES_OF,
	readShortening,
	type Screen,
	writeClosure,
} from "../form/shortening";

const OPEN: Shortening = { startM: 0, endM: 0 };

/** What was read of a notice, or `undefined` if none of it is for this screen. */
export function noticedShortening({ closedEnds, declared }: RunwayEffect, screen: Screen): Shortening | undefined {
	if (DISTANCES_OF[screen].some((distance) => declared?.[distance])) return { ...(closedEnds ?? OPEN), declared };
	return closedEnds;
}

/** From the start of the runway, since an intersection does not reopen its far end. */
function distancesLeft(runway: Runway, shortening: Shortening): Record<Distance, number> {
	const [takeoff, landing] = [takeoffRun(runway, shortening), landingRun(runway, shortening)];
	return {
		...(isRefusal(takeoff) ? { toraM: 0, todaM: 0, asdaM: 0 } : takeoff),
		ldaM: isRefusal(landing) ? 0 : landing.ldaM,
	};
}

/** How the entered shortening falls short of a notice's, if it does. `excess` is the first distance that is too long. */
export function compareShortening(runway: Runway, entered: Shortening, noticed: Shortening, screen: Screen) {
	const [used, left] = [distancesLeft(runway, entered), distancesLeft(runway, noticed)];
	const distance = DISTANCES_OF[screen].find((each) => used[each] > left[each] + CONVERSION_M);
	if (distance) return { excess: { distance, usedM: used[distance], leftM: left[distance] } };
	if (screen === "landing") return undefined;
	// The right length off the wrong end misplaces the intersections, or the obstacles.
	const isMisplaced =
		entered.startM + entered.endM > 0 &&
		(entered.startM < noticed.startM - CONVERSION_M || entered.endM < noticed.endM - CONVERSION_M);
	return isMisplaced ? {} : undefined;
}

/** Adds a notice to what is entered, which may be another notice's: the shorter of each stands. */
export const applyShortening =
	(runway: Runway, noticed: Shortening, screen: Screen): Change =>
	(form) => {
		const typed = form.closures[runway.ident];
		const entered = readShortening(typed, runway, screen).legible;
		const declared = DISTANCES.flatMap((distance) => {
			const given = [entered, noticed].flatMap((each) => each.declared?.[distance] ?? []);
			return given.length > 0 ? [[distance, Math.min(runway[distance], ...given)]] : [];
		});
		const both = {
			startM: Math.max(entered.startM, noticed.startM),
			endM: Math.max(entered.endM, noticed.endM),
			declared: declared.length > 0 ? Object.fromEntries(declared) : undefined,
		};
		// In metres whatever the display, so that two tablets get the same figures.
		const written = writeClosure(both, "m");
		return closeRunway(runway.ident, { ...written, declared: written.declared ?? typed?.declared })(form);
	};
