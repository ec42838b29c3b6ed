import fc from "fast-check";

import {
	AF300,
	changeLastMinute,
	currentLeg,
	finalise,
	openDispatched,
	recordOf,
	republishRunway,
	sampleAirport,
	saveOnRunway,
	standingOf,
	tabletsOf,
} from "@/testing/flights";

import { selectAircraft, setFlight } from "../useCockpit";
import { useRecords } from "../useRecords";

import { signSheet } from "./actions";

// A dispatcher and two pilots work on one flight, offline between syncs, while the operator publishes. A plain model
// follows what each tablet has been told. After each step, a record reads Valid exactly when the model says that it holds.

const USERS = ["pilot", "copilot", "dispatcher"];

/** What one tablet, or the server, knows. `made` has the facts of each sheet and takeoff, by its id. */
const knowing = (published) => ({ published, plan: { aircraft: 0, revision: 0 }, made: {}, picks: {} });

const sheetsOf = ({ made }) => Object.values(made).filter(({ kind }) => kind === "loadsheet");

function contenders(view) {
	const sheets = sheetsOf(view);
	const isLatest = ({ id }) => !sheets.some(({ after }) => after.includes(id));
	return sheets.filter((sheet) => isLatest(sheet) && sheet.aircraft === view.plan.aircraft).map(({ id }) => id);
}

function inForce(view) {
	const ids = contenders(view);
	const counts = ({ id, among }) => ids.includes(id) && ids.every((each) => among.includes(each));
	const picked = new Set(Object.values(view.picks).flatMap((picks) => picks.findLast(counts)?.id ?? []));
	const [id, rival] = ids.length > 1 ? picked : ids;
	return rival ? undefined : view.made[id];
}

function holds(view, record) {
	const { published: now } = view;
	const sheet = inForce(view);
	const sheetHolds = sheet?.published.database === now.database && sheet.published.dow === now.dow;
	if (record.kind === "loadsheet") return record === sheet && sheetHolds;
	return (
		sheetHolds &&
		record.aircraft === view.plan.aircraft &&
		record.load === sheet.load &&
		["database", "airport", "isDeferred"].every((fact) => record.published[fact] === now[fact])
	);
}

/** What the server and a tablet tell each other. Only a pilot's sheets go by themselves. */
function exchange(view, server, username) {
	if (view.plan.revision > server.plan.revision) server.plan = view.plan;
	if (username !== "dispatcher") for (const sheet of sheetsOf(view)) server.made[sheet.id] = sheet;
	server.picks[username] = view.picks[username] ?? [];
	Object.assign(view, { published: server.published, plan: server.plan, picks: { ...server.picks } });
	Object.assign(view.made, server.made);
}

function note(view, { id, kind, result }, load = JSON.stringify([result.tow, result.cgTow])) {
	const after = sheetsOf(view).flatMap((sheet) => [sheet.id, ...sheet.after]);
	view.made[id] = {
		id,
		kind,
		load,
		after: [...new Set(after)],
		aircraft: view.plan.aircraft,
		published: view.published,
	};
}

const publish = (server, change) => (server.published = { ...server.published, ...change });

const EVENTS = {
	async sync({ air, view, server, username }) {
		await air.sync(username);
		exchange(view, server, username);
	},
	edition: async ({ view, size }) => note(view, await finalise(8000 + size * 700)),
	async lastMinuteChange({ view }) {
		if (inForce(view) && holds(view, inForce(view))) note(view, await changeLastMinute());
	},
	async takeoff({ view }) {
		const { airport, isDeferred } = view.published;
		if (!inForce(view)) return;
		note(
			view,
			await saveOnRunway("takeoff", { airport, deferrals: isDeferred ? ["32-41-01"] : [] }),
			inForce(view).load,
		);
	},
	async share({ air, view, server, username }) {
		const sheet = inForce(view);
		if (username !== "dispatcher" || !sheet) return;
		expect((await air.share(await recordOf(sheet))).status).toBe("ok");
		server.made[sheet.id] = sheet;
		exchange(view, server, username);
	},
	async pick({ view, username, size }) {
		const { conflict, contenderIds } = currentLeg().sheets;
		if (username === "dispatcher" || conflict.length === 0) return;
		const sheet = conflict[size % conflict.length];
		await signSheet(sheet, username, contenderIds);
		view.picks[username] = [...(view.picks[username] ?? []), { id: sheet.id, among: contenders(view) }];
	},
	swap({ air, view }) {
		view.plan = { aircraft: 1 - view.plan.aircraft, revision: view.plan.revision + 1 };
		selectAircraft(air.server.aircraft[view.plan.aircraft].id);
	},
	runwayChange({ air, server }) {
		const { toraM } = server.published.airport.runways[0];
		publish(server, { airport: republishRunway(air.server, { toraM: toraM - 10 }) });
	},
	aircraftChange({ air, server, size, step }) {
		const { dow, isDeferred } = server.published;
		const forBoth = (change) => [0, 1].forEach(change);
		if (size > 1 && !isDeferred) {
			forBoth((at) => air.server.defer({ aircraftId: air.server.aircraft[at].id, melItemNumber: "32-41-01" }));
			publish(server, { isDeferred: true });
		} else if (size === 1) {
			publish(server, { database: air.server.publishDatabase({ version: `2.${step}` }).version });
		} else {
			forBoth((at) => air.server.editAircraft({ dow: air.server.aircraft[at].dow + 10 }, at));
			publish(server, { dow: dow + 10 });
		}
	},
};

