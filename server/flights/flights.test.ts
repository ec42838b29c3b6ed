import { randomUUID } from "node:crypto";

import { releasedFlightId } from "@/contract/flight";
import { readSavedRecord } from "@/contract/records/upgrade";
import { describeApi, refusal } from "@/testing/api";
import { releasedRecord } from "@/testing/api-record";

import { adoptFlightsInProgress } from "../storage/migrations/flights-in-progress";

const AF300 = { number: "AF300", date: "2027-01-06", departure: "LFPG", destination: "EGLL" };

describeApi("flights", (air) => {
	const reference = (id = "first", flight = AF300, revision = 0) => ({
		ids: [id],
		plan: { flight, aircraft: air.aircraft, revision },
	});
	const sheetOf = (flightId = "first") => ({
		...readSavedRecord(releasedRecord("loadsheet", air.aircraft)).value,
		flightId,
	});
	const report = (user, body) => user.post("/flights", { ...reference(), marks: [], sheets: [], ...body });
	const inbox = async (user) => (await user.get("/inbox")).body;

	async function dispatch(pilots = [air.pilot], flight = reference()) {
		const record = sheetOf(flight.ids[0]);
		await air.dispatcher.post(`/calculations/${record.id}/share`, {
			record,
			flight,
			recipientIds: pilots.map(({ id }) => id),
		});
		return record;
	}

	test("a cockpit's sheet and mark reach the flight's people under the sender's name, once, and no one else", async () => {
		const [copilot, bystander] = [await air.hire("copilot", "pilot"), await air.hire("bystander", "pilot")];
		const otherDesk = await air.hire("other desk", "dispatcher");
		const first = await dispatch([air.pilot, copilot]);
		const sheet = sheetOf();
		const mark = {
			id: randomUUID(),
			kind: "accepted",
			recordId: first.id,
			userId: copilot.id,
			name: "Amos",
			at: first.createdAt,
		};
		for (let times = 0; times < 2; times++)
			expect((await report(air.pilot, { sheets: [sheet], marks: [mark] })).status).toBe(204);

		for (const user of [copilot, air.dispatcher]) {
			const { flights, records } = await inbox(user);
			expect(flights).toMatchObject([{ sheetIds: [first.id, sheet.id], marks: [{ userId: air.pilot.id }] }]);
			expect(records).toContainEqual({
				senderName: "pilot",
				record: expect.objectContaining({ id: sheet.id, username: "pilot" }),
			});
		}
		for (const user of [bystander, otherDesk, air.admin])
			expect(await inbox(user)).toMatchObject({ flights: [], records: [] });
	});

	test("a flight that was shared before the upgrade has its crew, its dispatcher and its last sheet", async () => {
		const { db } = air.server.backend;
		const sheetOn = (date, edition) => {
			const sheet = releasedRecord("loadsheet", air.aircraft);
			return { ...sheet, edition, flight: { ...AF300, date } };
		};
		const today = new Date().toISOString().slice(0, 10);
		const sheets = [sheetOn("2020-01-01", 1), sheetOn(today, 1), sheetOn(today, 2)];
		for (const record of sheets) {
			await air.dispatcher.post(`/calculations/${record.id}/share`, { record, recipientIds: [air.pilot.id] });
		}
		// What is left is what the first release stored.
		for (const table of ["flights", "flightAliases", "inboxEntries"]) await db.deleteFrom(table).execute();
		await db.deleteFrom("deliveries").where("recipientId", "=", air.dispatcher.id).execute();
		await adoptFlightsInProgress(db);

		const people = { crew: [{ username: "pilot" }], dispatchers: [{ username: "dispatcher" }] };
		expect((await inbox(air.pilot)).flights).toMatchObject([{ ...people, sheetIds: [sheets[2].id] }]);
		const flight = reference(releasedFlightId(sheets[2].flight), sheets[2].flight);
		const change = sheetOf(flight.ids[0]);
		await report(air.pilot, { ...flight, sheets: [change] });
		expect((await inbox(air.dispatcher)).flights).toMatchObject([{ sheetIds: [sheets[2].id, change.id] }]);
	});

	test("only its people and its fleet's dispatchers can change a flight", async () => {
		await dispatch();
		const swap = reference("first", { ...AF300, destination: "XMID" }, 1);
		expect(await report(await air.hire("bystander", "pilot"), swap)).toMatchObject(refusal("NOT_FOUND"));
		const faraway = await air.hire("faraway", "dispatcher", [air.otherFleet.id]);
		expect(await report(faraway, swap)).toMatchObject(refusal("CONFLICT"));
		expect(await report(air.pilot, { sheets: [sheetOf("another")] })).toMatchObject(
			refusal("INVALID", /another flight/),
		);
		expect((await inbox(air.pilot)).flights).toMatchObject([{ plan: { flight: AF300 }, sheetIds: { length: 1 } }]);
	});

	test("a pilot cannot join another crew's flight by correcting their own to it", async () => {
		await dispatch([await air.hire("colleague", "pilot")]);
		await dispatch([air.pilot], reference("own", { ...AF300, number: "AF301" }));
		expect(await report(air.pilot, reference("own", AF300, 1))).toMatchObject(refusal("CONFLICT", /another crew's/));
	});

	test("no correction fuses two flights that each have a crew", async () => {
		await dispatch();
		await dispatch([air.pilot], reference("other", { ...AF300, number: "AF700" }));
		for (const user of [air.pilot, air.dispatcher]) {
			expect(await report(user, reference("other", AF300, 1))).toMatchObject(refusal("CONFLICT"));
		}
	});

	test("a second dispatcher who enters the flight apart gets its sheet, and leaves its plan alone", async () => {
		const { id } = await dispatch();
		const second = await air.hire("second", "dispatcher");
		await report(second, reference("second", { ...AF300, destination: "XMID" }));
		expect(await inbox(second)).toMatchObject({
			flights: [{ ids: ["first", "second"], plan: { flight: AF300 } }],
			records: [{ record: { id } }],
		});
	});
});
