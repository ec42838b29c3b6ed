import { loadingDatabase, LOADING_FILE, sheetWith } from "@/testing/loadsheets";

import { describeReasons, fieldsAtFault } from "./reasons";

const said = (sheet, unit = "kg") => describeReasons(sheet, unit);

test("gives every reason at once, with its amount, and the fields at fault", () => {
	const sheet = sheetWith({ paxByZone: [55, 66, 60], cargoByHoldKg: [1200, 2400, 3000, 0], blockFuelKg: 20_500 });
	expect(said(sheet)).toEqual([
		"Zero-fuel weight is 2,104 kg over its maximum of 62,000 kg.",
		"Ramp weight is 6,354 kg over its maximum of 78,250 kg.",
		"Takeoff weight is 6,404 kg over its maximum of 78,000 kg.",
		"Landing weight is 15,404 kg over its maximum of 66,000 kg.",
		"Zone A has 1 passenger more than its 54 seats.",
		"Hold 1 is 100 kg over its maximum of 1,100 kg.",
		"Holds 1 + 2 are 400 kg over their joint maximum of 3,200 kg.",
		"Block fuel is 100 kg over its maximum of 20,400 kg.",
	]);
	expect(new Set(fieldsAtFault(sheet))).toEqual(new Set(["zone/A", "hold/1", "hold/2", "blockFuelKg"]));
});

test("words a fuel plan that leaves nothing", () => {
	expect(said(sheetWith({ tripFuelKg: 6800 }))).toEqual(["Taxi and trip fuel leave none to land with."]);
	expect(said(sheetWith({ tripFuelKg: 6900 }), "lb")).toEqual([
		"Taxi and trip fuel are 221 lb more than the block fuel.",
	]);
});

test("words a CG on either side, the burn, a weight under the envelope and a trim with no data", () => {
	expect(said(sheetWith({ doi: 62 }))).toEqual([
		expect.stringMatching(/^Zero-fuel CG is 0\.\d %MAC aft of its limit of 31\.7\.$/),
	]);
	expect(said(sheetWith({ doi: 0 }))).toContainEqual(
		expect.stringMatching(/^In-flight CG is .* forward .* tanks run dry\.$/),
	);
	expect(said(sheetWith({ dow: 24_000 }))).toContain(
		"Zero-fuel weight is 900 kg below the envelope, which ends at 40,000 kg.",
	);
	const trim = [{ axes: [{ of: "macPct", points: [10, 20] }], values: [6, 4] }];
	const narrow = loadingDatabase({ loading: { ...LOADING_FILE.loading, trim } });
	expect(said(sheetWith({}, narrow))).toEqual([
		expect.stringMatching(/^The trim table has no value for .* 2\d\.\d %MAC\.$/),
	]);
});

test("a TOW over its maximum does not blame the trim table", () => {
	const sheet = sheetWith({ blockFuelKg: 20_400, tripFuelKg: 17_000, dow: 43_000 });
	expect(sheet.blocks).toContain("TRIM");
	expect(said(sheet).join()).not.toContain("trim");
});

test("words the crew's seats, and infants with no lap, which the engine does not count as a block", () => {
	expect(said(sheetWith({ crew: { deck: 1, cabin: 7 } }))).toEqual([
		"Flight deck: 1 crew, where the least is 2.",
		"Cabin crew: 7 crew for 6 seats.",
	]);
	const sheet = sheetWith({ paxByZone: [{ male: 20, female: 20, child: 5, infant: 41 }, 55, 50] });
	expect(sheet.blocks).toEqual([]);
	expect(said(sheet)).toEqual(["Zone A has 41 infants and only 40 adults to hold them."]);
	expect(fieldsAtFault(sheet)).toEqual(["zone/A/infant"]);
});
