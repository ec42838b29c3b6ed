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
});
