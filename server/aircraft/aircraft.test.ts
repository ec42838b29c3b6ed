import { buildSampleDatabase } from "@/sample/aircraft";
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

	test("its own maxima reach the crews, and outlast an edit that does not mention them", async () => {
		const limitsNow = async () => (await air.pilot.manifest()).aircraft[0].limits;
		await air.editAircraft({ limits: { maxTakeoffKg: 24_000 } });
		await air.editAircraft({ notes: "Repainted" });
		expect(await limitsNow()).toEqual({ maxTakeoffKg: 24_000 });
		expect(await air.editAircraft({ limits: { maxTakeoffKg: 2400 } })).toMatchObject(
			refusal("INVALID", /above its DOW/),
		);
		await air.editAircraft({ limits: {} });
		expect(await limitsNow()).toBeUndefined();
	});

	test("a form opened before another admin's change cannot undo it, and is told what changed", async () => {
		const expected = air.aircraft;
		expect((await air.editAircraft({ dow: 14_400, doi: 52, expected })).status).toBe(200);
		expect((await air.editAircraft({ notes: "Repainted", expected })).body).toEqual({
			code: "CONFLICT",
			message: "G-TEST was changed while this form was open. Open it again",
			problems: ["DOW is now 14,400 kg (it was 13,000.5 kg)", "DOI is now 52 (it was 50.123456789)"],
		});
		expect((await air.pilot.manifest()).aircraft).toMatchObject([{ dow: 14_400, notes: "" }]);
	});

	test("its DOW and DOI are checked against its database", async () => {
		const { id, typeCode } = (await air.admin.publish({ kind: "database" }, buildSampleDatabase())).body.file;
		const problems = async (figures) =>
			(await add({ perfDbId: id, typeCode, dow: 42_500, doi: 45, ...figures })).body.problems;
		expect(await problems({ dow: 4250 })).toEqual([expect.stringMatching(/^DOW 4,250 kg is far below/)]);
		expect(await problems({ dow: 93_700 })).toEqual([expect.stringMatching(/^DOW 93,700 kg is not below/)]);
		expect(await problems({ doi: 45_000 })).toEqual([expect.stringMatching(/^DOI 45000 puts/)]);
		expect(await problems({ doi: 450 })).toEqual([expect.stringMatching(/^DOI 450 puts/)]);
		expect(await problems({})).toBeUndefined();
		expect(await air.editAircraft({ dow: 1300 })).toMatchObject(refusal("INVALID", /do not fit/));
	});
});
