import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";

import { clientOf, refusal } from "@/testing/api";
import { emptyStorage } from "@/testing/api-storage";

import { startServer } from "../start";

const PAGE = "<!doctype html><title>App</title>";
const BUNDLE = `/entry-${"0a".repeat(16)}.js`;
const AS_PAGE = { accept: "text/html" };

let storage, server, browser;

beforeAll(async () => {
	storage = await emptyStorage();
	const webRoot = path.join(storage.dataDir, "web");
	mkdirSync(webRoot);
	const files = {
		"index.html": PAGE,
		"sw.js": "worker",
		[BUNDLE]: "bundle",
		[`${BUNDLE}.br`]: brotliCompressSync("bundle"),
		[`${BUNDLE}.gz`]: gzipSync("bundle"),
	};
	for (const [name, content] of Object.entries(files)) writeFileSync(path.join(webRoot, name), content);
	server = await startServer({ ...storage, webRoot, host: "127.0.0.1", port: 0 });
	browser = clientOf(server.url);
});

afterAll(async () => {
	await server.close();
	await storage.remove();
});

test.each(["/", "/takeoff", "/mel/21-51.1?from=home", "/administration"])("%s gets the app's page", async (route) => {
	const { status, body, headers } = await browser.get(route, AS_PAGE);
	expect([status, body, headers.get("cache-control")]).toEqual([200, PAGE, "no-cache"]);
	expect(headers.get("content-security-policy")).toContain("script-src 'self' 'wasm-unsafe-eval';");
	expect(headers.get("content-security-policy")).not.toContain("upgrade-insecure-requests");
});

test.each(["/admin", "/admin/nothing", "/auth/sign-in", "/crew/1?a=b"])("%s is a JSON 404", async (route) => {
	expect(await browser.get(route, AS_PAGE)).toMatchObject({ status: 404, ...refusal("NOT_FOUND") });
});

test("a missing script is a 404, and nothing beside the web build is served", async () => {
	expect((await browser.get("/entry-old.js")).status).toBe(404);
	expect(await browser.get("/..%2Fdatabase.sqlite")).toMatchObject({ body: { code: expect.any(String) } });
});

test.each(["br", "gzip", "identity"])("a hashed file is cached for good, and sent as %s", async (encoding) => {
	const { body, headers } = await browser.get(BUNDLE, { "accept-encoding": encoding });
	expect([body, headers.get("content-encoding") ?? "identity"]).toEqual(["bundle", encoding]);
	expect(headers.get("content-type")).toContain("javascript");
	expect(headers.get("cache-control")).toContain("immutable");
});

test("the service worker is checked at each load", async () => {
	expect((await browser.get("/sw.js")).headers.get("cache-control")).toBe("no-cache");
});

test("a malformed or oversized request is refused in the API's own form", async () => {
	const post = (body) =>
		fetch(`${server.url}/auth/sign-in`, { method: "POST", headers: { "content-type": "application/json" }, body });
	expect(await (await post("{")).json()).toMatchObject({ code: "INVALID" });
	expect(await (await post(`"${"x".repeat(1_100_000)}"`)).json()).toMatchObject({ code: "TOO_LARGE" });
	expect(await browser.get("/package/%zz")).toMatchObject(refusal("INVALID"));
});
