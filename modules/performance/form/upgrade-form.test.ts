import { readFileSync } from "node:fs";

import { startApp } from "@/store/account";
import { freshInstall } from "@/testing/signed-in";
import { tablet } from "@/testing/tablet/hardware";

import { landingDrafts } from "./landing-form";
import { takeoffDraft } from "./takeoff-form";

const SHEET = { sheetId: "7d0b6a0e-4c0e-4b56-9d0e-3f6d1f0c2a11", edition: 1, standing: "final", trim: 5.2 };

/** As release 0.1 stored them. */
const RELEASED = {
	...{
		airport: "LFPG",
		enteredFor: "LFPG",
		runway: "09R",
		intersection: "K2",
		flap: "5",
		addedPenalties: ["ANTISKID"],
	},
	closures: { "09R": { start: { text: "", unit: "m" }, end: { text: "600", unit: "m" } } },
	...{ condition: "contaminated", contaminant: "slush", depth: "6" },
	...{ wind: "089/08", oat: "M02", qnh: { text: "1015", unit: "hPa" } },
	filledFrom: { observedAt: "2027-01-06T10:00:00.000Z", sample: false, fields: ["wind", "qnh"] },
	weight: { text: "64,200", unit: "kg" },
	acknowledged: [{ kind: "oat", entered: -2, expected: 15 }],
};

const upgraded = ({ schema, upgrade }, form) => schema.parse(upgrade(form));

test("a takeoff keeps every entry, and its switches become options", () => {
	const own = { fullThrust: true, maxAssumed: "40" };
	expect(
		upgraded(takeoffDraft, { ...RELEASED, ...own, weightFrom: null, antiIce: true, packsOn: false }),
	).toMatchObject({
		...RELEASED,
		...own,
		options: { antiIce: "on", packs: "off" },
	});
});

test("a landing goes on following the loadsheet that its weight came from", () => {
	const weightFrom = { ...SHEET, towKg: 68_000, lwKg: 64_200 };
	const form = { ...RELEASED, weightFrom, braking: "2", reversers: false, phase: "dispatch" };
	expect(upgraded(landingDrafts.destination, form)).toMatchObject({
		...{ weight: null, seenSheet: { isDraft: false, kg: 64_200 } },
		...{ braking: "2", phase: "dispatch", options: { reversers: "none" } },
	});
});

test("a form that was open on a released tablet is there after the update", async () => {
	(await freshInstall()).isReachable = false;
	const { keys } = JSON.parse(readFileSync("modules/frame/fixtures/release-0.1.json", "utf8"));
	const form = { ...RELEASED, weightFrom: null, antiIce: true, packsOn: true, fullThrust: false, maxAssumed: "" };
	for (const [key, value] of Object.entries(keys)) {
		if (key.endsWith("/takeoff")) Object.assign(value.data, { form, editedAt: Date.now() });
		tablet.keyValues.set(key, JSON.stringify(value));
	}
	await startApp();
	expect(takeoffDraft.read()).toMatchObject({ ...RELEASED, options: { antiIce: "on" } });
});
