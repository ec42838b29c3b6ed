import { millisecondsInDay } from "date-fns/constants";

import { signInReplySchema } from "@/contract/account";
import { clientOf, describeApi, passTime, PASSWORD, refusal } from "@/testing/api";

const signInTo =
	(air) =>
	(changes = {}, address = "192.0.2.1") =>
		air.anonymous.call(
			"POST",
			"/auth/sign-in",
			{ operatorCode: air.operator.code, username: "pilot", password: PASSWORD, ...changes },
			{ "x-forwarded-for": address },
		);

describeApi("sessions", (air) => {
	const signIn = signInTo(air);

	test("the code and the username are matched in any case, and the token works", async () => {
		const { body } = await signIn({ operatorCode: ` ${air.operator.code.toLowerCase()}`, username: "PILOT " });
		expect(signInReplySchema.parse(body)).toMatchObject({ role: "pilot", fleetIds: [air.fleet.id] });
		expect((await clientOf(air.server.url, body.token).manifest()).user.username).toBe("pilot");
	});

	test("a wrong password, user or operator gets one and the same answer", async () => {
		for (const wrong of [{ password: "wrong" }, { username: "nobody" }, { operatorCode: "NONE" }]) {
			const { status, body } = await signIn(wrong);
			expect([status, body]).toEqual([401, { code: "INVALID_CREDENTIALS", message: "Invalid credentials" }]);
		}
	});

	test("only the right password is told that the account is disabled", async () => {
		await air.changeUser(air.pilot, { disabled: true });
		expect(await signIn({ password: "wrong" })).toMatchObject(refusal("INVALID_CREDENTIALS"));
		expect(await signIn()).toMatchObject({ status: 403, ...refusal("ACCOUNT_DISABLED", /^Account disabled$/) });
	});

	test("neither a password nor a token is stored as it is", async () => {
		const { db } = air.server.backend;
		const users = await db.selectFrom("users").selectAll().execute();
		const sessions = await db.selectFrom("sessions").selectAll().execute();
		expect(users[0].passwordHash).toMatch(/^\$argon2id\$/);
		expect(JSON.stringify([users, sessions])).not.toContain(PASSWORD);
		expect(JSON.stringify(sessions)).not.toContain(air.pilot.token);
	});

	test("a session lasts 30 days", async () => {
		passTime(29.9 * millisecondsInDay);
		expect((await air.pilot.get("/package")).status).toBe(200);
		passTime(0.2 * millisecondsInDay);
		expect(await air.pilot.get("/package")).toMatchObject({ status: 401, ...refusal("SESSION_ENDED") });
	});

	test("signing out ends that session and no other", async () => {
		const secondTablet = clientOf(air.server.url, (await signIn()).body.token);
		expect((await air.pilot.post("/auth/sign-out")).status).toBe(204);
		expect(await air.pilot.get("/package")).toMatchObject(refusal("SESSION_ENDED"));
		expect((await secondTablet.get("/package")).status).toBe(200);
	});

	test("a new password ends the user's sessions", async () => {
		await air.changeUser(air.pilot, { password: "caf\u00e9 au lait" });
		expect(await air.pilot.get("/package")).toMatchObject(refusal("SESSION_ENDED"));
		expect((await signIn()).status).toBe(401);
		expect((await signIn({ password: "cafe\u0301 au lait" })).status).toBe(200);
	});

	test("a disabled user's tablet is told so, even after a new password and past its expiry", async () => {
		const etag = (await air.pilot.get("/package")).headers.get("etag");
		await air.changeUser(air.pilot, { disabled: true, password: "another password" });
		passTime(90 * millisecondsInDay);
		expect(await air.pilot.get("/package", { "if-none-match": etag })).toMatchObject(refusal("ACCOUNT_DISABLED"));
	});

	test("enabling a user again does not revive a lost tablet's session", async () => {
		await air.changeUser(air.pilot, { disabled: true });
		await air.changeUser(air.pilot, { disabled: false });
		expect(await air.pilot.get("/package")).toMatchObject(refusal("SESSION_ENDED"));
		expect((await signIn()).status).toBe(200);
	});

	test.each(["pilot", "nobody"])("of 12 guesses at %s sent at once, five are checked", async (username) => {
		passTime(0);
		const guesses = Array.from({ length: 12 }, (_, i) => signIn({ username, password: "wrong" }, `192.0.2.${i}`));
		const statuses = (await Promise.all(guesses)).map(({ status }) => status).sort();
		expect(statuses).toEqual([...Array(5).fill(401), ...Array(7).fill(429)]);
	});

	test("the wait doubles, holds for the right password too, and ends with a success", async () => {
		passTime(0);
		for (let i = 0; i < 5; i++) await signIn({ password: "wrong" });
		expect(await signIn()).toMatchObject(refusal("TOO_MANY_ATTEMPTS", /in 5 s/));
		passTime(5000);
		expect((await signIn({ password: "wrong" })).status).toBe(401);
		expect((await signIn()).headers.get("retry-after")).toBe("10");
		passTime(10_000);
		expect((await signIn()).status).toBe(200);
		expect((await signIn()).status).toBe(200);
	});
});

describeApi(
	"sessions behind a trusted proxy",
	(air) => {
		const signIn = signInTo(air);

		test("one address's guesses do not keep the pilot out, but those of many addresses are slowed", async () => {
			passTime(0);
			for (let i = 0; i < 8; i++) await signIn({ password: "wrong" });
			expect((await signIn({}, "192.0.2.2")).status).toBe(200);
			for (let i = 0; i < 50; i++) await signIn({ password: "wrong" }, `198.51.100.${i}`);
			expect((await signIn({ password: "wrong" }, "192.0.2.3")).status).toBe(429);
		});
	},
	{ trustProxy: "127.0.0.1" },
);
