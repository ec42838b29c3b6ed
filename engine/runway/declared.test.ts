import { runwayOf } from "@/testing/small-database";

import { landingRun, takeoffRun } from "./declared";

const runway = runwayOf(3000, {
	todaM: 3300,
	asdaM: 3100,
	thresholdM: 0,
	intersections: [{ name: "B", offsetM: 700 }],
});
const NOTICE = { toraM: 2400, todaM: 2400, asdaM: 2350, ldaM: 2200 };

test.each([
	[
		"from the start, where the obstacles are nearest",
		0,
		NOTICE,
		null,
		{ startM: 600, toraM: 2400, todaM: 2400, asdaM: 2350 },
	],
	["with no intersection while the closed end is not known", 0, NOTICE, "B", { reason: "closed" }],
	[
		"from a closed end that accounts for them",
		600,
		NOTICE,
		"B",
		{ startM: 700, toraM: 1700, todaM: 1700, asdaM: 1650 },
	],
	["with no clearway or stopway beside a TORA alone", 0, { toraM: 2400 }, null, { todaM: 2400, asdaM: 2400 }],
	["from the far end, where the TORA stands", 0, { asdaM: 2900 }, "B", { toraM: 2300, todaM: 2600, asdaM: 2200 }],
	[
		"never above the published",
		0,
		{ toraM: 3500, todaM: 3500, asdaM: 3500 },
		null,
		{ toraM: 3000, todaM: 3300, asdaM: 3100 },
	],
])("declared distances are taken %s", (_name, endM, declared, intersection, expected) => {
	expect(takeoffRun(runway, { startM: 0, endM, declared }, intersection)).toMatchObject(expected);
});

test("the shorter of a declared LDA and a closure stands", () => {
	const ldaM = (endM) => landingRun(runway, { startM: 0, endM, declared: NOTICE }).ldaM;
	expect([ldaM(0), ldaM(1000)]).toEqual([2200, 2000]);
});
