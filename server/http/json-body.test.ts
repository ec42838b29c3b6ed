import { describeApi, refusal } from "@/testing/api";

describeApi("a JSON body", (air) => {
	async function post(route, body) {
		const headers = { authorization: `Bearer ${air.admin.token}`, "content-type": "application/json" };
		const reply = await fetch(air.server.url + route, { method: "POST", headers, body });
		return { body: await reply.json() };
	}
	const nested = (depth) => `{"metars":${"[".repeat(depth)}${"]".repeat(depth)}}`;

	test.each([
		["/auth/sign-in", 10_000],
		["/deferrals", 400_000],
		["/admin/weather", 4_000_000],
	])("that is nested too deep is refused by %s", async (route, depth) => {
		expect((await post(route, nested(depth))).body).toMatchObject({
			code: "INVALID",
			problems: [expect.stringMatching(/nested more/)],
		});
		expect((await air.pilot.get("/package")).status).toBe(200);
	});

	test("with a key given twice is refused", async () => {
		const { body } = await post("/admin/fleets", '{"name": "A", "name": "B"}');
		expect(body.problems).toEqual(['Line 1: the key "name" is given twice']);
	});

	test.each(["{", "", '{"__proto__": {"role": "admin"}}'])("such as %j is refused", async (body) => {
		expect(await post("/admin/fleets", body)).toMatchObject(refusal("INVALID"));
	});
});
