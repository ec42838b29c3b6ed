import { runwayOf } from "@/testing/small-database";

import { lowestElevationFt, readObstacleDistance, readObstacleTop } from "./obstacles";
import { blankDeclared, NOTHING_CLOSED, readShortening, withClosure } from "./shortening";
import { readTypedRunway } from "./typed-runway";

const outcome = (parsed) => parsed.value ?? parsed.problem;
const gapsOf = ({ gaps }) => gaps.map(({ field, problem }) => `${field} ${problem}`);

describe("declared distances", () => {
	const runway = runwayOf(2743);
	const declare = (typed, unit = "m") => ({ ...NOTHING_CLOSED, declared: { ...blankDeclared(unit), ...typed } });

	test.each([
		[{ toraM: "2000" }, "takeoff", ["todaM empty", "asdaM empty"]],
		[{ toraM: "2000" }, "landing", ["ldaM empty"]],
		[{ ldaM: "2750" }, "landing", ["ldaM abovePublished"]],
		[{ ldaM: "0" }, "landing", ["ldaM zero"]],
		[{ ldaM: "7000 ft" }, "landing", ["ldaM otherUnit"]],
		[{ toraM: "2000", todaM: "1900", asdaM: "2000" }, "takeoff", ["todaM underTora"]],
	])("%j on %s leave %j", (typed, screen, gaps) => {
		expect(gapsOf(readShortening(declare(typed), runway, screen))).toEqual(gaps);
	});

	test("may be in feet, and equal to a published figure that was rounded down", () => {
		const { shortening } = readShortening(declare({ ldaM: "9,000" }, "ft"), runway, "landing");
		expect(shortening).toEqual({ startM: 0, endM: 0, declared: { ldaM: expect.closeTo(2743.2) } });
	});

	test("leave the opposite direction without a result until it has its own", () => {
		const closures = withClosure({}, "09L", declare({ ldaM: "2000" }));
		expect(gapsOf(readShortening(closures["27R"], runway, "landing"))).toEqual(["ldaM empty"]);
		expect(withClosure(closures, "27R", null)).toEqual({});
	});

	const END_CLOSED = { ...NOTHING_CLOSED, end: { text: "300", unit: "m" } };

	test("are asked of the opposite direction although an end is closed", () => {
		const closures = withClosure({}, "09L", { ...declare({ ldaM: "2000" }), end: END_CLOSED.end });
		expect(gapsOf(readShortening(closures["27R"], runway, "landing"))).toEqual(["ldaM empty"]);
	});

	test("outlast a change to the opposite direction", () => {
		const closures = withClosure(withClosure({}, "09L", declare({ ldaM: "2000" })), "27R", END_CLOSED);
		expect(readShortening(closures["09L"], runway, "landing").shortening).toEqual({
			startM: 300,
			endM: 0,
			declared: { ldaM: 2000 },
		});
	});
});

describe("a temporary obstacle", () => {
	test("stands on the lowest that the runway can be, whichever way it slopes", () => {
		const lowest = (more) => lowestElevationFt(400, runwayOf(3048, more));
		expect([{ slopePct: 0.5 }, { slopePct: -0.5 }, { slopePct: 0.5, lowestElevationFt: 310 }].map(lowest)).toEqual([
			350, 350, 310,
		]);
	});

	test.each([
		["1,250 FT AMSL", 1250],
		["150", "belowRunway"],
		["520 AGL", "notNumber"],
	])("reads a top of %j as %j", (text, expected) => expect(outcome(readObstacleTop(text, 350))).toBe(expected));

	test.each([
		["1,500", "m", 1500],
		["1.5", "m", "notWhole"],
		["0,8 nm", "NM", 1481],
		["1500", "NM", "implausible"],
		["1,500", "NM", "ambiguousSeparator"],
		["-1", "NM", "implausible"],
	])("reads %j %s as %j", (text, unit, expected) => expect(outcome(readObstacleDistance(text, unit))).toBe(expected));
});

describe("a typed runway", () => {
	const TYPED = { ident: "7l", heading: "068", lda: { text: "2,800", unit: "m" }, slope: "-0,4", elevation: "-11 ft" };

	test("is an airport of its own, at a published airport's elevation", () => {
		expect(readTypedRunway(TYPED, "ZZZZ", undefined).airport).toMatchObject({
			elevationFt: -11,
			runways: [{ ident: "07L", headingDeg: 68, ldaM: 2800, slopePct: -0.4 }],
		});
		expect(readTypedRunway(TYPED, "ZZZZ", { elevationFt: 5600, runways: [] }).airport.elevationFt).toBe(5600);
	});

	test("is no longer than the published one of its name", () => {
		const published = (ldaM) => ({ elevationFt: 0, runways: [{ ident: "07L", ldaM }] });
		expect([2700, 2900].map((ldaM) => gapsOf(readTypedRunway(TYPED, "ZZZZ", published(ldaM))))).toEqual([
			["typedLda abovePublished"],
			[],
		]);
	});

	test.each([
		[{ heading: "248" }, "heading farFromIdent"],
		[{ lda: { text: "9186", unit: "m" } }, "typedLda implausible"],
		[{ ident: "07/25" }, "runway notIdent"],
		[{ slope: "" }, "slope empty"],
		[{ elevation: "1.200" }, "elevation ambiguousSeparator"],
	])("refuses %j", (change, gap) => {
		expect(gapsOf(readTypedRunway({ ...TYPED, ...change }, "ZZZZ", undefined))).toEqual([gap]);
	});
});
