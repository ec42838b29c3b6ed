import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

import { mistypedDatabase } from "@/testing/mistyped-database";
import { workbookOf } from "@/testing/workbooks";

import { confirm, confirmSuspects, dialog, openAdmin, save, section, upload } from "./support/admin";
import {
	button,
	chooseAircraft,
	expectAccessible,
	fillIn,
	goOffline,
	picker,
	shown,
	signIn,
	signOut,
	submitSignIn,
} from "./support/crew";
import { expectFigures, fillTakeoff } from "./support/performance";
import { CLI, PASSWORD, TestServer } from "./support/server";
import { expect, test } from "./support/test";

const HEADER = "ICAO;Elevation (ft);Variation;Runway;Heading;Slope (%);TORA (m);TODA (m);ASDA (m);LDA (m)";
const runwaySheet = (todaM) => `Our runways\r\n\r\n${HEADER}\r\nZZZZ;420;2W;09;92;0,4;3200;${todaM};3200;2900\r\n`;

const newOperator = test.extend({
	// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
	server: async ({}, provide) => {
		const server = new TestServer("serve");
		const env = { ...process.env, DATA_DIR: server.dataDir, DATABASE_URL: undefined };
		execFileSync(process.execPath, [CLI, "create-operator", "ACME"], { env, input: PASSWORD });
		await server.start();
		await provide(server);
		await server.remove();
	},
});

newOperator("an admin goes from create-operator to a pilot's first takeoff, on the screens alone", async ({ page }) => {
	await signIn(page, "admin", "ACME");
	await openAdmin(page);

	await button(page, "Publish a file").click();
	const [sample] = await Promise.all([
		page.waitForEvent("download"),
		button(page, "Sample workbook to start from").click(),
	]);
	await upload(page, "tern.xlsx", readFileSync(await sample.path()));
	await expect(dialog(page)).toContainText(/It replaces nothing.*It reaches no aircraft/);
	await confirm(page);

	await button(page, "Publish a file").click();
	await picker(page, "Kind").selectOption({ label: "Airports" });
	await fillIn(page, { Version: "2701" });
	await upload(page, "wrong.csv", runwaySheet(3000));
	await expect(dialog(page).getByRole("alert")).toContainText(/Row 4.*TODA/i);
	await expectAccessible(page);
	await upload(page, "runways.csv", runwaySheet(3400));
	await confirm(page);

	await page.getByRole("button", { name: /^Airports/ }).click();
	await fillIn(page, { Version: "2702" });
	const rows = runwaySheet(3500)
		.split("\r\n")
		.map((row) => row.split(";"));
	await upload(page, "runways.xlsx", await workbookOf({ Runways: rows }));
	await expect(dialog(page)).toContainText(/It replaces Airports, version 2701.*ZZZZ 09 is longer.*3400 → 3500/);
	await confirm(page);

	await button(page, "Publish a file").click();
	await picker(page, "Kind").selectOption({ label: "MEL / CDL" });
	await fillIn(page, { "Aircraft type": "tn18", Version: "1" });
	await upload(page, "mel.csv", "Number,Title,Category,Penalty\n21-51-01,Pack,C,PACK_INOP\n");
	await expect(dialog(page).getByRole("alert")).toContainText(["It reaches no aircraft", "PACK_INOP"]);
	await confirm(page);

	await section(page, "Fleets");
	await button(page, "Add fleet").click();
	await fillIn(page, { Name: "Short haul" });
	await save(page);

	await section(page, "Aircraft");
	await button(page, "Add aircraft").click();
	await picker(page, "Fleet").selectOption({ label: "Short haul" });
	await picker(page, "Performance database").selectOption({ index: 1 });
	await fillIn(page, { Registration: "g-acme", DOW: "42.300", DOI: "41,5" });
	await button(page, "Save").click();
	await expect(dialog(page).getByRole("alert")).toContainText("Unclear separator");
	await fillIn(page, { DOW: "4230" });
	await button(page, "Save").click();
	await expect(dialog(page).getByRole("alert")).toContainText("DOW 4,230 kg is far below");
	await fillIn(page, { DOW: "42 300" });
	await save(page);
	await expect(shown(page, "Short haul · DOW 42,300 kg · DOI 41.5")).toBeVisible();

	await section(page, "Users");
	await button(page, "Add user").click();
	await fillIn(page, { Username: "captain" });
	await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
	await page.getByRole("switch", { name: "Short haul" }).click();
	await save(page);
	await expectAccessible(page);

	await signOut(page);
	await submitSignIn(page, "captain", "ACME");
	await chooseAircraft(page, "G-ACME");
	await fillTakeoff(page, { Airport: "ZZZZ", Runway: "09", Weight: "64200" });
	await expectFigures(page, { VR: "142 kt" });
});

test("a mistyped cell is shown before a database for flight is published", async ({ page }) => {
	await signIn(page, "admin");
	await openAdmin(page);
	await button(page, "Publish a file").click();
	await upload(page, "tern.json", JSON.stringify(mistypedDatabase("2799")));
	await expect(dialog(page)).toContainText(/It replaces .*It reaches the crews of F-DEMA.*85,?604/);
	await expect(button(page, "Publish")).toBeDisabled();
	await expectAccessible(page);

	await confirmSuspects(page);
	await confirm(page);
	await expect(shown(page, /suspect cells? confirmed by admin/)).toBeVisible();
});

test("an admin edits, disables, revises and withdraws, and is told what cannot be done", async ({ page, server }) => {
	const api = await server.apiAs("admin");
	const editUser = async (username, choice) => {
		await page.getByRole("button", { name: new RegExp(`^${username} `) }).click();
		await dialog(page).getByRole("radio", { name: choice }).click();
	};
	await signIn(page, "admin");
	await openAdmin(page);

	await page.getByRole("button", { name: /^Winter operations/ }).click();
	await fillIn(page, { Version: "2" });
	await upload(page, "winter.md", "# Winter operations\n\nRevised.");
	await confirm(page);
	await expect(page.getByRole("button", { name: /^Winter operations/ })).toContainText("Version 2");
	await button(page, "Withdraw Winter operations").click();
	await button(page, "Withdraw").click();
	await expect(page.getByRole("button", { name: /Winter operations/ })).toHaveCount(0);

	await section(page, "Aircraft");
	await page.getByRole("button", { name: /^F-DEMB/ }).click();
	await fillIn(page, { DOI: "-3" });
	await save(page);
	await button(page, "Delete G-DEMC").click();
	await button(page, "Delete").click();
	await expect(page.getByRole("button", { name: /G-DEMC/ })).toHaveCount(0);
	expect(await api("GET", "/admin/aircraft")).toMatchObject([{ registration: "F-DEMA" }, { doi: -3 }]);

	await section(page, "Users");
	await editUser("admin", "Pilot");
	await button(page, "Save").click();
	await expect(dialog(page).getByRole("alert")).toContainText(/last .*admin/i);
	await button(page, "Cancel").click();

	await editUser("pilot", "Disabled");
	await save(page);
	await expect(server.apiAs("pilot")).rejects.toThrow("ACCOUNT_DISABLED");
	await editUser("pilot", "Enabled");
	await page.getByLabel("New password").fill("another-password");
	await save(page);
	await expect(server.apiAs("pilot")).rejects.toThrow("INVALID_CREDENTIALS");

	await goOffline(page, server);
	await expect(shown(page, "Requires connection")).toBeVisible();
});
