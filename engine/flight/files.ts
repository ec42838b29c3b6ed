import { flightKey, type Mark, type Plan, type SharedFlight } from "@/contract/flight";
import type { FlightFile, News } from "@/contract/flight-file";

export const newFlightFile = (id: string, plan: Plan | null): FlightFile => ({
	id,
	ids: [id],
	plan,
	marks: [],
	deletedSheets: [],
	shared: null,
	news: [],
	refusal: null,
});

export const unique = <Item>(items: Item[]): Item[] => [...new Set(items)];

/** Each id once, in the place where it first stands. */
export const uniqueById = <Item extends { id: string }>(items: Item[]): Item[] => [
	...new Map(items.map((item) => [item.id, item])).values(),
];

/** Two files of one flight as one. The first keeps its id, and its plan unless only the other is the server's. */
export function mergeFiles(first: FlightFile, other: FlightFile): FlightFile {
	return {
		...first,
		ids: unique([...first.ids, ...other.ids]),
		plan: !first.plan || (other.shared && !first.shared) ? other.plan : first.plan,
		marks: uniqueById([...first.marks, ...other.marks]),
		deletedSheets: uniqueById([...first.deletedSheets, ...other.deletedSheets]),
		shared: first.shared ?? other.shared,
		news: unique([...first.news, ...other.news]),
	};
}

export const isOnFlight = ({ crew, dispatchers }: SharedFlight, userId: string) =>
	[...crew, ...dispatchers].some(({ id }) => id === userId);

/** Takes the server's copy in. A correction made here stands until the server has answered it. */
export function withShared(file: FlightFile, shared: SharedFlight, user: { id: string; role: string }): FlightFile {
	const own = file.plan;
	// What a pilot entered before dispatch sent the flight is no correction of dispatch's plan.
	const mayLead = file.shared !== null || user.role === "dispatcher";
	const plan = own && mayLead && own.revision > shared.plan.revision ? own : shared.plan;
	const news: [News, unknown][] = [
		["aircraft", own?.aircraft && own.aircraft.id !== plan.aircraft?.id],
		[
			"route",
			own && (flightKey(own.flight) !== flightKey(plan.flight) || own.flight.destination !== plan.flight.destination),
		],
		["crew", file.shared && isOnFlight(file.shared, user.id) && !isOnFlight(shared, user.id)],
	];
	return {
		...file,
		ids: unique([...file.ids, ...shared.ids]),
		plan,
		shared,
		news: unique([...file.news, ...news.flatMap(([kind, happened]) => (happened ? [kind] : []))]),
	};
}

/** The server's, then those that it does not have yet. */
export const marksOf = ({ shared, marks }: FlightFile): Mark[] => uniqueById([...(shared?.marks ?? []), ...marks]);

export const acceptanceOf = (file: FlightFile, sheetId: string): Mark | null =>
	marksOf(file).findLast(({ kind, recordId }) => kind === "accepted" && recordId === sheetId) ?? null;
