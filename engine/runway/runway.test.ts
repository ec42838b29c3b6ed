import { runwayOf } from "@/testing/small-database";

import { landingRun, pressureAltitudeFt, takeoffRun, windComponents } from "..";

test("a gust counts across and behind, and never ahead", () => {
	expect(windComponents({ windDir: 150, windKt: 10, gustKt: 20 }, 90)).toEqual({
		headwindKt: expect.closeTo(5),
		tailwindKt: 0,
		crosswindKt: expect.closeTo(17.32),
		crosswindFrom: "right",
	});
	expect(windComponents({ windDir: 330, windKt: 10, gustKt: 20 }, 90)).toMatchObject({
		tailwindKt: expect.closeTo(10),
		crosswindFrom: "left",
	});
});

test("180 true at 15 west is 195 magnetic, a tailwind on runway 09", () => {
	expect(windComponents({ windDir: 195, windKt: 20 }, 90).tailwindKt).toBeCloseTo(5.2, 1);
});

test("a variable wind is all tailwind and all crosswind", () => {
	expect(windComponents({ windDir: null, windKt: 6 }, 90)).toMatchObject({
		headwindKt: 0,
		tailwindKt: 6,
		crosswindKt: 6,
	});
});

test("low pressure raises the pressure altitude", () => expect(pressureAltitudeFt(400, 1003.25)).toBe(700));

const runway = runwayOf(3000, { todaM: 3900, asdaM: 3100, intersections: [{ name: "B", offsetM: 1500 }] });

test.each([
	[0, 0, null, { startM: 0, toraM: 3000, todaM: 3900, asdaM: 3100 }],
	[0, 0, "B", { startM: 1500, toraM: 1500, todaM: 2250, asdaM: 1600 }],
	[200, 0, null, { startM: 200, toraM: 2800, todaM: 3700, asdaM: 2900 }],
	[200, 100, "B", { startM: 1500, toraM: 1400, todaM: 1400, asdaM: 1400 }],
	[1501, 0, "B", { field: "intersection", reason: "closed" }],
	[0, 1500, "B", { field: "intersection", reason: "closed" }],
	[2000, 1000, null, { field: "shortening", reason: "closed" }],
])("takeoff with %d m and %d m closed, from %s", (startM, endM, intersection, expected) => {
	expect(takeoffRun(runway, { startM, endM }, intersection)).toMatchObject(expected);
});

test.each([
	[300, 200, 0, { thresholdM: 300, ldaM: 2700 }],
	[300, 500, 100, { thresholdM: 500, ldaM: 2400 }],
	[undefined, 200, 0, { thresholdM: 500, ldaM: 2500 }],
	[0, 0, 100, { thresholdM: 0, ldaM: 2600 }],
	[300, 1500, 1500, { field: "shortening", reason: "closed" }],
])("landing with the threshold at %s, and %d m and %d m closed", (thresholdM, startM, endM, expected) => {
	expect(landingRun(runwayOf(3000, { ldaM: 2700, thresholdM }), { startM, endM })).toMatchObject(expected);
});
