import { receiptsOf } from "@/engine/flight/receipts";
import {
	AF300,
	changeLastMinute,
	currentLeg,
	finalise,
	openDispatched,
	republishRunway,
	sampleAirport,
	saveOnRunway,
	standingOf,
	tabletsOf,
} from "@/testing/flights";

import { correctFlight, selectAircraft, setFlight, useCockpit } from "../useCockpit";
import { removeRecord, useRecords } from "../useRecords";

import { signSheet } from "./actions";

const inForceId = () => currentLeg().sheets.inForce?.id;
const said = async (record) => {
	const { label, lines } = await standingOf(record);
	return [label, ...lines].join(" | ");
};

describe("a dispatched flight", () => {
	let air, first;
	beforeEach(async () => {
		air = await tabletsOf(["pilot", "copilot", "dispatcher"]);
		setFlight(AF300);
		first = await finalise();
	});

	async function dispatch(to = ["pilot", "copilot"]) {
		await air.share(first, to);
		for (const pilot of to) await air.sync(pilot).then(openDispatched);
	}

	test("is the flight that a pilot had entered apart, and outdates a takeoff typed too light", async () => {
		await air.share(first);
		await air.on("pilot");
		setFlight({ ...AF300, number: "AF 300", destination: "XMID" });
		const takeoff = await saveOnRunway("takeoff", { weightKg: 54_200 });
		expect(await said(takeoff)).toBe("Valid");

		await air.sync("pilot");
		expect([inForceId(), useCockpit.getState().flight]).toEqual([first.id, AF300]);
		expect(currentLeg().file.news).toEqual(["route", "loadsheet"]);
		expect(await said(takeoff)).toMatch(
			/^Out of date \| The TOW is [\d,]+ kg in loadsheet edition 1: [\d,]+ kg heavier/,
		);
	});

	test("tells its dispatcher who has received and accepted which edition", async () => {
		await dispatch();
		await signSheet(currentLeg().sheets.inForce, "Capt. Amos");
		await air.sync("copilot", "dispatcher");
		expect((await standingOf(first)).acceptance).toMatchObject({ name: "Capt. Amos" });
		await air.share(await finalise(9000));
		await air.sync("pilot", "dispatcher");
		expect(receiptsOf(currentLeg())).toMatchObject([
			{ pilot: { username: "copilot" }, sheet: { edition: 1 }, accepted: true },
			{ pilot: { username: "pilot" }, sheet: { edition: 2 }, accepted: false },
		]);
	});

	test("brings a cockpit's change to its dispatcher, and to no pilot who is not on it", async () => {
		await dispatch(["pilot"]);
		const changed = await changeLastMinute();
		await air.sync("pilot", "dispatcher");
		expect(currentLeg().sheets.inForce).toMatchObject({ id: changed.id, edition: 1, changes: 1, by: "pilot" });
		expect(await said(first)).toBe("Superseded | Loadsheet edition 1, last-minute change 1 is in force.");

		await air.on("copilot");
		setFlight(AF300);
		await air.sync("copilot");
		expect(useRecords.getState().summaries).toEqual([]);
	});

	test("keeps a dispatcher's edition from the crew until it is sent, and tells a pilot who is taken off", async () => {
		await dispatch();
		await air.on("dispatcher");
		const second = await finalise(9000);
		await air.sync("dispatcher", "pilot");
		expect(inForceId()).toBe(first.id);

		await air.on("dispatcher");
		await air.share(second, ["copilot"], ["pilot"]);
		await air.sync("pilot");
		expect(useRecords.getState().summaries).toHaveLength(1);
		expect(await said(first)).toMatch(/^Out of date \| You are no longer on this flight's crew/);
	});

	test("uses neither of two editions made apart until the crew's picks agree", async () => {
		await dispatch();
		const copilots = await finalise(9000);
		await air.on("pilot");
		const pilots = await finalise(10_000);
		await air.sync("pilot", "copilot", "pilot");
		expect([copilots.edition, pilots.edition, inForceId(), await said(pilots)]).toEqual([
			2,
			2,
			undefined,
			expect.stringMatching(/^In conflict/),
		]);

		async function pick(username, { id }) {
			await air.on(username);
			const { conflict, contenderIds } = currentLeg().sheets;
			await signSheet(
				conflict.find((sheet) => sheet.id === id),
				username,
				contenderIds,
			);
		}
		await pick("pilot", pilots);
		await pick("copilot", copilots);
		await air.sync("pilot", "copilot", "pilot");
		expect(currentLeg().sheets).toMatchObject({ inForce: null, conflict: { length: 2 }, picks: { length: 2 } });

		await pick("copilot", pilots);
		await air.sync("copilot", "dispatcher");
		expect([inForceId(), await said(copilots)]).toEqual([
			pilots.id,
			"Superseded | pilot and copilot picked another loadsheet.",
		]);
		expect((await finalise()).edition).toBe(3);
	});

	test("follows an aircraft swap, which supersedes its records and offers the load", async () => {
		await dispatch(["pilot"]);
		const takeoff = await saveOnRunway("takeoff");
		await air.on("dispatcher");
		const other = air.server.aircraft[1];
		selectAircraft(other.id);
		await air.sync("dispatcher", "pilot");
		expect(useCockpit.getState().aircraftId).toBe(other.id);
		expect(currentLeg().sheets).toMatchObject({ inForce: null, swapped: { id: first.id }, nextEdition: 2 });
		for (const record of [first, takeoff])
			expect(await said(record)).toBe("Superseded | The flight is now flown by G-TRNB.");
	});

	test("sends an unsent edition along with a takeoff that rests on it", async () => {
		await air.share(first);
		const second = await finalise(12_000);
		const takeoff = await saveOnRunway("takeoff");
		await air.share(takeoff);
		await air.sync("pilot").then(openDispatched);
		expect([inForceId(), await said(takeoff)]).toEqual([second.id, "Valid"]);
	});

	test("reads as not sent once a restore has lost it, and works again when it is sent", async () => {
		const backUp = air.server.backUp();
		await dispatch(["pilot"]);
		air.server.restore(backUp);
		const changed = await changeLastMinute();
		await air.sync("pilot", "dispatcher");
		expect(currentLeg().file.shared).toMatchObject({ sheetIds: [], crew: [{ username: "pilot" }] });
		await air.share(first, ["pilot"]);
		await air.sync("pilot", "dispatcher");
		expect(inForceId()).toBe(changed.id);
	});

	test("gets its sheet back from the cockpit after the server is restored", async () => {
		await dispatch(["pilot"]);
		const backUp = air.server.backUp();
		const second = await finalise(9000);
		await air.sync("pilot");
		air.server.restore(backUp);
		await air.sync("pilot", "dispatcher");
		expect(inForceId()).toBe(second.id);
	});
});

describe("a pilot's own flight", () => {
	let air;
	beforeEach(async () => {
		air = await tabletsOf(["pilot"]);
	});

	test("keeps a sheet that was finalised before it was entered, and after it is corrected; and sends nothing", async () => {
		const sheet = await finalise();
		setFlight(AF300, { takesOver: true });
		const landing = await saveOnRunway("landing");
		correctFlight({ ...AF300, number: "AF301", destination: "XMID" });
		expect([inForceId(), (await standingOf(sheet)).flight.number]).toEqual([sheet.id, "AF301"]);
		expect(await said(landing)).toBe("Out of date | The flight's airport is XMID.");

		setFlight(AF300);
		expect(inForceId()).toBeUndefined();
		await air.sync("pilot");
		expect([air.server.rows("flights"), air.server.rows("sharedRecords")]).toEqual([[], []]);
	});

	test("does not bring a takeoff back by a swap back, once a later sheet was made", async () => {
		const [first, other] = air.server.aircraft;
		setFlight(AF300);
		await finalise();
		const takeoff = await saveOnRunway("takeoff");
		selectAircraft(other.id);
		await finalise(11_000);
		selectAircraft(first.id);
		expect(await said(takeoff)).toBe("Out of date | The loadsheet that it was held against is superseded.");
	});

	test("never calls a takeoff Valid that was saved far below its sheet", async () => {
		setFlight(AF300);
		await finalise();
		expect(await said(await saveOnRunway("takeoff", { weightKg: 54_200 }))).toMatch(/^Check weight \| .* kg heavier/);
		expect(await said(await saveOnRunway("takeoff", { weightKg: 65_000 }))).toBe("Valid");
	});

	test("cannot be corrected into another flight that is under way", async () => {
		setFlight(AF300);
		await finalise();
		setFlight({ ...AF300, number: "AF700" });
		expect([correctFlight(AF300), useCockpit.getState().flight.number]).toEqual(["taken", "AF700"]);
	});

	test("has its return outdated by a heavier takeoff", async () => {
		setFlight(AF300);
		const { result } = await finalise();
		const landing = await saveOnRunway("landing", {
			role: "return",
			airport: sampleAirport("LFPG"),
			weightKg: result.tow,
		});
		await saveOnRunway("takeoff");
		expect(await said(landing)).toBe("Valid");
		await saveOnRunway("takeoff", { weightKg: 65_900 });
		expect(await said(landing)).toBe("Out of date | The takeoff is now saved at 65,900 kg.");
	});

	test("does not go back to an earlier edition when the last is deleted", async () => {
		setFlight(AF300);
		const [first, second] = [await finalise(), await finalise(9000)];
		const takeoff = await saveOnRunway("takeoff");
		await removeRecord(second.id);
		expect([inForceId(), await said(first)]).toEqual([undefined, "Superseded | A later loadsheet has been finalised."]);
		expect(await said(takeoff)).toBe("Out of date | The flight's latest loadsheet is not on this device.");
		expect(await said(await saveOnRunway("takeoff"))).toBe("Valid");
	});

	const { ident, toraM, obstacles } = sampleAirport("LFPG").runways[0];
	const closure = `A0500/27 NOTAMN\nA) LFPG B) 2001010000 C) PERM\nE) RWY ${ident} CLSD`;
	test.each([
		["a heavier edition", () => finalise(12_200), /edition 2: 4,200 kg heavier/],
		["a shorter runway", (server) => republishRunway(server, { toraM: toraM - 900 }), /TORA has changed: [\d,]+ m → /],
		[
			"a new obstacle",
			(server) => republishRunway(server, { obstacles: [...obstacles, { distanceM: 900, heightFt: 120 }] }),
			/An obstacle has been added/,
		],
		["a new DOW", (server) => server.editAircraft({ dow: 44_000 }), /The flight's loadsheet is out of date/],
		["a new database", (server) => server.publishDatabase({ version: "2" }), /version 1 → 2/],
		["a deferral", (server) => server.defer({ melItemNumber: "32-41-01" }), /Deferred since: 32-41-01/],
		["a closure", (server) => server.postWeather({ notams: [closure] }), /A notice bears on the runway: A0500\/27/],
	])("has its takeoff outdated by %s, and says so", async (_, change, reason) => {
		setFlight({ ...AF300, date: new Date().toISOString().slice(0, 10) });
		await finalise();
		const takeoff = await saveOnRunway("takeoff");
		expect(await said(takeoff)).toBe("Valid");
		await change(air.server);
		await air.sync("pilot");
		expect(await standingOf(takeoff)).toMatchObject({
			status: "outdated",
			lines: expect.arrayContaining([expect.stringMatching(reason)]),
		});
	});

	test("has its sheet outdated by a new DOW, and warned by an overweight takeoff or dispatch landing", async () => {
		setFlight(AF300);
		const sheet = await finalise();
		await saveOnRunway("landing", { shortening: { startM: 0, endM: 2400 } });
		expect(await said(sheet)).toBe("Valid");
		await saveOnRunway("landing", { role: "alternate", phase: "dispatch", shortening: { startM: 0, endM: 2400 } });
		await saveOnRunway("takeoff", { shortening: { startM: 0, endM: toraM - 1300 } });
		air.server.editAircraft({ dow: 44_000 });
		await air.sync("pilot");
		expect(await said(sheet)).toMatch(
			/DOW has changed: 42,600 kg → 44,000 kg.*TOW is .* above the takeoff limit.*LW is .* above the landing limit/,
		);
	});
});
