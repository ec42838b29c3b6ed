import { randomUUID } from "node:crypto";

import { buildSampleDatabase } from "@/sample/aircraft";

import { chooseAircraft, shown, signIn, sync } from "./support/crew";
import { publish } from "./support/server";
import { expect, test } from "./support/test";

const storedPaths = (page) =>
	page.evaluate(async () => {
		const resultOf = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
		const database = await resultOf(indexedDB.open("flight-crew-performance"));
		return (await resultOf(database.transaction("files").objectStore("files").getAllKeys())).join();
	});

test("a replaced file leaves the browser's storage", async ({ page, server }) => {
	await signIn(page);
	const admin = await server.apiAs("admin");
	const first = (await admin("GET", "/package")).files.find(({ kind }) => kind === "database");
	expect(await storedPaths(page)).toContain(first.checksum);

	const second = await publish(admin, { kind: "database" }, { ...buildSampleDatabase(), version: "2" });
	await sync(page);
	await expect.poll(() => storedPaths(page)).not.toContain(first.checksum);
	expect(await storedPaths(page)).toContain(second.checksum);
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
	const data = {
		published: {},
		changes: [{ action: "defer", deferral, madeBy: user.id, madeAt: deferral.enteredAt, state: "waiting" }],
	};
	await otherTab.evaluate(
		(text) => localStorage.setItem("device/deferrals", text),
		JSON.stringify({ format: 1, data }),
	);
	await expect(shown(page, /expired/i)).toBeVisible();
});
