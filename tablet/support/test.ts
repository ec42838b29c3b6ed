import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { Script } from "node:vm";

import { expect, test as base } from "@playwright/test";
import { loadYoga } from "yoga-layout/load";

import { TestServer } from "@/e2e/support/server";

import { Tablet } from "../host/tablet";

import { Pilot } from "./pilot";

/** Where `npm run build -- tablet` exports them. */
const BUNDLES = process.env.TABLET_BUNDLES ?? path.join(__dirname, "../../node_modules/.cache/tablet");

function loadBundle(platform: string) {
	const folder = path.join(BUNDLES, "_expo/static/js", platform);
	const filename = path.join(folder, readdirSync(folder)[0]);
	return new Script(readFileSync(filename, "utf8"), { filename });
}

/** Every test gets a server and a tablet of its own, and fails if the tablet has noted a fault. */
export const test = base.extend({
	platform: ["ios", { option: true, scope: "worker" }],
	bundle: [({ platform }, provide) => provide(loadBundle(platform)), { scope: "worker" }],
	// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
	server: async ({}, provide) => {
		const server = new TestServer("demo", process.env.SEEDED_DATA_DIR);
		await server.start();
		await provide(server);
		await server.remove();
	},
	tablet: async ({ platform, bundle, server }, provide) => {
		const tablet = new Tablet(platform, bundle, await loadYoga(), server.url);
		await tablet.launch();
		await provide(tablet);
		tablet.disk.erase();
		expect([...tablet.faults]).toEqual([]);
	},
	pilot: ({ tablet }, provide) => provide(new Pilot(tablet)),
});

export { expect };
