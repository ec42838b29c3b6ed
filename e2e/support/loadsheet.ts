import { expect } from "@playwright/test";
import { PDFDocument } from "pdf-lib";

import { button, field, fillIn, openTab, shown } from "./crew";
import { publish } from "./server";

export const FUEL = { "Block fuel": 7000, "Taxi fuel": 200, "Trip fuel": 3000 };

/** On the sample type: ZFW 57,400, TOW 64,200 and LW 61,200 kg, within every limit. */
export const ORDINARY_LOAD = {
	"Zone A": 45,
	"Zone B": 55,
	"Zone C": 50,
	"Hold 1": 400,
	"Hold 2": 800,
	"Hold 3": 1000,
	"Hold 4": 300,
	...FUEL,
};

export const CARGO_AFT = { "Hold 1": 0, "Hold 2": 0, "Hold 3": 3000, "Hold 4": 1500 };

export async function fillLoadsheet(page, overrides = {}) {
	await openTab(page, "Weight");
	await fillIn(page, { ...ORDINARY_LOAD, ...overrides });
}

export async function finalise(page, commander = "Test commander") {
	await button(page, "Finalise").click();
	await field(page, "Commander").fill(commander);
	await button(page, "Confirm and finalise").click();
	await expect(shown(page, /^Final: edition/)).toBeVisible();
}

/** Taps Print, and gives the page that was sent to the printer. */
export async function printedPage(page) {
	await button(page, "Print").click();
	return page.locator("#print-frame").getAttribute("srcdoc");
}

/** Publishes a database, and registers an aircraft on it in the pilot's fleet. */
export async function addAircraft(server, database, details) {
	const admin = await server.apiAs("admin");
	const { id: perfDbId, typeCode } = await publish(admin, { kind: "database" }, database);
	const { fleetId } = (await admin("GET", "/admin/aircraft")).find(({ registration }) => registration === "F-DEMA");
	await admin("POST", "/admin/aircraft", { fleetId, typeCode, perfDbId, engine: "", notes: "", ...details });
}

/** Prints a page on Letter paper, which is shorter than A4. */
export async function toPdf(context, html) {
	const tab = await context.newPage();
	await tab.setContent(html);
	const pdf = await tab.pdf({ format: "Letter" });
	await tab.close();
	return pdf;
}

export const pageCount = async (context, html) => (await PDFDocument.load(await toPdf(context, html))).getPageCount();
