import { randomUUID } from "node:crypto";

import Papa from "papaparse";

import { createAirline, describeApi, refusal } from "@/testing/api";

import { storeLogEntries } from "./store";

const FLIGHT = { number: "AF300", date: "2027-01-06", departure: "LFPG", destination: "EGLL" };

describeApi("the calculation log", (air) => {
	const entry = (changes = {}) => ({
		id: randomUUID(),
		event: "saved",
		at: "2027-01-06T08:00:00.000Z",
		userId: air.pilot.id,
		username: "pilot",
		appVersion: "0.2.0",
		kind: "takeoff",
		aircraft: { id: air.aircraft.id, registration: "G-TEST", typeCode: "T100" },
		flight: FLIGHT,
		database: { version: "1", checksum: air.database.checksum },
		input: { weightKg: 20_000, wind: { kt: 5 } },
		answer: { vr: 120 },
		...changes,
	});
	const store = (entries) =>
		storeLogEntries(air.server.backend.db, { operatorId: air.operator.id, userId: air.dispatcher.id }, entries);
	const search = async (query) => (await air.admin.get(`/admin/log?${new URLSearchParams(query)}`)).body;
	const found = async (query) => (await search(query)).entries.map(({ id }) => id);
	async function exported(query = {}) {
		const { body } = await air.admin.get(`/admin/log/export?${new URLSearchParams(query)}`);
		return Papa.parse(body, { header: true, skipEmptyLines: true }).data;
	}

	test("an entry comes back whole, with who sent it, and cannot be rewritten", async () => {
		const first = entry();
		await store([first]);
		await store([{ ...first, answer: { vr: 99 } }]);
		expect(await search({})).toEqual({
			entries: [{ ...first, sentBy: "dispatcher", receivedAt: expect.any(String) }],
			next: null,
		});
	});

	test("a search matches date, registration, flight and user, however they are typed", async () => {
		const late = entry({ at: "2027-01-06T23:59:59Z", flight: null });
		const next = entry({ at: "2027-01-07T00:00:00.000Z", username: "Émile" });
		const other = entry({ at: "2027-01-05T12:00:00.000Z", aircraft: { ...late.aircraft, registration: "G-NEWA" } });
		await store([late, next, other]);

		expect(await found({})).toEqual([next.id, late.id, other.id]);
		expect(await found({ from: "2027-01-06", to: "2027-01-06" })).toEqual([late.id]);
		expect(await found({ registration: "gnewa" })).toEqual([other.id]);
		expect(await found({ flight: "af 300", registration: "g-test" })).toEqual([next.id]);
		expect(await found({ user: "éMILE" })).toEqual([next.id]);
		expect(await found({ user: "%" })).toEqual([]);
		expect(await air.admin.get("/admin/log?from=yesterday")).toMatchObject(refusal("INVALID"));
	});

	test("pages and the export hold each entry once, though many share a time", async () => {
		const entries = Array.from({ length: 450 }, () => entry());
		await store([...entries, entry({ at: "2027-01-07T08:00:00.000Z" })]);
		const expected = entries.map(({ id }) => id).sort();

		const paged = [];
		for (let after; after !== null;) {
			const page = await search({ to: "2027-01-06", ...(after && { after }) });
			paged.push(...page.entries.map(({ id }) => id));
			after = page.next;
		}
		expect(paged.sort()).toEqual(expected);
		expect((await exported({ to: "2027-01-06" })).map(({ ID }) => ID).sort()).toEqual(expected);
	});

	test("in the export, users' text stays text", async () => {
		await store([entry({ username: '=SUM(1,2)\n"x"', flight: { ...FLIGHT, number: "@A1" } })]);
		const [row] = await exported();
		expect(row).toMatchObject({ User: `'=SUM(1,2)\n"x"`, Flight: "'@A1", "Sent by": "dispatcher" });
		expect(JSON.parse(row.Input)).toEqual(entry().input);
	});

	test("another operator's admin finds none of it", async () => {
		await store([entry()]);
		const { admin } = await createAirline(air.server);
		expect((await admin.get("/admin/log")).body.entries).toEqual([]);
		expect((await admin.get("/admin/log/export")).body).not.toContain("G-TEST");
	});
});
