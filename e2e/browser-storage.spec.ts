import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { buildSampleDatabase } from "@/sample/aircraft";

import { chooseAircraft, shown, signIn, sync, syncState } from "./support/crew";
import { publish } from "./support/server";
import { expect, test } from "./support/test";

const storedPaths = (page) =>
	page.evaluate(async () => {
		const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
		const database = await resultOf(indexedDB.open("flight-crew-performance"));
		return (await resultOf(database.transaction("files").objectStore("files").getAllKeys())).join();
	});

test("a download with a bad checksum is discarded, and a good one replaces the old file", async ({ page, server }) => {
	await signIn(page);
	const admin = await server.apiAs("admin");
	const first = (await admin("GET", "/package")).files.find(({ kind }) => kind === "database");
	const version = "2027-B";
	const second = await publish(admin, { kind: "database" }, { ...buildSampleDatabase(), version });
	const onServer = readdirSync(server.dataDir, { recursive: true }).find((name) => name.endsWith(second.checksum));
	const file = path.join(server.dataDir, onServer);
	const content = readFileSync(file, "utf8");

	writeFileSync(file, content.replace(version, "2027-X"));
	await syncState(page).click();
	await expect(syncState(page)).toHaveAccessibleName(/failed/i);
	expect(await storedPaths(page)).toContain(first.checksum);
	expect(await storedPaths(page)).not.toContain(second.checksum);
	await expect(shown(page, version)).toBeHidden();

	writeFileSync(file, content);
	await sync(page);
	await expect(shown(page, version)).toBeVisible();
	expect(await storedPaths(page)).not.toContain(first.checksum);
});

test("a deferral made offline in another tab applies in this one", async ({ page, context, server }) => {
	await signIn(page);
	await chooseAircraft(page, "F-DEMA");
	const { user, aircraft } = await (await server.apiAs("pilot"))("GET", "/package");
	const otherTab = await context.newPage();
	await otherTab.goto("/openapi.json");
	await server.stop();

	const deferral = {
		...{ id: randomUUID(), aircraftId: aircraft.find(({ registration }) => registration === "F-DEMA").id },
		...{ melItemNumber: "32-41-01", enteredAt: new Date().toISOString(), expiresAt: "2020-01-01" },
		...{ enteredBy: user.id, enteredByName: user.username, cleared: false },
	};
	const data = { published: {}, changes: [{ action: "defer", deferral, madeBy: user.id, state: "waiting" }] };
	await otherTab.evaluate(
		(text) => localStorage.setItem("device/deferrals", text),
		JSON.stringify({ format: 1, data }),
	);
	await expect(shown(page, /expired/i)).toBeVisible();
});
