import { describeApi, formWith } from "@/testing/api";
import { MISTYPED_CELL, mistypedDatabase } from "@/testing/mistyped-database";

describeApi("a database with suspect cells", (air) => {
	const publish = (database, fields = {}) => air.admin.publish({ kind: "database", ...fields }, database);
	const listed = async () => (await air.admin.get("/admin/publish")).body.find(({ typeCode }) => typeCode === "TN18");

	test("is published for flight only once they are confirmed, and that is recorded", async () => {
		const { body } = await publish(mistypedDatabase());
		expect(body.code).toBe("CONFLICT");
		expect(body.problems).toContainEqual(expect.stringContaining(`${MISTYPED_CELL}: 85604`));
		expect(await listed()).toBeUndefined();

		expect((await publish(mistypedDatabase(), { confirmSuspects: "true" })).status).toBe(201);
		expect((await listed()).confirmation).toEqual({
			by: "admin",
			at: expect.any(String),
			suspectCount: Number(/has (\d+) suspect/.exec(body.message)[1]),
		});
	});

	test("needs no confirmation if it is not for flight, or has been published before", async () => {
		await publish(mistypedDatabase("2"), { confirmSuspects: "true" });
		expect((await publish({ ...mistypedDatabase("3"), forFlight: false })).status).toBe(201);
		expect((await listed()).confirmation).toBeUndefined();
		expect((await publish(mistypedDatabase("2"))).status).toBe(201);
	});

	test("is reviewed against the version in use before it is published", async () => {
		const inUse = mistypedDatabase("1");
		inUse.tables.takeoff.weightLimits.CLIMB[0].values[5][3] = 58_604;
		await publish(inUse, { confirmSuspects: "true" });
		const { body } = await air.admin.post("/admin/publish/preview?kind=database", formWith(mistypedDatabase()));
		expect(body.needsConfirmation).toBe(true);
		expect(body.review.suspects[0].place).toBe(MISTYPED_CELL);
		expect(body.review.changes).toMatchObject({ since: "1", cells: { count: 1, first: [{ place: MISTYPED_CELL }] } });
	});
});
