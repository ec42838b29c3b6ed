import type { RecordSummary } from "@/contract/records/summary";
import type { FlightIndex } from "@/engine/flight/flight-index";
import { latestFirst } from "@/engine/flight/leg";
import { groupBy } from "@/formats/entries";
import { formatUtcDate } from "@/formats/utc";
import { describeFlight, recordTitle } from "@/hooks/flight/describe";
import { text } from "@/i18n";

/** A record, with the heading and the day of the flight that it belongs to. With no flight, its own day stands in. */
export type Entry = { record: RecordSummary; heading: string; day: string };

function entryOf(record: RecordSummary, flights: FlightIndex): Entry {
	const flight = flights.get(record.flightId).plan?.flight;
	if (flight) return { record, heading: describeFlight(flight), day: flight.date };
	const { dated, none } = text.cockpit.flight;
	return { record, heading: dated(none, formatUtcDate(record.at)), day: record.at.slice(0, 10) };
}

/** Each flight's records together, the latest first; and the flights by their day, then by their latest record. */
export function groupByFlight(records: RecordSummary[], flights: FlightIndex): Entry[] {
	const entries = [...records].sort(latestFirst).map((record) => entryOf(record, flights));
	const groups = groupBy(entries, ({ heading }) => heading);
	return [...groups.values()].flat().sort((a, b) => Number(a.day < b.day) - Number(a.day > b.day));
}

const DAY_AND_MONTH = /\b(\d\d?) ?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*/gi;

/** Makes `7 Jan` one word, or a search for it would match any record with a 7 in it. */
export const joinDates = (words: string) =>
	words.replace(DAY_AND_MONTH, (_, day: string, month: string) => day.padStart(2, "0") + month);

export const describeEntry = ({ record, heading, day }: Entry) =>
	[recordTitle(record), record.registration, joinDates(heading), day, record.senderName].join(" ");
