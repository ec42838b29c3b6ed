import type { RunwaySummary } from "@/contract/records/summary";
import type { Notam, RunwayEffect } from "@/contract/weather";

const DAY_MS = 24 * 60 * 60_000;

/** The closures, shortenings and condition reports in force between a calculation and the end of the day after its flight. */
export function runwayNoticeIds(
	notams: Notam[],
	use: Pick<RunwaySummary, "kind" | "runway" | "flight" | "at">,
): string[] {
	const from = Date.parse(use.at);
	const until = use.flight ? Date.parse(use.flight.date) + 2 * DAY_MS : from + DAY_MS;
	const isInForce = ({ start, end, endKind }: Notam) =>
		(!start || Date.parse(start) < until) && (!end || endKind !== "fixed" || Date.parse(end) > from);
	const bears = ({ ident, closed, closedTo = use.kind, shortened, rwycc, contaminants }: RunwayEffect) =>
		ident === use.runway.replace(/^\d(?!\d)/, "0$&") &&
		((closed && closedTo === use.kind) || shortened || rwycc || contaminants);
	return notams
		.filter((notam) => isInForce(notam) && (notam.closesAirport || notam.runways?.some(bears)))
		.map(({ id }) => id);
}
