import { expect } from "@playwright/test";

import { field, figure, openTab, picker } from "./crew";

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

/** Types, taps or picks each entry, in order, by its label. */
export async function enter(page, entries) {
	for (const [name, value] of Object.entries(entries)) {
		const words = String(value);
		const chip = page.getByRole("radiogroup", { name, exact: true }).getByRole("radio", { name: words, exact: true });
		const control = field(page, name).or(picker(page, name)).or(chip);
		const tag = await control.evaluate((element) => element.tagName);
		if (tag === "INPUT") await control.fill(words);
		else if (tag === "SELECT") await control.selectOption({ label: words });
		else await control.click();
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

/** Shows the diagram or a side table. */
export const showDetails = (page, name) =>
	page.getByRole("radiogroup", { name: "Details" }).getByRole("radio", { name, exact: true }).click();

/** A row or tile of a side table, by the start of its name. */
export const tile = (page, name) => page.getByRole("radio", { name: new RegExp(`^${name}( |$)`) });

export const v1Slider = (page) => page.getByRole("slider", { name: "V1" });

/** Waits for each figure to read as given, unit included: `{ V1: "139 kt" }`. */
export async function expectFigures(page, figures) {
	for (const [name, value] of Object.entries(figures)) {
		await expect(figure(page, name).getByText(String(value), { exact: true }), name).toBeVisible();
	}
}
