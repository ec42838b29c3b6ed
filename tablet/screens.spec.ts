import { readFileSync } from "node:fs";

import { CARGO_AFT, ORDINARY_LOAD } from "@/e2e/support/loadsheet";

import { chooseAircraft, goOffline, signIn } from "./support/steps";
import { expect, test } from "./support/test";

async function visitDialog(pilot, control, name) {
	await pilot.tap(control);
	await pilot.inspect(name);
	await pilot.tap("Cancel");
}

test("every other screen of a crew opens, with the server stopped", async ({ pilot, server }) => {
	async function visit(control, name) {
		await pilot.tap(control);
		await pilot.inspect(name);
	}

	await pilot.inspect("sign-in");
	await signIn(pilot);
	await pilot.inspect("home-empty");
	await chooseAircraft(pilot, "F-DEMA");
	await goOffline(pilot, server);
	await visit(/^Aircraft: /, "aircraft");
	await pilot.tap("Back");

	await visit(pilot.find("tab", "MEL"), "mel");
	await visit(/^21-/, "mel-item");
	await visitDialog(pilot, /^Defer/, "mel defer dialog");
	await pilot.tap("Back");

	await visit(pilot.find("tab", "Documents"), "documents");
	await visit(/^Loading/, "document");
	await pilot.tap("Back");
	await pilot.tap(/performance guide/);
	const viewer = pilot.window.contents.find(({ node }) => node.type === "RNPDFPdfView");
	expect(readFileSync(viewer.props.path, "latin1")).toMatch(/^%PDF-/);
	await pilot.send(viewer, "topChange", { message: "loadComplete|1200|595|842" });
	await pilot.send(viewer, "topChange", { message: "pageChanged|1048|1200" });
	await pilot.inspect("document-pdf");
	await pilot.tap("Back");

	await visit(pilot.find("tab", "Checklists"), "checklists");
	await pilot.tap(/^Before start/);
	await visit(pilot.find("checkbox", /./), "checklist");
	await pilot.tap("Back");

	await visit("Settings", "settings");
	await visit("Renew session", "renew session");
});

test("a dispatcher's sheet opens in each of its states", async ({ pilot }) => {
	await signIn(pilot, "dispatcher");
	await chooseAircraft(pilot, "F-DEMA");
	await pilot.tap("Enter flight");
	await pilot.enter({ "Flight number": "FC214", Departure: "LFPG", Destination: "EGLL" });
	await pilot.tap("Set flight");
	await pilot.openTab("Weight");
	await pilot.enter({ ...ORDINARY_LOAD, ...CARGO_AFT });
	await pilot.tap(/^Crew and options/);
	await pilot.tap("By category");
	await pilot.inspect("weight out of limits");

	await pilot.tap("Adults");
	await pilot.enter(ORDINARY_LOAD);
	await pilot.tap("Finalise");
	await pilot.enter({ Commander: "Test commander" });
	await pilot.tap("Confirm and finalise");
	await visitDialog(pilot, "Last-minute change", "weight change dialog");
	await visitDialog(pilot, "Share to crew", "weight share dialog");
});

test("every part of the admin's screen opens", async ({ pilot }) => {
	await signIn(pilot, "admin");
	await pilot.tap(/^Admin/);
	for (const { name } of pilot.findAll("radio")) {
		await pilot.tap(name);
		await pilot.inspect(`admin ${name}`);
		const [form] = pilot.findAll("button", /^(Add|Publish) /);
		if (form) await visitDialog(pilot, form, `admin ${name} dialog`);
	}
});
