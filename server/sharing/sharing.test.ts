import { randomUUID } from "node:crypto";

import { describeApi, refusal } from "@/testing/api";
import { recordFor } from "@/testing/api-record";

describeApi("sharing", (air) => {
	const share = (record, recipients = [air.pilot], id = record.id) =>
		air.dispatcher.post(`/calculations/${id}/share`, { record, recipientIds: recipients.map((user) => user.id) });
	const inbox = async (user = air.pilot) => (await user.get("/shared")).body;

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
		expect(await inbox()).toEqual([{ record: signed, senderName: "dispatcher", sharedAt: expect.any(String) }]);
		expect(await inbox(colleague)).toEqual([]);
	});

	test("a deleted record stays gone when it is shared again, and others keep theirs", async () => {
		const colleague = await air.hire("colleague", "pilot");
		const record = recordFor(air.aircraft);
		await share(record, [air.pilot, colleague]);
		expect((await air.pilot.call("DELETE", `/shared/${record.id}`)).status).toBe(204);
		await share(record);
		expect(await inbox()).toEqual([]);
		expect(await inbox(colleague)).toHaveLength(1);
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

	test("the inbox is a 304 until a share, a deletion or a change of fleet", async () => {
		const [first, second] = [recordFor(air.aircraft), recordFor(air.aircraft)];
		const steps = [
			[() => share(first), 1],
			[() => share(second), 2],
			[() => air.pilot.call("DELETE", `/shared/${first.id}`), 1],
			[() => air.changeUser(air.pilot, { fleetIds: [air.otherFleet.id] }), 0],
		];
		for (const [change, length] of steps) {
			const held = { "if-none-match": (await air.pilot.get("/shared")).headers.get("etag") };
			expect((await air.pilot.get("/shared", held)).status).toBe(304);
			await change();
			expect((await air.pilot.get("/shared", held)).body).toHaveLength(length);
		}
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
