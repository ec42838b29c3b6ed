import { randomUUID } from "node:crypto";

import { createAirline, describeApi, passTime, refusal } from "@/testing/api";

describeApi("the log's intake", (air) => {
	const entryBy = ({ id: userId }, changes = {}) => ({
		...{ id: randomUUID(), event: "saved", at: new Date().toISOString(), userId, username: "someone" },
		...{ appVersion: "1", kind: "takeoff", aircraft: air.aircraft, flight: null, database: air.database },
		...{ input: { weightKg: 20_000 }, answer: { v1: 120 }, ...changes },
	});
	const send = (user, ...entries) => user.post("/log", { entries });
	const stored = async () => {
		const rows = air.server.backend.db.selectFrom("logEntries").selectAll().where("operatorId", "=", air.operator.id);
		return (await rows.execute()).map(({ entry, sentById }) => [JSON.parse(entry).username, sentById]);
	};

	test("keeps an entry once, with who made it and who sent it", async () => {
		const entry = entryBy(air.dispatcher);
		expect([(await send(air.pilot, entry)).status, (await send(air.admin, entry)).status]).toEqual([204, 204]);
		expect(await stored()).toEqual([["dispatcher", air.pilot.id]]);
	});

	test("takes the entry of a user whom a restore has lost, and none of another operator's", async () => {
		const other = await createAirline(air.server);
		expect(await send(air.pilot, entryBy(other.pilot))).toMatchObject(refusal("FORBIDDEN"));
		await send(air.pilot, entryBy({ id: randomUUID() }));
		expect(await stored()).toEqual([["someone", air.pilot.id]]);
	});

	test("takes a disabled user's own entries, until their session would have expired", async () => {
		await air.changeUser(air.pilot, { disabled: true });
		expect((await send(air.pilot, entryBy(air.pilot))).status).toBe(204);
		expect(await send(air.pilot, entryBy(air.dispatcher))).toMatchObject(refusal("FORBIDDEN"));
		passTime(31 * 24 * 3_600_000);
		expect(await send(air.pilot, entryBy(air.pilot))).toMatchObject(refusal("ACCOUNT_DISABLED"));
	});

	test("takes nothing from a session that a new password has ended", async () => {
		await air.changeUser(air.pilot, { password: "another one" });
		expect(await send(air.pilot, entryBy(air.pilot))).toMatchObject(refusal("SESSION_ENDED"));
	});
});
