import { expect } from "@playwright/test";

import { button, chooseAircraft, shown } from "./crew";
import { fillTakeoff } from "./performance";

export async function saveTakeoff(page, registration = "F-DEMA") {
	await chooseAircraft(page, registration);
	await fillTakeoff(page, { Weight: "64200" });
	await button(page, "Save").click();
	await expect(shown(page, /saved/i)).toBeVisible();
}

/** The name of everything that the app has stored in this browser. */
export const storedKeys = (page) =>
	page.evaluate(async () => {
		const settled = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
		const keys = Object.keys(localStorage);
		for (const { name } of await indexedDB.databases()) {
			const database = await settled(indexedDB.open(name));
			for (const store of database.objectStoreNames) {
				keys.push(...(await settled(database.transaction(store).objectStore(store).getAllKeys())).map(String));
			}
			database.close();
		}
		return keys;
	});
