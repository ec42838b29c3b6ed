import { describeApi, refusal } from "@/testing/api";

describeApi("fleets", (air) => {
	const rename = (name) => air.admin.call("PUT", `/admin/fleets/${air.fleet.id}`, { name });

	test("an admin joins the fleet that they create", async () => {
		const { body } = await air.admin.post("/admin/fleets", { name: "Cargo" });
		expect((await air.admin.manifest()).fleets).toEqual([body, air.fleet]);
		expect((await air.admin.get("/admin/fleets")).body).toEqual([body, air.otherFleet, air.fleet]);
	});

	test("a new name reaches the crews", async () => {
		await rename("SHORT HAUL");
		expect((await air.pilot.manifest()).fleets).toEqual([{ id: air.fleet.id, name: "SHORT HAUL" }]);
	});

	test("two fleets cannot share a name", async () => {
		expect(await rename("long  haul")).toMatchObject(refusal("CONFLICT", /Long haul/));
		expect(await air.admin.post("/admin/fleets", { name: "long haul" })).toMatchObject(refusal("CONFLICT"));
	});

	test("a rename begun before another is refused", async () => {
		await rename("Regional");
		const { body } = await air.admin.call("PUT", `/admin/fleets/${air.fleet.id}`, { name: "A", expected: air.fleet });
		expect(body.problems).toEqual(["Its name is now Regional (it was Short haul)"]);
	});

	test("a fleet can be deleted once it has no aircraft, and its name is then free", async () => {
		const remove = () => air.admin.call("DELETE", `/admin/fleets/${air.fleet.id}`);
		expect((await remove()).body).toMatchObject({ code: "CONFLICT", problems: ["G-TEST"] });
		await air.editAircraft({ fleetId: air.otherFleet.id });
		expect((await remove()).status).toBe(204);
		expect(await air.pilot.manifest()).toMatchObject({ fleets: [], user: { fleetIds: [] } });
		expect((await air.admin.get("/admin/fleets")).body).toEqual([air.otherFleet]);
		expect(await air.editAircraft({})).toMatchObject(refusal("NOT_FOUND"));
		expect((await air.admin.post("/admin/fleets", { name: air.fleet.name })).status).toBe(201);
	});
});
