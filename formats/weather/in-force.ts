import { millisecondsInDay } from "date-fns/constants";

import type { Notam, RunwayEffect } from "@/contract/weather";

/** A notice, with what it says of one direction. Only a condition report is still listed once it has expired. */
export type RunwayNotice = { notam: Notam; effect: RunwayEffect; expired: boolean };

/** In milliseconds. */
export type Period = { from: number; until: number };

/** From now to the end of the day after the flight's date or, with no flight to come, for a day. */
export function periodOf(now: Date, flightDate: string | undefined): Period {
	const from = now.getTime();
	const flightEnd = flightDate ? Date.parse(flightDate) + 2 * millisecondsInDay : from;
	return { from, until: flightEnd > from ? flightEnd : from + millisecondsInDay };
}

export const isConditionReport = ({ rwycc, contaminants }: RunwayEffect) => !!(rwycc ?? contaminants);

export const closes = ({ effect, expired }: RunwayNotice, operation: "takeoff" | "landing") =>
	!expired && !!effect.closed && (effect.closedTo ?? operation) === operation;

export const shortens = ({ effect, expired }: RunwayNotice) => !expired && !!effect.shortened;

function effectOn({ runways, closesAirport }: Notam, ident: string): RunwayEffect | undefined {
	const named = runways?.find((effect) => effect.ident === ident);
	return closesAirport ? { ...named, ident, closed: true } : named;
}

const startOf = ({ start }: Notam) => (start ? Date.parse(start) : -Infinity);

/** A NOTAM outlasts an estimated end, until it is replaced or cancelled. What was observed on a runway does not. */
const hasEnded = ({ end, endKind }: Notam, effect: RunwayEffect, now: number) =>
	end !== null &&
	Date.parse(end) < now &&
	(endKind === "fixed" || (isConditionReport(effect) && !effect.slipperyWhenWet));

/** The notices of one direction that are in force at any time in the period, whatever their daily schedule. */
export function noticesFor(notams: Notam[], ident: string, { from, until }: Period): RunwayNotice[] {
	const named = notams.flatMap((notam) => {
		const effect = effectOn(notam, ident);
		return effect && startOf(notam) <= until ? [{ notam, effect, expired: hasEnded(notam, effect, from) }] : [];
	});
	const reports = named.filter(({ notam, effect }) => isConditionReport(effect) && startOf(notam) <= from);
	const latest = Math.max(...reports.map(({ notam }) => startOf(notam)));
	return named.flatMap((notice): RunwayNotice[] => {
		const { rwycc: _codes, contaminants: _lying, ...rest } = notice.effect;
		if (!isConditionReport(notice.effect)) return notice.expired ? [] : [notice];
		if (startOf(notice.notam) >= latest || !notice.notam.start) return [notice];
		// A later report replaces its surface, but not what else it says.
		return !notice.expired && (rest.closed ?? rest.shortened ?? rest.slipperyWhenWet)
			? [{ ...notice, effect: rest }]
			: [];
	});
}