const WEIGHTS = {
	sync: 8,
	takeoff: 7,
	edition: 4,
	lastMinuteChange: 2,
	share: 3,
	pick: 4,
	swap: 2,
	runwayChange: 2,
	aircraftChange: 1,
};

const eventOf = fc.oneof(
	...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
);
const turnOf = fc.record({
	username: fc.constantFrom(...USERS),
	events: fc.array(fc.tuple(eventOf, fc.nat(3)), { minLength: 2, maxLength: 4 }),
});

/** Rare by chance: a pick, a deferral by itself, and a swap there and back. */
const RARE = [
	["copilot", "edition"],
	["pilot", "edition", "sync"],
	["copilot", "sync", "pick", "takeoff", "aircraftChange", "sync", "takeoff", "swap", "edition", "swap"],
].map(([username, ...events]) => ({ username, events: events.map((event) => [event, 2]) }));

test("no outdated figure reads Valid, whatever happens to a flight and in whatever order", async () => {
	const seen = new Set();
	const property = fc.asyncProperty(fc.array(turnOf, { minLength: 16, maxLength: 16 }), async (turns) => {
		const air = await tabletsOf(USERS);
		const server = knowing({ database: "1", dow: 0, isDeferred: false, airport: sampleAirport("LFPG") });
		const views = Object.fromEntries(USERS.map((username) => [username, knowing(server.published)]));
		let step = 0;
		const happen = (event, username, size = 0) =>
			EVENTS[event]({ air, server, view: views[username], username, size, step: step++ });

		setFlight(AF300);
		for (const event of ["edition", "share"]) await happen(event, "dispatcher");
		for (const pilot of ["pilot", "copilot"]) await happen("sync", pilot).then(openDispatched);

		for (const { username, events } of turns) {
			await air.on(username);
			const view = views[username];
			for (const [event, size] of events) {
				await happen(event, username, size);
				const { summaries } = useRecords.getState();
				expect(summaries.map(({ id }) => id).sort()).toEqual(Object.keys(view.made).sort());
				for (const { id, kind } of summaries) {
					const { status, lines, changes } = await standingOf({ id });
					expect({ kind, isValid: status === "valid", saysWhy: lines.length > 0 }).toEqual({
						kind,
						isValid: holds(view, view.made[id]),
						saysWhy: status !== "valid",
					});
					seen.add(`${kind} ${changes.map((change) => change.kind).join() || status}`);
				}
			}
		}
	});
	await fc.assert(property, { seed: 20270106, numRuns: 8, examples: [[RARE]], endOnFailure: true });
	// Each of these was at some step the only thing against a record, so no other reason has masked it.
	const ofTakeoffs = [
		"valid",
		"weight",
		"runway",
		"deferrals",
		"conflict",
		"swapped",
		"sheetSuperseded",
		"sheetOutdated",
	];
	const ofSheets = ["valid", "replaced", "conflict", "notPicked", "swapped", "dow", "database"];
	const wanted = [...ofTakeoffs.map((each) => `takeoff ${each}`), ...ofSheets.map((each) => `loadsheet ${each}`)];
	expect(wanted.filter((each) => !seen.has(each))).toEqual([]);
}, 240_000);
