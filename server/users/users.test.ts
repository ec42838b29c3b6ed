import { describeApi, PASSWORD, refusal } from "@/testing/api";

describeApi("users", (air) => {
	const create = (changes) =>
		air.admin.post("/admin/users", { username: "Émile", password: PASSWORD, role: "pilot", fleetIds: [], ...changes });

	test("a new user is listed, without any secret", async () => {
		const { status, body } = await create({ fleetIds: [air.fleet.id, air.fleet.id] });
		expect(status).toBe(201);
		expect(body).toEqual({
			id: expect.any(String),
			operatorId: air.operator.id,
			username: "Émile",
			role: "pilot",
			fleetIds: [air.fleet.id],
			disabled: false,
			createdAt: expect.any(String),
		});
		const listed = (await air.admin.get("/admin/users")).body;
		expect(listed.map(({ username }) => username)).toEqual(["admin", "dispatcher", "Émile", "pilot"]);
	});

	test("a username is taken in any case", async () => {
		await create({});
		expect(await create({ username: "éMILE" })).toMatchObject(refusal("CONFLICT", /taken/));
	});

	test("each bad field is named", async () => {
		const { body } = await create({ username: " ", password: "short" });
		expect(body.problems).toEqual(["username: is required", "password: must have at least 8 characters"]);
		expect(await create({ username: "a\0b" })).toMatchObject(refusal("INVALID"));
	});

	test("a change of role or fleets holds from the next request, and leaves the rest", async () => {
		await air.changeUser(air.pilot, { role: "admin" });
		expect((await air.pilot.get("/admin/users")).status).toBe(200);
		expect((await air.pilot.manifest()).aircraft).toHaveLength(1);
		await air.changeUser(air.pilot, { fleetIds: [] });
		expect(await air.pilot.manifest()).toMatchObject({ user: { role: "admin" }, aircraft: [], files: [] });
	});

	test.each([{ role: "pilot" }, { disabled: true }])("the last admin cannot be given %j", async (change) => {
		expect(await air.changeUser(air.admin, change)).toMatchObject(refusal("CONFLICT", /last admin/));
		expect((await air.admin.get("/admin/users")).status).toBe(200);
	});

	test("when every admin steps down at once, one stays", async () => {
		const admins = [air.admin];
		for (const name of ["b", "c", "d", "e"]) admins.push(await air.hire(name, "admin"));
		const replies = await Promise.all(
			admins.map((admin) => admin.call("PATCH", `/admin/users/${admin.id}`, { role: "pilot" })),
		);
		expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 409]);
	});

	test("a form opened before another admin's change cannot undo it, and is told what changed", async () => {
		const expected = { role: "pilot", fleetIds: [air.fleet.id], disabled: false };
		expect((await air.changeUser(air.pilot, { fleetIds: [air.fleet.id, air.otherFleet.id], expected })).status).toBe(
			200,
		);
		expect((await air.changeUser(air.pilot, { fleetIds: [], expected })).body).toMatchObject({
			code: "CONFLICT",
			problems: ["The list of fleets is now Long haul, Short haul (it was Short haul)"],
		});
	});

	test("a new password lifts the wait after failed sign-ins", async () => {
		const signIn = (password) =>
			air.anonymous.post("/auth/sign-in", { operatorCode: air.operator.code, username: "pilot", password });
		for (let attempt = 0; attempt < 5; attempt++) await signIn("forgotten");
		expect(await signIn(PASSWORD)).toMatchObject(refusal("TOO_MANY_ATTEMPTS"));
		await air.changeUser(air.pilot, { password: "a new password" });
		expect((await signIn("a new password")).status).toBe(200);
	});
});
