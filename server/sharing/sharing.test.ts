import { randomUUID } from "node:crypto";

import { format1RecordSchema } from "@/contract/format-1/record";
import { describeApi, refusal } from "@/testing/api";
import { recordFor, releasedRecord } from "@/testing/api-record";

describeApi("sharing", (air) => {
	const share = (record, recipients = [air.pilot], id = record.id) =>
		air.dispatcher.post(`/calculations/${id}/share`, { record, recipientIds: recipients.map((user) => user.id) });
	const inbox = async (user = air.pilot) => (await user.get("/inbox")).body.records;
	const after = async (cursor, user = air.pilot) => (await user.get(`/inbox?after=${cursor}`)).body;

	test("the crew is the enabled pilots of the aircraft's fleet, and no one else can be sent a record", async () => {
		const disabled = await air.hire("disabled", "pilot");
		const elsewhere = await air.hire("elsewhere", "pilot", [air.otherFleet.id]);
		await air.changeUser(disabled, { disabled: true });
		const { body } = await air.dispatcher.get(`/crew?aircraftId=${air.aircraft.id}`);
		expect(body).toEqual([{ id: air.pilot.id, username: "pilot" }]);
		for (const outsider of [disabled, elsewhere, air.admin]) {
			expect(await share(recordFor(air.aircraft), [air.pilot, outsider])).toMatchObject(refusal("INVALID"));
		}
		expect(await inbox()).toEqual([]);
	});

	test("a record reaches the chosen pilots once, under its real sender's name", async () => {
		const colleague = await air.hire("colleague", "pilot");
		const record = recordFor(air.aircraft, { username: "chief pilot" });
		const replies = await Promise.all([share(record), share(record, [air.pilot, air.pilot])]);
		expect(replies.map(({ status }) => status)).toEqual([204, 204]);
		const signed = { ...record, userId: air.dispatcher.id, username: "dispatcher" };
		expect(await inbox()).toEqual([{ record: signed, senderName: "dispatcher" }]);
		expect(await inbox(colleague)).toEqual([]);
	});

	test("a deleted record stays gone until it is shared again, and others keep theirs", async () => {
		const colleague = await air.hire("colleague", "pilot");
		const record = recordFor(air.aircraft);
		await share(record, [air.pilot, colleague]);
		const { cursor } = await after("");
		expect((await air.pilot.call("DELETE", `/shared/${record.id}?seen=${cursor}`)).status).toBe(204);
		expect([await inbox(), await inbox(colleague)]).toMatchObject([[], [{ record: { id: record.id } }]]);

		await share(record);
		// A deletion that was made offline reaches the server after the second share.
		await air.pilot.call("DELETE", `/shared/${record.id}?seen=${cursor}`);
		expect((await after(cursor)).records).toMatchObject([{ record: { id: record.id } }]);
	});

	test("an invalid, mislabelled or altered record is refused", async () => {
		const record = recordFor(air.aircraft);
		expect(await share({ ...record, valid: false })).toMatchObject(refusal("INVALID", /valid result/));
		expect(await share(record, [air.pilot], randomUUID())).toMatchObject(refusal("INVALID"));
		const relabelled = recordFor({ ...air.aircraft, registration: "G-ELSE" });
		expect(await share(relabelled)).toMatchObject(refusal("CONFLICT", /G-TEST/));
		await share(record);
		expect(await share({ ...record, runway: "27" })).toMatchObject(refusal("CONFLICT"));
	});

	test("the inbox sends only what is new, a page at a time", async () => {
		for (let count = 0; count < 51; count++) await share(recordFor(air.aircraft));
		const first = await after("");
		const second = await after(first.cursor);
		expect([first.records.length, first.more, second.records.length, second.more]).toEqual([50, true, 1, false]);
		expect(await after(second.cursor)).toEqual({
			flights: [],
			records: [],
			cursor: second.cursor,
			more: false,
			restarted: false,
		});
		const latest = recordFor(air.aircraft);
		await share(latest);
		expect((await after(second.cursor)).records).toMatchObject([{ record: { id: latest.id } }]);
	});

	test("a cursor from before a restore, or a change of fleets, hides nothing", async () => {
		await share(recordFor(air.aircraft));
		const { cursor } = await after("");
		await air.server.backend.db.deleteFrom("inboxEntries").where("recipientId", "=", air.pilot.id).execute();
		const since = recordFor(air.aircraft);
		await share(since);
		expect((await after(cursor)).records).toMatchObject([{ record: { id: since.id } }]);

		await air.changeUser(air.pilot, { fleetIds: [air.otherFleet.id] });
		const away = await after(cursor);
		expect(away.records).toEqual([]);
		await air.changeUser(air.pilot, { fleetIds: [air.fleet.id] });
		expect((await after(away.cursor)).records).toHaveLength(1);
	});

	test("a first-release tablet shares, lists and deletes as before, and is given no record that it cannot read", async () => {
		const [takeoff, sheet] = ["takeoff", "loadsheet"].map((kind) => releasedRecord(kind, air.aircraft));
		const listed = async (held = {}) => air.pilot.get("/shared", held);
		for (const record of [takeoff, sheet, recordFor(air.aircraft)]) expect((await share(record)).status).toBe(204);
		const { body, headers } = await listed();
		const signed = (record) => ({ ...record, userId: air.dispatcher.id, username: "dispatcher" });
		expect(body.map(({ record }) => format1RecordSchema.parse(record))).toEqual(
			expect.arrayContaining([signed(takeoff), signed(sheet)]),
		);
		expect(body).toEqual(
			Array(2).fill({ record: expect.anything(), senderName: "dispatcher", sharedAt: expect.any(String) }),
		);
		expect((await air.dispatcher.get("/shared")).body).toEqual([]);

		const held = { "if-none-match": headers.get("etag") };
		expect((await listed(held)).status).toBe(304);
		await air.pilot.call("DELETE", `/shared/${takeoff.id}`);
		expect((await listed(held)).body).toMatchObject([{ record: { id: sheet.id } }]);
		// Once updated, it finds the rest, and the flight.
		expect(await after("")).toMatchObject({ records: { length: 2 }, flights: [{ sheetIds: [sheet.id] }] });
	});

	test("one damaged record hides no others", async () => {
		const [damaged, whole] = [recordFor(air.aircraft), recordFor(air.aircraft)];
		await Promise.all([share(damaged), share(whole)]);
		await air.server.backend.db
			.updateTable("sharedRecords")
			.set({ record: "{" })
			.where("id", "=", damaged.id)
			.execute();
		expect(await inbox()).toMatchObject([{ record: { id: whole.id } }]);
	});
});
