import fc from "fast-check";

import { CALM_DAY, smallFile, table } from "@/testing/small-database";

import { loadDatabase } from "..";

function problemsAfter(edit) {
	const file = smallFile();
	edit({ ...file.tables, file });
	return loadDatabase(file).problems?.join("\n");
}

const over = (of, rest = {}) => [table({ [of]: [0, 1] }, () => 100, rest)];
const opened = (of, open) => [{ axes: [{ of, points: [0, 1], open }], values: [9, 9] }];
const check = (expected) => ({
	name: "VREF",
	kind: "landing",
	input: { ...CALM_DAY, flap: "30" },
	expect: expected,
});

test.each([
	["tables.takeoff.vrKt[0]: has no place for", ({ takeoff }) => (takeoff.vrKt[0].wen = {})],
	["tables.takeoff.vrKt[0]: reads flaps, which", ({ takeoff }) => (takeoff.vrKt[0].when.flaps = ["5"])],
	["vrKt[0].when.surface[0]: ", ({ takeoff }) => (takeoff.vrKt[0].when.surface = ["damp"])],
	["tables.takeoff.vrKt: must be a number or a list of terms", ({ takeoff }) => (takeoff.vrKt = "140")],
	['vrKt[0].when.flap: unknown flap "30"', ({ takeoff }) => (takeoff.vrKt[0].when.flap = ["30"])],
	['unknown braking "HI"', ({ landing }) => (landing.distanceM[0].when.braking = ["HI"])],
	['unknown penalty "BRAKES"', ({ takeoff }) => (takeoff.asdM.at(-1).when.penalty = ["BRAKES"])],
	['v1MinKt[0].axes[0].of: unknown variable "oat"', ({ takeoff }) => (takeoff.v1MinKt = over("oat"))],
	["vrefKt[0]: reads tempC, which", ({ landing }) => (landing.vrefKt = over("tempC"))],
	["vrKt[0]: reads braking", ({ takeoff }) => (takeoff.vrKt[0].when.braking = ["LO"])],
	["reads obstacleHeightFt through a derived formula", ({ landing }) => (landing.vrefKt = over("gradient"))],
	["maxTailwindKt[0]: reads flap", ({ takeoff }) => (takeoff.maxTailwindKt = [{ when: { flap: ["5"] }, values: 10 }])],
	["TYRE[0]: reads weightKg", ({ takeoff }) => (takeoff.weightLimits.TYRE = over("weightKg"))],
	["TYRE[0]: reads v1Ratio", ({ takeoff }) => (takeoff.weightLimits.TYRE = over("v1Ratio"))],
	["v1MinKt[0]: reads tempC", ({ takeoff }) => (takeoff.v1MinKt = over("tempC"))],
	["todM[0].values[1][2]: must be a list of 3", ({ takeoff }) => takeoff.todM[0].values[1][2].pop()],
	["vrKt[1].values[2]: must be a number", ({ takeoff }) => (takeoff.vrKt[1].values[2] = "148")],
	["points: must rise strictly", ({ takeoff }) => (takeoff.vrKt[0].axes[0].points[1] = 40_000)],
	["vrKt[1]: overlaps the base at [0]", ({ takeoff }) => (takeoff.vrKt[1].when = { surface: ["wet"] })],
	["factor: has no base", ({ landing }) => (landing.factor = [{ op: "times", values: 1.15 }])],
	["derived.a: is part of a cycle", ({ derived }) => Object.assign(derived, { a: over("b"), b: over("a") })],
	["derived.oatC: has the name of a variable", ({ derived }) => (derived.oatC = 15)],
	["todM[2].values: a multiplier must be above 0", ({ takeoff }) => (takeoff.todM[2].values = 0)],
	["penalties.IDLE: no term reads it", ({ file }) => (file.penalties.IDLE = { label: "Nothing" })],
	["asdM[1]: does not read tempC", ({ takeoff }) => (takeoff.asdM[1].axes[1].of = "oatC")],
	["CLIMB[0]: does not read tempC", ({ takeoff }) => (takeoff.weightLimits.CLIMB = 70_000)],
	["OBSTACLE[0]: does not read windKt", ({ takeoff }) => (takeoff.weightLimits.OBSTACLE[0].axes[2].of = "slopePct")],
	["todM[0]: covers slush with no depthMm", ({ takeoff }) => takeoff.todM.pop()],
	["distanceM[1]: covers wetSnow with no depthMm", ({ landing }) => landing.distanceM[1].when.surface.push("wetSnow")],
	[
		"distanceM[1]: covers slush with no depthMm",
		({ landing }) => {
			const [one, other] = landing.brakings.map(({ id }) => ({ when: { braking: [id] } }));
			landing.distanceM = [...over("depthMm", one), ...over("weightKg", other)];
		},
	],
	...["weightKg", "oatC", "isaDevC", "pressureAltFt", "depthMm"].map((of) => [
		`${of} cannot be open above`,
		({ landing }) => (landing.vrefKt = opened(of, "both")),
	]),
	["windKt cannot be open below", ({ landing }) => (landing.vrefKt = opened("windKt", "below"))],
	["obstacleHeightFt cannot be open above", ({ derived }) => (derived.gradient[0].axes[1].open = "above")],
	[
		"todM[0].values[2][0][0][0]: the distance falls with weightKg",
		({ takeoff }) => (takeoff.todM[0].values[2][0][0][0] = 900),
	],
	["the distance falls with tempC", ({ takeoff }) => takeoff.asdM[0].values[0].reverse()],
	["the distance rises with v1Ratio", ({ takeoff }) => takeoff.torM[0].values[0][0][0].reverse()],
	["the distance falls with v1Ratio", ({ takeoff }) => takeoff.asdM[0].values[0][0][0].reverse()],
	["tables.takeoff: needs both todM and asdM", ({ takeoff }) => delete takeoff.asdM],
	["v1Kt: is only for a database with no distances", ({ takeoff }) => (takeoff.v1Kt = 130)],
	['flaps: lists "5" twice', ({ takeoff }) => takeoff.flaps.push("5")],
	["exactly one must be manual", ({ landing }) => (landing.brakings[0].manual = true)],
	[
		"envelope.landing: the forward limit is aft of the aft limit at 66000",
		({ file }) => (file.envelope.landing.forward[1][1] = 71),
	],
	["envelope.takeoff.aft: the weights must rise", ({ file }) => file.envelope.takeoff.aft.reverse()],
	["loading and envelope go together", ({ file }) => delete file.envelope],
	['holdGroups[0].holds: unknown hold "3"', ({ file }) => file.loading.holdGroups[0].holds.push("3")],
	["fuelIndex: must start at", ({ file }) => file.loading.fuelIndex.shift()],
	["checks: a database for flight needs at least one", ({ file }) => (file.forFlight = true)],
	['checks[0] "VREF": vref is 130, expected 131', ({ file }) => (file.checks = [check({ vref: 131 })])],
	["vreff is absent", ({ file }) => (file.checks = [check({ vreff: 130 })])],
	["expects nothing", ({ file }) => (file.checks = [check({})])],
])("rejects: %s", (problem, edit) => expect(problemsAfter(edit)).toContain(problem));

test("a check passes within its tolerance", () => {
	const checks = [{ ...check({ vref: 131, distances: [{ meters: 2301 }, {}] }), tolerance: { vref: 1, meters: 1 } }];
	expect(problemsAfter(({ file }) => Object.assign(file, { forFlight: true, checks }))).toBeUndefined();
});

test("any value in any place gives a database or a list of problems, and never a crash", () => {
	const survives = (turns, value) => {
		const root = { file: smallFile() };
		root.file.checks = [check({ vref: 130 })];
		let [parent, key] = [root, "file"];
		for (const turn of turns) {
			const keys = typeof parent[key] === "object" ? Object.keys(parent[key]) : [];
			if (keys.length > 0) [parent, key] = [parent[key], keys[turn % keys.length]];
		}
		const copy = JSON.parse(
			JSON.stringify(root, function (name, own) {
				return this === parent && name === key ? value : own;
			}),
		);
		const loaded = loadDatabase(copy.file);
		return loaded.ok || (loaded.problems.length > 0 && loaded.problems.every((line) => line.includes(": ")));
	};
	fc.assert(fc.property(fc.array(fc.nat(50), { maxLength: 9 }), fc.jsonValue({ maxDepth: 2 }), survives), {
		numRuns: 300,
	});
});
