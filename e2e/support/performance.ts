import { expect } from "@playwright/test";

import { field, figure, openTab, picker } from "./crew";

const PICKERS = ["Runway", "From", "Runway condition", "Contaminant", "Flaps", "Autobrake", "What-if contaminant"];

/** The sample operator's ordinary flight. Its weather is that of the sample METARs, so it raises no caution. */
export const TAKEOFF = {
	Airport: "LFPG",
	Runway: "09R",
	"Runway condition": "Dry",
	"Wind °M": "090/8",
	OAT: "15",
	QNH: "1015",
};
export const LANDING = {
	Airport: "XMID",
	Runway: "06",
	"Runway condition": "Dry",
	"Wind °M": "060/6",
	OAT: "16",
	QNH: "1013",
	Flaps: "30",
};

/** Types or picks each entry, in order, by its label. */
export async function enter(page, entries) {
	for (const [name, value] of Object.entries(entries)) {
		if (PICKERS.includes(name)) await picker(page, name).selectOption({ label: String(value) });
		else await field(page, name).fill(String(value));
	}
}

/** Leaves the weight alone unless `entries` has one, so that a loadsheet's can stay. */
export async function fillTakeoff(page, entries = {}) {
	await openTab(page, "Takeoff");
	await enter(page, { ...TAKEOFF, ...entries });
}

export async function fillLanding(page, entries = {}) {
	await openTab(page, "Landing");
	await enter(page, { ...LANDING, ...entries });
}

/** The card with the figures, or with what stands in their way. */
export const result = (page) => page.getByRole("region", { name: "Result" });

/** A tile of a side table, by the start of its name. */
export const tile = (page, name) => page.getByRole("radio", { name: new RegExp(`^${name}( |$)`) });

export const v1Slider = (page) => page.getByRole("slider", { name: "V1" });

/** Waits for each figure to read as given, unit included: `{ V1: "139 kt" }`. */
export async function expectFigures(page, figures) {
	for (const [name, value] of Object.entries(figures)) {
		await expect(figure(page, name).getByText(String(value), { exact: true }), name).toBeVisible();
	}
}
