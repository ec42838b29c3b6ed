import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { PASSWORD } from "./server";

// What a crew member does on any screen. Look-ups go by role, which leaves out the tabs that are not in view.

export const field = (page, name) => page.getByRole("textbox", { name, exact: true });
export const picker = (page, name) => page.getByRole("combobox", { name, exact: true });
export const button = (page, name) => page.getByRole("button", { name, exact: true });
export const figure = (page, name) => page.getByRole("group", { name, exact: true });
/** Playwright takes a result that is clipped away for visible. */
export const shown = (page, words) =>
	page.getByText(words).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true }).first();

export async function fillIn(page, entries) {
	for (const [name, typed] of Object.entries(entries)) await field(page, name).fill(String(typed));
}

export const openTab = (page, name) => page.getByRole("tab", { name, exact: true }).click();

export async function submitSignIn(page, username, operatorCode = "DEMO", password = PASSWORD) {
	await fillIn(page, { "Operator code": operatorCode, Username: username });
	await page.getByLabel("Password", { exact: true }).fill(password);
	await button(page, "Sign in").click();
}

export const syncState = (page) => page.getByRole("button", { name: /^Sync state/ });

export async function signIn(page, username = "pilot", operatorCode = "DEMO") {
	await page.goto("/");
	await submitSignIn(page, username, operatorCode);
	await expect(syncState(page)).toHaveAccessibleName(/Synced/);
}

/** Syncs from the header, and waits for the server's answer. */
export async function sync(page) {
	await expect(syncState(page)).not.toHaveAccessibleName(/Syncing/);
	await Promise.all([page.waitForResponse(/\/package$/), syncState(page).click()]);
	await expect(syncState(page)).toHaveAccessibleName(/Synced/);
}

export async function chooseAircraft(page, registration) {
	await page.getByRole("button", { name: /^Aircraft: / }).click();
	await page.getByRole("button", { name: new RegExp(`^${registration}`) }).click();
	await expect(page.getByRole("button", { name: `Aircraft: ${registration}` })).toBeVisible();
}

/** Stops the server once the app is cached, and restarts the app without it. */
export async function goOffline(page, server) {
	await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
	await server.stop();
	await page.reload();
	await expect(syncState(page)).toHaveAccessibleName(/Offline/);
}

export async function expectAccessible(page) {
	const { violations } = await new AxeBuilder({ page }).analyze();
	const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
	expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

export async function signOut(page) {
	await button(page, "Settings").click();
	await button(page, "Sign out").click();
	await button(page.getByRole("dialog"), "Sign out").click();
	await expect(button(page, "Sign in")).toBeVisible();
}

/** With no departure, the last flight's destination stays. */
export async function setFlight(page, number, departure, destination) {
	await openTab(page, "Home");
	await page.getByRole("button", { name: /^(Enter|Next) flight$/ }).click();
	await fillIn(page, { "Flight number": number, ...(departure && { Departure: departure }), Destination: destination });
	await button(page, "Set flight").click();
}
