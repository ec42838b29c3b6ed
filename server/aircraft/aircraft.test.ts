import { describeApi, refusal } from "@/testing/api";

describeApi("aircraft", (air) => {
	const add = (changes) => air.admin.post("/admin/aircraft", { ...air.aircraft, registration: "g-newa", ...changes });

	test("its figures come back with every digit", async () => {
		expect((await air.pilot.manifest()).aircraft).toEqual([{ ...air.aircraft, dow: 13_000.5, doi: 50.123456789 }]);
	});

	test("an admin lists every fleet's aircraft, but flies only their own", async () => {
		const { body } = await add({ fleetId: air.otherFleet.id });
		expect(body.registration).toBe("G-NEWA");
		expect((await air.admin.get("/admin/aircraft")).body).toEqual([body, air.aircraft]);
		expect((await air.admin.manifest()).aircraft).toEqual([air.aircraft]);
	});

	test("an edit and a deletion reach the crews", async () => {
		await air.editAircraft({ dow: 13_100 });
		expect((await air.pilot.manifest()).aircraft).toEqual([{ ...air.aircraft, dow: 13_100 }]);
		await air.admin.call("DELETE", `/admin/aircraft/${air.aircraft.id}`);
		expect((await air.pilot.manifest()).aircraft).toEqual([]);
	});

	test("a registration is entered once, however it is written", async () => {
		expect(await add({ registration: "gtest" })).toMatchObject(refusal("CONFLICT", /G-TEST is already/));
	});

	test("its database must be a database, and of its own type", async () => {
		expect(await add({ typeCode: "T200" })).toMatchObject(refusal("INVALID", /T100, not T200/));
		expect(await add({ perfDbId: air.mel.id })).toMatchObject(refusal("NOT_FOUND"));
		expect((await add({ typeCode: "T200", perfDbId: null })).status).toBe(201);
	});
});
