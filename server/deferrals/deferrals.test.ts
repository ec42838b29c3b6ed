import { describeApi, refusal } from "@/testing/api";
import { databaseFile, deferralOn, melCsv, TYPE } from "@/testing/api-files";

describeApi("deferrals", (air) => {
	const open = async () => (await air.dispatcher.manifest()).deferrals;
	const publishMel = (items, version = "2") =>
		air.admin.publish({ kind: "mel", typeCode: TYPE, version }, melCsv(items));

	test("a deferral reaches the aircraft's other crews once, and no other fleet", async () => {
		const request = deferralOn(air.aircraft);
		const replies = [await air.pilot.post("/deferrals", request), await air.pilot.post("/deferrals", request)];
		const deferral = {
			...request,
			enteredBy: air.pilot.id,
			enteredByName: "pilot",
			cleared: false,
			entryIds: [request.id],
		};
		expect(replies.map(({ body }) => body)).toEqual([deferral, deferral]);
		expect(await open()).toEqual([deferral]);
		expect((await (await air.hire("other", "pilot", [air.otherFleet.id])).manifest()).deferrals).toEqual([]);
	});

	test("the same item from several tablets at once is one deferral, with the earliest expiry", async () => {
		const requests = ["2027-01-16", "2027-01-12", "2027-01-20"].map((expiresAt) =>
			deferralOn(air.aircraft, { expiresAt }),
		);
		await Promise.all(requests.map((request) => air.pilot.post("/deferrals", request)));
		const [deferral, ...others] = await open();
		expect([deferral.expiresAt, others]).toEqual(["2027-01-12", []]);

		const alias = requests.find(({ id }) => id !== deferral.id);
		expect((await air.pilot.post(`/deferrals/${alias.id}/clear`)).status).toBe(204);
		for (const request of requests) expect((await air.pilot.post("/deferrals", request)).body.cleared).toBe(true);
		expect(await open()).toEqual([]);
	});

	test("a late repeat of a clear leaves the item's next deferral open", async () => {
		const [first, second] = [deferralOn(air.aircraft), deferralOn(air.aircraft)];
		await air.pilot.post("/deferrals", first);
		await air.pilot.post(`/deferrals/${first.id}/clear`);
		await air.pilot.post("/deferrals", second);
		expect((await air.pilot.post(`/deferrals/${first.id}/clear`)).status).toBe(204);
		expect(await open()).toMatchObject([second]);
	});

	test("a clear that was made offline does not close what another crew has deferred since", async () => {
		const first = deferralOn(air.aircraft, { enteredAt: "2027-01-06T08:00:00.000Z" });
		await air.pilot.post("/deferrals", first);
		await air.dispatcher.post("/deferrals", deferralOn(air.aircraft, { enteredAt: "2027-01-06T14:00:00.000Z" }));

		const clear = (at) => air.pilot.post(`/deferrals/${first.id}/clear?at=${at}`);
		expect(await clear("2027-01-06T09:00:00Z")).toMatchObject(refusal("CONFLICT"));
		expect(await open()).toHaveLength(1);
		expect((await clear("2027-01-06T15:00:00Z")).status).toBe(204);
		expect(await open()).toEqual([]);
	});

	test("an id cannot be used again for another item", async () => {
		const request = deferralOn(air.aircraft);
		await air.pilot.post("/deferrals", request);
		const other = { ...request, melItemNumber: "25-10-01" };
		expect(await air.pilot.post("/deferrals", other)).toMatchObject(refusal("CONFLICT"));
	});

	test("an item of an earlier MEL is accepted from a tablet that was offline, and an unknown one is not", async () => {
		await publishMel({ "25-10-01": "" });
		expect((await air.pilot.post("/deferrals", deferralOn(air.aircraft))).status).toBe(200);
		const unknown = deferralOn(air.aircraft, { melItemNumber: "99-99" });
		expect(await air.pilot.post("/deferrals", unknown)).toMatchObject(refusal("INVALID", /no item 99-99/));
		expect((await air.admin.publish({ kind: "database" }, databaseFile({ version: "2" }))).status).toBe(201);
	});

	const withdraw = (file) => air.admin.call("DELETE", `/admin/publish/${file.id}`);
	const databaseWithout = (details) =>
		air.admin.publish({ kind: "database", ...details }, databaseFile({ version: "2", codes: [] }));

	test.each([
		["a MEL without the item", () => publishMel({ "25-10-01": "" }), /no longer have the item/],
		["a MEL without its code", () => publishMel({ "32-42-01": "" }), /lose its penalty ANTISKID/],
		["a MEL with another code", () => publishMel({ "32-42-01": "OTHER" }), /lose its penalty ANTISKID/],
		["a database without its code", () => databaseWithout({}), /no figures for the penalty ANTISKID/],
		["withdrawing the MEL", () => withdraw(air.mel), /no longer have the item/],
		["withdrawing the database", () => withdraw(air.database), /no figures/],
		["taking the database away", () => air.editAircraft({ perfDbId: null }), /no figures/],
		["another type", () => air.editAircraft({ typeCode: "T200", perfDbId: null }), /no longer have the item/],
		["deleting the aircraft", () => air.admin.call("DELETE", `/admin/aircraft/${air.aircraft.id}`), /deleted/],
	])("%s is refused while the deferral is open", async (_, change, cause) => {
		const request = deferralOn(air.aircraft);
		await air.pilot.post("/deferrals", request);
		const before = await air.pilot.manifest();

		const { status, body } = await change();
		expect([status, body.problems]).toEqual([409, [expect.stringMatching(cause)]]);
		expect(body.problems[0]).toContain("G-TEST, item 32-42-01");
		expect(await air.pilot.manifest()).toEqual(before);

		await air.pilot.post(`/deferrals/${request.id}/clear`);
		expect((await change()).status).toBeLessThan(300);
	});

	test("a variant without the code may be published, but not given to the aircraft", async () => {
		await air.pilot.post("/deferrals", deferralOn(air.aircraft));
		const { body } = await databaseWithout({ variant: "Bare" });
		expect(await air.editAircraft({ perfDbId: body.file.id })).toMatchObject(refusal("CONFLICT"));
		expect((await air.editAircraft({ dow: 13_200 })).status).toBe(200);
	});

	test("a mistyped code may be mended under an open deferral, but not removed", async () => {
		await publishMel({ "32-42-01": "ANTISKIT" });
		await air.pilot.post("/deferrals", deferralOn(air.aircraft));
		expect((await publishMel({ "32-42-01": "" }, "3")).status).toBe(409);
		expect((await publishMel({ "32-42-01": "ANTISKID" }, "3")).status).toBe(201);
	});
});
