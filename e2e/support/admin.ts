import { expect } from "@playwright/test";

import { button, shown } from "./crew";

export const section = (page, name) => page.getByRole("radio", { name, exact: true }).click();
export const dialog = (page) => page.getByRole("dialog");

export async function openAdmin(page) {
	await page.getByRole("button", { name: /^Admin/ }).click();
	await expect(button(page, "Publish a file")).toBeVisible();
}

/** Picks a file in the open form, and asks what publishing it would do. */
export async function upload(page, name, content) {
	const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Choose file").click()]);
	await chooser.setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(content) });
	await expect(shown(page, name)).toBeVisible();
	const answered = page.waitForResponse(/\/admin\/publish\/preview/, { timeout: 60_000 });
	await Promise.all([answered, button(page, "Continue").click()]);
}

export async function confirm(page) {
	await button(page, "Publish").click();
	await button(page, "Done").click();
}

export const confirmSuspects = (page) => page.getByRole("switch", { name: /I have checked each suspect cell/ }).click();

export async function save(page) {
	await button(page, "Save").click();
	await expect(dialog(page)).toHaveCount(0);
}
