import { expect } from "@playwright/test";

import { button, field, openTab } from "./crew";

export const melSearch = (page) => page.getByRole("searchbox", { name: "Search by number or words" });
export const expiryField = (page) => page.getByLabel("Expiry date (UTC)");

/** The current aircraft's open deferrals, above the list of items. */
export const openDeferrals = (page) => page.getByRole("region", { name: /^Deferred on / });

export async function openItem(page, number) {
	await openTab(page, "MEL");
	await melSearch(page).fill(number);
	await expect(openDeferrals(page)).toBeHidden();
	await page.getByRole("button", { name: number }).first().click();
}

export const startDeferring = (page) => page.getByRole("button", { name: /^Defer on / }).click();

/** Defers with the date that is offered, unless one is given, and returns to the whole list. */
export async function deferItem(page, number, expiry = undefined) {
	await openItem(page, number);
	await startDeferring(page);
	if (expiry) await expiryField(page).fill(expiry);
	await button(page, "Defer").click();
	await expect(button(page, `Clear ${number}`)).toBeVisible();
	await button(page, "Back").click();
	await button(page, "Clear search").click();
}

export async function clearItem(page, number) {
	await button(page, `Clear ${number}`).click();
	await button(page, "Clear deferral").click();
	await expect(button(page, `Clear ${number}`)).toBeHidden();
}

export const airportCard = (page, icao) => page.getByRole("region", { name: icao, exact: true });

export async function addAirports(page, typed) {
	await openTab(page, "Tools");
	await field(page, "ICAO codes").fill(typed);
	await button(page, "Add").click();
}
