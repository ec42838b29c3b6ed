import { buildSampleChecklists } from "@/sample/library/checklists";
import { LONG_CHECKLIST } from "@/testing/long-checklist";

import {
	button,
	chooseAircraft,
	expectAccessible,
	goOffline,
	openTab,
	setFlight,
	shown,
	signIn,
	sync,
} from "./support/crew";
import { publish } from "./support/server";
import { expect, test } from "./support/test";

const STAMP = /Completed \d+ \w{3} \d{4} \d\d:\d\d UTC/;

const row = (page, title) => page.getByRole("button", { name: title });
const item = (page, index) => page.getByRole("checkbox").nth(index);

async function tick(page, from, to) {
	for (let index = from; index < to; index++) await item(page, index).click();
}

async function openChecklist(page, title) {
	await openTab(page, "Checklists");
	await row(page, title).click();
}

test.beforeEach(({ page }) => signIn(page));

test("a checklist is ticked in order offline, survives a restart, is stamped and is reset", async ({
	page,
	server,
}) => {
	await openTab(page, "Checklists");
	await expect(shown(page, "No aircraft chosen")).toBeVisible();
	await chooseAircraft(page, "F-DEMA");
	await goOffline(page, server);

	await page.getByRole("radio", { name: "Non-normal" }).click();
	await expect(row(page, "Before start")).toBeHidden();
	await expectAccessible(page);
	await row(page, "Engine fire").click();
	await expect(item(page, 1)).toBeDisabled();
	await tick(page, 0, 3);
	await expect(item(page, 0)).toBeDisabled();
	await item(page, 2).click();
	await expect(shown(page, "2 of 6 ticked")).toBeVisible();
	await expectAccessible(page);

	await page.reload();
	await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(2);
	await tick(page, 2, 6);
	await expect(shown(page, STAMP)).toBeVisible();
	await button(page, "Reset").click();
	await expect(shown(page, "0 of 6 ticked")).toBeVisible();
	await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(0);
});

test("a run stays with its aircraft and its flight", async ({ page }) => {
	await chooseAircraft(page, "F-DEMA");
	await setFlight(page, "DM101", "LFPG", "EGLL");
	await openChecklist(page, "After start");
	await tick(page, 0, 4);
	await button(page, "Back").click();
	await expect(row(page, "After start")).toContainText(STAMP);

	await chooseAircraft(page, "F-DEMB");
	await expect(row(page, "After start")).toContainText("4 items");
	await chooseAircraft(page, "F-DEMA");
	await expect(row(page, "After start")).toContainText(STAMP);

	await setFlight(page, "DM102", "EGLL", "LFPG");
	await openChecklist(page, "After start");
	await expect(shown(page, "0 of 4 ticked")).toBeVisible();
});

test("a revision clears the ticks of the checklist that it changes", async ({ page, server }) => {
	await chooseAircraft(page, "F-DEMA");
	await openChecklist(page, "After start");
	await tick(page, 0, 2);
	await button(page, "Back").click();
	await row(page, "Before start").click();
	await tick(page, 0, 3);

	const file = buildSampleChecklists();
	file.checklists[0].items[1].response = "Signed";
	file.checklists.push({ kind: "normal", title: "Smoke / fumes 100% (A&B) #2?", items: file.checklists[0].items });
	await publish(await server.apiAs("admin"), { kind: "checklists", typeCode: file.typeCode, version: "2" }, file);
	await sync(page);
	await expect(shown(page, "This checklist has been revised")).toBeVisible();
	await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(0);
	await button(page, "Back").click();
	await expect(row(page, "After start")).toContainText("2 of 4 ticked");

	await row(page, "Smoke").click();
	await page.reload();
	await expect(page.getByRole("heading", { name: "Smoke / fumes 100% (A&B) #2?" })).toBeVisible();
});

test("a long checklist keeps its next item in view through ticks, a reopening, a reset and its undoing", async ({
	page,
	server,
}) => {
	await publish(await server.apiAs("admin"), { kind: "checklists", typeCode: "TN18", version: "2" }, LONG_CHECKLIST);
	await sync(page);
	await chooseAircraft(page, "F-DEMA");
	await openChecklist(page, "Cockpit preparation");
	await item(page, 0).dblclick();
	await expect(shown(page, "1 of 45 ticked")).toBeVisible();
	await tick(page, 1, 30);
	await expect(item(page, 30)).toBeInViewport({ ratio: 1 });

	await button(page, "Back").click();
	await row(page, "Cockpit preparation").click();
	await expect(item(page, 30)).toBeInViewport({ ratio: 1 });
	await button(page, "Reset").click();
	await expect(item(page, 0)).toBeInViewport({ ratio: 1 });
	await button(page, "Undo").click();
	await expect(item(page, 30)).toBeInViewport({ ratio: 1 });
});
