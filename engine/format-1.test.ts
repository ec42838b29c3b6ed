import { CALM_DAY, open, runwayOf, smallFile, smallFormat1File } from "@/testing/small-database";

import { answerCase, calculateTakeoff, differences, loadDatabase } from ".";

const database = open(smallFormat1File());
const HOT_DAY = { ...CALM_DAY, runway: runwayOf(4500), oatC: 30, flap: "15" };
const LOAD = { dow: 46_000, doi: 50, crew: 5, paxByZone: [75, 75], cargoByHoldKg: [900, 900] };

const takeoff = (switches, expected) => ({
	name: "",
	kind: "takeoff",
	input: { ...HOT_DAY, ...switches },
	expect: expected,
});
const loadsheet = (changes, expected) => ({
	name: "",
	kind: "loadsheet",
	input: { ...LOAD, blockFuelKg: 9000, taxiFuelKg: 200, tripFuelKg: 3000, ...changes },
	expect: expected,
});

test("a file is read as format 2, and is handed back as it came", () => {
	const { source, database: loaded } = loadDatabase(smallFormat1File());
	expect(source).toEqual(smallFormat1File());
	expect(loaded).toMatchObject({ sourceFormat: 1, file: { format: 2 } });
});

test("its switches become options, which start as its forms did", () => {
	const limitKg = (options) => calculateTakeoff(database, { ...HOT_DAY, options }).limitWeightKg;
	expect([{}, { antiIce: "on" }, { packs: "off" }].map(limitKg)).toEqual([71_000, 68_000, 72_000]);
	expect(calculateTakeoff(database, HOT_DAY).ratingOption).toBeNull();
});

test.each([
	takeoff({ antiIce: true, packsOn: false }, { limitWeightKg: 69_000 }),
	takeoff({ packsOn: true }, { refused: "INPUT", field: "antiIce", reason: "missing" }),
	takeoff({}, { refused: "INPUT" }),
	takeoff({ antiIce: false, packsOn: true, oatC: -31 }, { refused: "OUTSIDE_DATA", variable: "tempC", max: 60 }),
	{
		name: "",
		kind: "landing",
		input: { ...CALM_DAY, flap: "30", reversers: false },
		expect: { distances: [{}, { meters: 1380 }] },
	},
	loadsheet({ crew: 40 }, { crewChangeKg: 2800, limiting: "ZFW" }),
	loadsheet({ crew: 1.5 }, { refused: "INPUT", field: "crew" }),
])("a $kind case that expects $expect still passes, as a check too", (each) => {
	expect(differences(database, each)).toEqual([]);
	const checked = open({ ...smallFormat1File(), checks: [each] });
	expect(differences(checked, checked.file.checks[0])).toEqual([]);
});

test("an underload that left out the ramp weight is no longer compared, and any other still is", () => {
	const fuel = { dow: 47_000, blockFuelKg: 17_350, taxiFuelKg: 600, tripFuelKg: 14_000, cargoByHoldKg: [0, 0] };
	const rampLimited = loadsheet({ ...fuel, blockFuelKg: 18_500 }, { underloadKg: 1000, limiting: "ZFW" });
	expect(answerCase(database, rampLimited)).toMatchObject({ underloadKg: 700, limiting: "RAMP" });
	expect(differences(database, rampLimited)).toEqual([]);
	expect(differences(database, loadsheet({}, { underloadKg: 1 }))).toEqual(["underloadKg is 200, expected 1"]);
});

test("a switch that no table reads is no fault in format 1, and format 2's fields are", () => {
	const plain = { ...smallFile(), format: 1, loading: smallFormat1File().loading };
	expect(loadDatabase(plain).problems).toBeUndefined();
	plain.tables.takeoff.outputs = {};
	expect(loadDatabase(plain).problems).toEqual([expect.stringContaining("outputs")]);
});

test("a newer file is told from a damaged one", () => {
	expect(loadDatabase({ format: 3 })).toEqual({
		ok: false,
		newer: true,
		problems: [expect.stringContaining("updating")],
	});
	for (const damaged of [{ format: 2 }, { format: "3" }, { format: 0 }, null])
		expect(loadDatabase(damaged)).toMatchObject({ ok: false, newer: false });
});
