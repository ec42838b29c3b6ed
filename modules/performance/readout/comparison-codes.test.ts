import { landingAt, sampleAirport, takeoffAt } from "@/testing/diagram";

import { comparisonCodes } from "./comparison-codes";

const paris = sampleAirport("LFPG");
const CHECKSUM = "a".repeat(64);

const takeoff = (changes = {}, checksum = CHECKSUM) => comparisonCodes(takeoffAt(paris, "09R", changes), checksum);
const landing = (changes = {}) => comparisonCodes(landingAt(paris, "09R", changes), CHECKSUM);
const differing = (one, other) => Object.keys(one).filter((part) => one[part] !== other[part]);

test.each([
	["runway", { intersection: "K2" }],
	["runway", { condition: "wet" }],
	["runway", { shortening: { startM: 0, endM: 100 } }],
	["runway", { addedObstacles: [{ distanceM: 3000, heightFt: 60 }] }],
	["runway", { elevationFt: paris.elevationFt + 1 }],
	["weather", { windKt: 12 }],
	["weather", { oatC: -15 }],
	["weather", { qnhHpa: 1031 }],
	["aircraft", { weightKg: 70_001 }],
	["aircraft", { flap: "15" }],
	["aircraft", { options: { thrust: "TO-1" } }],
	["aircraft", { melPenalties: ["BRAKE"] }],
	["aircraft", { limits: { maxTakeoffKg: 75_000 } }],
	["aircraft", { fullThrust: true }],
	["aircraft", { v1Sel: 140 }],
])("only the %s code of a takeoff changes with %j", (part, change) => {
	expect(differing(takeoff(), takeoff(change))).toEqual([part]);
});

test("the database and a landing's own choices count as the aircraft's", () => {
	expect(differing(takeoff(), takeoff({}, "b".repeat(64)))).toEqual(["aircraft"]);
	for (const change of [{ braking: "2" }, { phase: "dispatch" }, { vappAddKt: 10 }]) {
		expect(differing(landing(), landing(change))).toEqual(["aircraft"]);
	}
});

test("a default counts the same whether it was chosen or left", () => {
	const { v1Default } = takeoffAt(paris, "09R");
	const chosen = { v1Sel: v1Default, options: { thrust: "TO" }, fullThrust: false, intersection: null };
	expect(takeoff({ ...chosen, addedObstacles: [] })).toEqual(takeoff());
	expect(landing({ braking: "MANUAL", phase: "inFlight" })).toEqual(landing());
});

test("no two weights share a code, each of four letters that are not misread", () => {
	const result = takeoffAt(paris, "09R");
	const codes = Array.from({ length: 400 }, (_, step) => {
		const input = { ...result.input, weightKg: 40_000 + 100 * step };
		return comparisonCodes({ ...result, input }, CHECKSUM).aircraft;
	});
	expect(new Set(codes).size).toBe(codes.length);
	expect(codes.join(" ")).toMatch(/^([^ILOU ]{4}( |$))+$/);
});
