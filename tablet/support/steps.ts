import { expect } from "@playwright/test";

import { PASSWORD, type TestServer } from "@/e2e/support/server";

import type { Pilot } from "./pilot";

const SYNC_MS = 3000;

export async function signIn(pilot: Pilot, username = "pilot") {
	await pilot.enter({ "Operator code": "DEMO", Username: username, Password: PASSWORD });
	await pilot.tap("Sign in");
	await pilot.tablet.wait(SYNC_MS);
	expect(pilot.find("button", /^Sync state/).name).toContain("Synced");
}

export async function chooseAircraft(pilot: Pilot, registration: string) {
	await pilot.tap(/^Aircraft: /);
	await pilot.tap(new RegExp(`^${registration}`));
}

/** Stops the server, and restarts the app without it. */
export async function goOffline(pilot: Pilot, server: TestServer) {
	await server.stop();
	await pilot.tablet.launch();
	await pilot.tablet.wait(SYNC_MS);
	expect(pilot.find("button", /^Sync state/).name).toContain("Offline");
}
