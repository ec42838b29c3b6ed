import fc from "fast-check";

import { calculateLoadsheet } from "@/engine";
import { fromUnit } from "@/formats/units";
import { expectSums, wordsOf } from "@/testing/loadsheet-print";
import { anyInput, loadingDatabase, sheetWith } from "@/testing/loadsheets";
import { loadsheetRecord } from "@/testing/records";
import { TestServer } from "@/testing/test-server";

import { sheetPage } from "./sheet-page";

const database = loadingDatabase();
const saved = loadsheetRecord(new TestServer().publishSample(), { standard: { dow: 42_300, doi: 41.5 } });

const printed = (change, unit = "kg", standing = undefined) =>
	wordsOf(sheetPage({ ...saved, ...change }, unit, standing));

test("has the airline layout, with an L at the limiting weight", () => {
	const page = printed({
		result: sheetWith({ paxByZone: [45, 55, { child: 50, infant: 2 }], crew: { deck: 3, cabin: 4 } }),
	});
	for (const words of [
		"LOADSHEET FINAL Edition 1 · All weights in kg Sample data: not for flight",
		"Flight DM101 From / to LFPG–EGLL Flight date 6 Jan 2027 Registration G-TRNA Type TN18 Crew 3/4",
		"Hold 1 400 Hold 2 800 Hold 3 1,000 Hold 4 300",
		"Passengers 152 (100 adults, 50 children, 2 infants) Persons on board 159",
		"Zone A 45 adults Zone B 55 adults Zone C 50 children, 2 infants",
		"Total traffic load 12,650 Dry operating weight 42,300 Crew adjustment 85 Zero-fuel weight 55,035 62,000 L",
		"Takeoff fuel 6,800 Takeoff weight 61,835 78,000 Trip fuel 3,000 Landing weight 58,835 66,000 Ramp weight 62,035 78,250 Underload 6,965",
		"Prepared by pilot Loading checked by Commander&#39;s signature Amos",
	]) {
		expect(page).toContain(words);
	}
});

test("says when a sheet is preliminary, blocked, superseded or on a changed DOW", () => {
	const draft = printed({ status: "draft", result: sheetWith({ dow: 47_000 }) });
	expect(draft).toContain("PRELIMINARY");
	expect(draft).toContain("NOT TO BE SIGNED. Zero-fuel weight is 100 kg over its maximum of 62,000 kg.");
	expect(draft).toContain("Changed for this sheet");
	const superseded = { status: "superseded", label: "Superseded", lines: ["Loadsheet edition 2 is in force."] };
	expect(printed({}, "kg", superseded)).toMatch(/LOADSHEET SUPERSEDED.*Loadsheet edition 2 is in force/);
});

test("gives the commander's acceptance, and the flight as it is now", () => {
	const acceptance = { name: "A. Martin", at: "2027-01-06T09:30:00.000Z" };
	const page = printed({}, "kg", { status: "valid", flight: { ...saved.flight, destination: "EGKK" }, acceptance });
	expect(page).toMatch(/LOADSHEET FINAL.*LFPG–EGKK.*Accepted by commander A. Martin, 6 Jan 2027 09:30 UTC/);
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
			const html = sheetPage({ ...saved, result }, unit);
			const { holds, tripFuel } = expectSums(html, expect);
			if (unit !== typedIn) return;
			const whole = (kg) => Math.round(kg / fromUnit(1, unit));
			expect(tripFuel).toBe(whole(input.tripFuelKg));
			input.cargoByHoldKg.forEach((load, at) => load.bags || expect(holds[at]).toBe(whole(result.holds[at].massKg)));
		});
		fc.assert(addsUp, { numRuns: 40 });
	});
});

test("a weight exactly on its limit is not printed above it in lb", () => {
	const page = printed({ result: sheetWith({ dow: 46_900 }) }, "lb");
	expect(page).toContain("Zero-fuel weight 136,687 136,687 L");
	expect(page).toContain("Underload 0");
});
