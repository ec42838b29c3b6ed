import { hasSharedData, NO_SHARED_DATA, readSharedJson } from "@/testing/shared-data";

import { button, chooseAircraft, figure, goOffline, openTab, signIn } from "./support/crew";
import { enter, expectFigures, result, showDetails, tile, v1Slider } from "./support/performance";
import { publish } from "./support/server";
import { expect, test } from "./support/test";

// Reference cases, typed into the screens as a pilot would, against databases that the app has never seen.

test.skip(!hasSharedData, NO_SHARED_DATA);

const grouped = (value) => value.toLocaleString("en");
const named = (key) => key[0].toUpperCase() + key.slice(1).replace(/[A-Z]/, (letter) => ` ${letter.toLowerCase()}`);
const identOf = ({ headingDeg }) => String(Math.round(headingDeg / 10) || 36).padStart(2, "0");

function casesOf(file, names) {
	const all = readSharedJson(`cases/${file}`);
	return names.map((name) => all.find((each) => each.name === name));
}

/** Publishes the database, an aircraft of its type and one airport for each case, and goes offline with them. */
async function equip({ page, server }, database, cases) {
	const admin = await server.apiAs("admin");
	const { id: perfDbId, typeCode } = await publish(admin, { kind: "database" }, database);
	const { fleetId } = (await admin("GET", "/admin/aircraft")).find(({ registration }) => registration === "F-DEMA");
	const dow = database.limits.minKg;
	const aircraft = { registration: "F-CASE", typeCode, perfDbId, fleetId, dow, doi: 45, engine: "", notes: "" };
	await admin("POST", "/admin/aircraft", aircraft);
	const airports = cases.map(({ input: { elevationFt, runway } }, index) => ({
		...{ icao: `TS0${index}`, elevationFt, magVarDeg: 0 },
		runways: [{ ...runway, ident: identOf(runway) }],
	}));
	await publish(admin, { kind: "airports", version: "cases" }, { format: 1, airports });
	await signIn(page);
	await chooseAircraft(page, "F-CASE");
	await goOffline(page, server);
}

async function enterCase(page, { kind, input }, index, { tables }) {
	await openTab(page, named(kind));
	await enter(page, {
		Airport: `TS0${index}`,
		Runway: identOf(input.runway),
		"Runway condition": named(input.condition),
		...(input.contaminant && { Contaminant: named(input.contaminant) }),
		...(input.depthMm && { Depth: input.depthMm }),
		"Wind °M": `${String(input.windDir).padStart(3, "0")}/${input.windKt}${input.gustKt ? `G${input.gustKt}` : ""}`,
		...{ OAT: input.oatC, QNH: input.qnhHpa, Weight: input.weightKg },
		Flaps: input.flap === "auto" ? "Auto" : input.flap,
	});
	for (const [id, { label, values }] of Object.entries(tables[kind].options ?? {})) {
		await enter(page, { [label]: values.find((value) => value.id === input.options[id]).label });
	}
	if (input.options) return;
	if (kind === "landing") return enter(page, { Reversers: input.reversers ? "Used" : "Not used" });
	await enter(page, { "Anti-ice": input.antiIce ? "On" : "Off", Packs: input.packsOn ? "On" : "Off" });
	if (await button(page, "More").isVisible()) await button(page, "More").click();
	await page.getByRole("radio", { name: input.fullThrust ? "Full thrust" : "Assumed temp" }).click();
}

async function expectTakeoff(page, { valid, assumedTempC, v1Sel, vr, v2 }) {
	if (!valid) return expect(result(page)).toContainText("Overweight by");
	await expectFigures(page, {
		Assumed: assumedTempC === null ? "FULL THRUST" : `${assumedTempC} °C`,
		...(v1Sel && { V1: `${v1Sel} kt`, VR: `${vr} kt`, V2: `${v2} kt` }),
	});
}

async function expectLanding(page, { vref, vapp, distances }, { brakings }) {
	await expectFigures(page, { VREF: `${vref} kt`, VAPP: `${vapp} kt` });
	for (const { setting, meters, exceedsLda } of distances) {
		const { label } = brakings.find(({ id }) => id === setting);
		const margin = exceedsLda ? "[\\d,]+ m past LDA" : "Margin";
		const shown = meters === null ? "Unavailable" : `${grouped(meters)} m${margin}`;
		await expect(tile(page, label)).toHaveText(new RegExp(`^${label}${shown}`));
	}
}

async function check(fixtures, folder, cases) {
	const { page } = fixtures;
	const database = readSharedJson(`cases/${folder}/database.json`);
	await equip(fixtures, database, cases);
	for (const [index, each] of cases.entries()) {
		await test.step(each.name, async () => {
			const { limitWeightKg, limitCode } = each.expect;
			await enterCase(page, each, index, database);
			await (each.kind === "takeoff" ? expectTakeoff : expectLanding)(page, each.expect, database.tables.landing);
			// A landing's `limitWeightKg` leaves out the runway, and is not the limit on screen.
			if (limitCode && each.kind === "takeoff")
				await expect(figure(page, "Limit weight")).toContainText(`${grouped(limitWeightKg)} kg ${limitCode}`);
		});
	}
}

test("the 737-800's tables give five takeoffs and five landings on screen", ({ page, server }) => {
	const takeoffs = ["takeoff: printed cells", "takeoff 10", "takeoff 15", "takeoff 25", "takeoff 55"];
	const landings = ["landing 4", "landing 8", "landing 12", "landing 28", "landing 36"];
	return check({ page, server }, "b737-800", casesOf("b737-800/cases.json", [...takeoffs, ...landings]));
});

test("the twin's tables give five landings on screen, contaminated ones among them", ({ page, server }) => {
	const names = ["LDA 2,500 m", "overweight return", "gusts", "random 1", "random 97"];
	return check({ page, server }, "twin", casesOf("twin/landing.json", names));
});

test("the 777's manual has no distances: it gets a field length and a margin, and no slider", async ({
	page,
	server,
}) => {
	const database = readSharedJson("cases/b777-300er/database.json");
	const isPlain = ({ kind, input, expect: { requiredM } }) =>
		kind === "takeoff" &&
		requiredM &&
		!input.intersection &&
		!input.rwycc &&
		!input.limits &&
		!input.maxAssumedTempC &&
		!input.fullThrust &&
		input.windDir !== null &&
		input.melPenalties.length === 0;
	const each = readSharedJson("cases/b777-300er/cases.json").find(isPlain);
	await equip({ page, server }, database, [each]);
	await enterCase(page, each, 0, database);
	await expectTakeoff(page, each.expect);
	await expectFigures(page, { Required: `${grouped(each.expect.requiredM)} m` });
	await expect(page.getByTestId("label-required")).toContainText(grouped(each.expect.requiredM));
	await expect(figure(page, "Field margin")).toBeVisible();
	await expect(v1Slider(page)).toHaveCount(0);
	await showDetails(page, "Flaps");
	await expect(tile(page, `Flaps ${each.expect.flap}`)).toBeChecked();
});
