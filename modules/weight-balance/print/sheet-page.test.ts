import fc from "fast-check";

import { calculateLoadsheet } from "@/engine";
import { fromUnit } from "@/formats/units";
import { anyInput, loadingDatabase, sheetWith } from "@/testing/loadsheets";
import { loadsheetRecord } from "@/testing/records";
import { TestServer } from "@/testing/test-server";

import { sheetPage } from "./sheet-page";

const database = loadingDatabase();
const saved = loadsheetRecord(new TestServer().publishSample(), { standard: { dow: 42_300, doi: 41.5 } });

const printed = (change, unit = "kg", superseded = false) =>
	sheetPage({ ...saved, ...change }, unit, superseded)
		.replace(/<style>.*<\/style>/s, "")
		.replace(/<[^>]+>/g, " ")
		.replace(/\s+/g, " ");

/** The figures that follow a label. */
const figuresAfter = (page, label) =>
	new RegExp(`${label}((?: −?[\\d,]+)+)`)
		.exec(page)?.[1]
		.trim()
		.split(" ")
		.map((figure) => Number(figure.replace("−", "-").replaceAll(",", ""))) ?? [0];

test("has the airline layout, with an L at the limiting weight", () => {
	const page = printed({ result: sheetWith({ paxByZone: [45, 55, { child: 50, infant: 2 }], crew: 7 }) });
	for (const words of [
		"LOADSHEET FINAL Edition 1 · All weights in kg Sample data: not for flight",
		"Flight DM101 From / to LFPG–EGLL Flight date 6 Jan 2027 Registration G-TRNA Type TN18 Crew 7",
		"Hold 1 400 Hold 2 800 Hold 3 1,000 Hold 4 300",
		"Passengers 152 (100 adults, 50 children, 2 infants) Persons on board 159",
		"Zone A 45 adults Zone B 55 adults Zone C 50 children, 2 infants",
		"Total traffic load 12,650 Dry operating weight 42,300 Crew adjustment 85 Zero-fuel weight 55,035 62,000 L",
		"Takeoff fuel 6,800 Takeoff weight 61,835 78,000 Trip fuel 3,000 Landing weight 58,835 66,000 Underload 6,965",
		"Prepared by pilot Loading checked by Accepted by commander Amos",
	]) {
		expect(page).toContain(words);
	}
});

test("says when a sheet is preliminary, blocked, superseded or on a changed DOW", () => {
	const draft = printed({ status: "draft", result: sheetWith({ dow: 47_000 }) });
	expect(draft).toContain("PRELIMINARY");
	expect(draft).toContain("NOT TO BE SIGNED. Zero-fuel weight is 100 kg over its maximum of 62,000 kg.");
	expect(draft).toContain("Changed for this sheet");
	expect(printed({}, "kg", true)).toContain("LOADSHEET SUPERSEDED");
});

test("keeps a name as text", () => {
	const page = sheetPage({ ...saved, commander: "<img src=x>", flightNo: "</title>&" }, "kg");
	expect(page).not.toContain("<img");
	expect(page.match(/<\/title>/g)).toHaveLength(1);
});

describe.each(["kg", "lb"])("typed in %s", (typedIn) => {
	test.each(["kg", "lb"])("every sum adds up in %s", (unit) => {
		const addsUp = fc.property(anyInput(database.file.loading, fromUnit(1, typedIn)), (input) => {
			const result = calculateLoadsheet(database, input);
			const page = printed({ result }, unit).replace(/OUTSIDE LIMITS.*? Flight DM101/, "");
			const of = (label) => figuresAfter(page, label)[0];
			const holds = [1, 2, 3, 4].map((hold) => of(`Hold ${hold}`));
			const [zfw, tow, lw] = ["Zero-fuel", "Takeoff", "Landing"].map((phase) => figuresAfter(page, `${phase} weight`));

			expect(holds.reduce((sum, mass) => sum + mass)).toBe(of("Cargo"));
			expect(of("Cargo") + of("Cargo \\S+ Passengers")).toBe(of("Total traffic load"));
			expect(of("Total traffic load") + of("Dry operating weight") + of("Crew adjustment")).toBe(zfw[0]);
			expect([zfw[0] + of("Takeoff fuel"), tow[0] - of("Trip fuel")]).toEqual([tow[0], lw[0]]);
			expect([zfw[0] + of("Block fuel"), tow[0] + of("Taxi fuel")]).toEqual(Array(2).fill(of("Ramp weight")));
			expect(of("Underload")).toBe(Math.min(...[zfw, tow, lw].map(([weight, maximum]) => maximum - weight)));
			if (unit !== typedIn) return;
			const typed = [...input.cargoByHoldKg, input.tripFuelKg].map((kg) => Math.round(kg / fromUnit(1, unit)));
			expect([...holds, of("Trip fuel")]).toEqual(typed);
		});
		fc.assert(addsUp, { numRuns: 40 });
	});
});

test("a weight exactly on its limit is not printed above it in lb", () => {
	const page = printed({ result: sheetWith({ dow: 46_900 }) }, "lb");
	expect(page).toContain("Zero-fuel weight 136,687 136,687 L");
	expect(page).toContain("Underload 0");
});
