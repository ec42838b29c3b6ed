import { once } from "node:events";
import { text } from "node:stream/consumers";

import { DEMO_OPERATOR } from "@/sample/accounts";
import { clientOf, PASSWORD } from "@/testing/api";
import { pdfOfSize } from "@/testing/api-files";
import { describeOnBothDatabases, emptyStorage } from "@/testing/api-storage";
import { spawnCli, spawnServer } from "@/testing/server-process";

const signIn = (url, operatorCode = "ACME", password = PASSWORD) =>
	clientOf(url).post("/auth/sign-in", { operatorCode, username: "admin", password });

describeOnBothDatabases("serve and create-operator", (kind) => {
	let storage;
	const servers = [];

	beforeEach(async () => void (storage = await emptyStorage(kind)));
	afterEach(async () => {
		await Promise.all(servers.splice(0).map((server) => server.stop("SIGKILL")));
		await storage.remove();
	});

	async function serve() {
		const server = await spawnServer(storage);
		servers.push(server);
		return server;
	}

	const createOperator = (code, password = PASSWORD) => run(["create-operator", code], `${password}\n`);

	async function run(args, input = "") {
		const child = spawnCli(args, storage);
		child.stdin.end(input);
		const [out, errors, [status]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, "exit")]);
		return { status, output: out + errors };
	}

	test("serve starts on loopback with no accounts, takes an operator while it runs, and stops cleanly", async () => {
		const { url, stop } = await serve();
		expect(url).toMatch(/^http:\/\/127\.0\.0\.1:/);
		expect((await signIn(url, "DEMO", "demo-flight")).status).toBe(401);

		expect(await createOperator("acme", "short")).toEqual({ status: 1, output: expect.stringMatching(/at least 8/) });
		expect(await createOperator("acme")).toEqual({ status: 0, output: expect.stringMatching(/code ACME/) });
		expect(await createOperator("ACME")).toEqual({ status: 1, output: "The operator ACME already exists\n" });
		expect((await signIn(url)).body).toMatchObject({ role: "admin", operator: { name: "acme", units: "metric" } });
		expect(await stop()).toBe(0);
	});

	test("set-password lets the only admin in again, and ends their sessions", async () => {
		await createOperator("ACME");
		const { url } = await serve();
		const { token } = (await signIn(url)).body;
		const setPassword = (code, username, password) => run(["set-password", code, username], `${password}\n`);

		expect(await setPassword("ACME", "admin", "short")).toEqual({
			status: 1,
			output: expect.stringMatching(/at least 8/),
		});
		expect(await setPassword("ACME", "amos", "another-one")).toEqual({
			status: 1,
			output: expect.stringMatching(/user amos/),
		});
		expect((await setPassword("acme", "Admin", "another-one")).status).toBe(0);
		expect((await clientOf(url, token).get("/package")).status).toBe(401);
		expect([(await signIn(url)).status, (await signIn(url, "ACME", "another-one")).status]).toEqual([401, 200]);
	});

	test("serve keeps the sample accounts to this machine", async () => {
		await run(["create-operator", DEMO_OPERATOR.code, "--name", DEMO_OPERATOR.name], PASSWORD);
		for (const reach of ["--host=0.0.0.0", "--trust-proxy=127.0.0.1"]) {
			expect(await run(["serve", reach])).toEqual({ status: 1, output: expect.stringMatching(/password is public/) });
		}
		expect((await signIn((await serve()).url, DEMO_OPERATOR.code)).status).toBe(200);
	});

	test("two processes that start at once share sessions, files and the count of failed sign-ins", async () => {
		const [first, second] = await Promise.all([serve(), serve(), createOperator("ACME")]);
		const { token } = (await signIn(first.url)).body;
		const [one, other] = [clientOf(first.url, token), clientOf(second.url, token)];

		const held = { "if-none-match": (await other.get("/package")).headers.get("etag") };
		await one.publish({ kind: "document", manual: "OM", title: "A", version: "1" }, "# A");
		const { files } = (await other.get("/package", held)).body;
		expect((await other.get(`/package/${files[0].id}`)).body).toBe("# A");

		const guesses = [first, second].flatMap(({ url }) => [1, 2, 3].map(() => signIn(url, "ACME", "wrong")));
		expect((await Promise.all(guesses)).map(({ status }) => status)).toContain(429);
	});

	test("every acknowledged write survives kill -9", async () => {
		await createOperator("ACME");
		const doomed = await serve();
		const { token } = (await signIn(doomed.url)).body;
		const acknowledged = [];

		async function publishUntilKilled(manual) {
			for (let index = 0; ; index++) {
				const details = { kind: "document", manual, title: `Part ${index}`, version: "1" };
				const reply = await clientOf(doomed.url, token)
					.publish(details, pdfOfSize(50_000 + index))
					.catch(() => null);
				if (!reply) return;
				if (acknowledged.push(reply.body.file) === 20) await doomed.stop("SIGKILL");
			}
		}
		await Promise.all(["A", "B", "C", "D"].map(publishUntilKilled));

		const admin = clientOf((await serve()).url, token);
		const { files } = await admin.manifest();
		expect(acknowledged.length).toBeGreaterThanOrEqual(20);
		expect(files).toEqual(expect.arrayContaining(acknowledged));
		for (const { id, size } of files)
			expect((await admin.get(`/package/${id}`)).bytes.equals(pdfOfSize(size))).toBe(true);
	});
});
