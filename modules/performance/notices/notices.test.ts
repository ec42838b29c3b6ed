import { closes, noticesFor, periodOf } from "@/formats/weather/in-force";
import { readRunwayNotice } from "@/formats/weather/runway-notices";
import { describeShared, readSharedJson } from "@/testing/shared-data";
import { runwayOf } from "@/testing/small-database";

import { blankConditions } from "../form/conditions-form";
import { blankDeclared } from "../form/shortening";

import { checkNotice } from "./check-notices";
import { checkWeather, varyingTailwind } from "./check-weather";
import { isBetterThanReport, reportedFields, reportedSurface } from "./condition-report";
import { describeReport } from "./describe-notice";

const NOW = new Date("2027-01-06T10:00:00Z");
const at = (hours) => new Date(NOW.getTime() + hours * 3_600_000).toISOString();

const notam = (effect, from, until, more = {}) => ({
	...{ id: "A1/27", text: "", start: at(from), end: at(until), endKind: "fixed" },
	runways: [{ ident: "09", ...effect }],
	...more,
});
const listed = (notams, flightDate = undefined) => noticesFor(notams, "09", periodOf(NOW, flightDate));

describe("a notice counts", () => {
	const CLOSED = { closed: true };

	test.each([
		["now", notam(CLOSED, -1, 1), undefined, 1],
		["within a day, with no flight", notam(CLOSED, 23, 30), undefined, 1],
		["not after that", notam(CLOSED, 25, 30), undefined, 0],
		["to the end of the day after the flight's", notam(CLOSED, 37, 40), "2027-01-06", 1],
		["not on the day after that", notam(CLOSED, 39, 40), "2027-01-06", 0],
		["for a day, if the flight is long past", notam(CLOSED, 5, 6), "2026-12-01", 1],
		["not once it has ended", notam(CLOSED, -9, -1), undefined, 0],
		["past an estimated end", notam(CLOSED, -9, -1, { endKind: "estimated" }), undefined, 1],
		["when it closes the airport", notam({}, -1, 1, { runways: [], closesAirport: true }), undefined, 1],
		["not for another runway", notam({ ...CLOSED, ident: "27" }, -1, 1), undefined, 0],
	])("%s", (_name, notice, flightDate, count) => {
		expect(listed([notice], flightDate).filter((each) => closes(each, "takeoff"))).toHaveLength(count);
	});

	test("only for the operation that it closes the runway to", () => {
		const [notice] = listed([notam({ closed: true, closedTo: "landing" }, -1, 1)]);
		expect([closes(notice, "takeoff"), closes(notice, "landing")]).toEqual([false, true]);
	});

	test("as the latest condition report alone, which reads as expired once it has lapsed", () => {
		const reports = [notam({ rwycc: [2, 2, 2] }, -12, 9), notam({ rwycc: [5, 5, 5] }, -9, -1)];
		expect(listed(reports)).toMatchObject([{ effect: { rwycc: [5, 5, 5] }, expired: true }]);
	});

	test("as the report in force, although a later one is yet to begin", () => {
		expect(listed([notam({ rwycc: [2, 2, 2] }, -1, 7), notam({ rwycc: [6, 6, 6] }, 9, 17)])).toHaveLength(2);
	});
});

describe("a shortening", () => {
	const runway = { ...runwayOf(3000, { todaM: 3200, intersections: [{ name: "B", offsetM: 800 }] }), ident: "09" };

	function check(effect, form, screen = "takeoff") {
		const [notice] = listed([notam({ shortened: true, ...effect }, -1, 1)]);
		return checkNotice(notice, { screen, form, runway, conditions: null });
	}
	const closed = (start, end) => ({
		...blankConditions("ZZZZ"),
		closures: { "09": { start: { text: start, unit: "m" }, end: { text: end, unit: "m" } } },
	});
	const LAST_600 = { closedEnds: { startM: 0, endM: 600 } };
	const DECLARED = { declared: { toraM: 2400, todaM: 2400, asdaM: 2300, ldaM: 2100 } };

	test.each([
		["nothing", LAST_600, closed("", ""), 1],
		["too little", LAST_600, closed("", "500"), 1],
		["the wrong end", LAST_600, closed("600", ""), 1],
		["more than enough", LAST_600, closed("", "700"), 0],
		["enough for the TORA but not the ASDA", DECLARED, closed("", "600"), 1],
		["anything, where no distance was read", {}, closed("", "900"), 1],
		["nothing, where only the other screen's distance was read", { declared: { ldaM: 2100 } }, closed("", ""), 1],
	])("with %s entered", (_name, effect, form, cautions) => {
		expect(check(effect, form).cautions).toHaveLength(cautions);
	});

	test.each(["takeoff", "landing"])("agrees after one tap on %s, and keeps what was already closed", (screen) => {
		for (const effect of [LAST_600, DECLARED]) {
			const form = closed("100", "");
			const applied = { ...form, ...check(effect, form, screen).apply(form) };
			expect(check(effect, applied, screen)).toMatchObject({ cautions: [], apply: undefined });
			expect(applied.closures["09"].start.text).toBe("100");
		}
	});

	test("is added to declared distances that are half typed", () => {
		const form = closed("100", "");
		form.closures["09"].declared = { ...blankDeclared("m"), toraM: "2000" };
		expect(check(LAST_600, form).apply(form).closures["09"]).toMatchObject({
			start: { text: "100" },
			end: { text: "600" },
			declared: { toraM: "2,000", asdaM: "" },
		});
	});
});

describe("a runway that is slippery when wet", () => {
	const DRY_SINCE = notam({ rwycc: [6, 6, 6] }, -9, -1);

	test.each(["RWY 27 MAY BE SLIPPERY WHEN WET", "RWY 09/27 FICON 3/3/3 SLIPPERY WHEN WET"])(
		"is a caution when wet above code 3, whatever was observed since: %s",
		(text) => {
			const [notice] = listed([notam({}, -99, 99, readRunwayNotice(text, "ZZZZ")), DRY_SINCE]);
			const form = blankConditions("ZZZZ");
			const [dry, wet, coded] = [
				{ condition: "dry" },
				{ condition: "wet" },
				{ condition: "wet", rwycc: [3, 3, 3] },
			].map((conditions) => checkNotice(notice, { screen: "landing", form, runway: runwayOf(3000), conditions }));
			expect([dry, wet, coded].map(({ cautions }) => cautions.length)).toEqual([0, 1, 0]);
			expect(wet.apply(form)).toEqual({ codes: "3/3/3" });
		},
	);
});

describe("a condition report", () => {
	const lying = (surface, third, more = {}) => ({
		surface,
		third,
		description: String(surface),
		percent: 100,
		...more,
	});
	const report = (rwycc, ...contaminants) => ({ ident: "09", rwycc, contaminants });
	const SLUSH = report(
		[5, 3, 2],
		lying("wet", 1),
		lying("drySnow", 2, { depthMm: 20 }),
		lying("slush", 3, { depthMm: 6 }),
	);

	const ICE_AND_SLUSH = report([1, 2, 2], lying("ice", 1), lying("slush", 2, { depthMm: 20 }));
	const SNOW_AND_WATER = report(
		[3, 3, 2],
		lying("drySnow", 1, { depthMm: 60 }),
		lying("standingWater", 3, { depthMm: 4 }),
	);

	test("names both the deepest layer and the most slippery", () => {
		expect(describeReport(ICE_AND_SLUSH)).toBe("1/2/2, slush 20 mm, ice");
	});

	test.each([
		["the worst third", SLUSH, ["contaminated", "slush", "6", "5/3/2"]],
		["the layer that drags, with the code of the ice", ICE_AND_SLUSH, ["contaminated", "slush", "20", "1/2/2"]],
		["the layer that holds the most water", SNOW_AND_WATER, ["contaminated", "drySnow", "60", "3/3/2"]],
		[
			"neither of those where no code stands for the other",
			{ ...ICE_AND_SLUSH, rwycc: undefined },
			[null, null, "", ""],
		],
		["dry for 6/6/6 with patches", report([6, 6, 6], lying("ice", 1, { percent: 10 })), ["dry", null, "", ""]],
		[
			"wet where the codes pass over a patch",
			report([5, 5, 5], lying("wet"), lying("ice", 2, { percent: 10 })),
			["wet", null, "", "5/5/5"],
		],
		[
			"no surface for one that no table names",
			report([5, 5, 1], lying("wet", 1), lying(null, 3)),
			[null, null, "", "5/5/1"],
		],
		["no depth where it has none", report([2, 2, 2], lying("slush")), ["contaminated", "slush", "", "2/2/2"]],
	])("gives %s", (_name, effect, fields) => {
		expect(Object.values(reportedFields(effect))).toEqual(fields);
	});

	const contaminated = (contaminant, depthMm, rwycc = undefined) => ({
		condition: "contaminated",
		contaminant,
		depthMm,
		rwycc,
	});

	test.each([
		[{ condition: "dry" }, SLUSH, true],
		[{ condition: "wet", rwycc: [2, 2, 2] }, SLUSH, true],
		[contaminated("slush", 4), SLUSH, true],
		[contaminated("ice"), ICE_AND_SLUSH, true],
		[contaminated("slush", 20), ICE_AND_SLUSH, true],
		[contaminated("slush", 20, [1, 2, 2]), ICE_AND_SLUSH, false],
		[contaminated("standingWater", 4), SNOW_AND_WATER, true],
		[contaminated("slush", 6), SLUSH, false],
		[contaminated("slush", 9, [2, 2, 2]), SLUSH, false],
		[{ condition: "wet" }, report([3, 3, 3], lying("wet")), true],
		[{ condition: "wet" }, report([5, 5, 5], lying("slush", 1, { depthMm: 3 })), false],
		[contaminated("ice"), report([1, 1, 1], lying(null)), true],
		[{ condition: "wet", rwycc: [4, 4, 4] }, report([4, 4, 4]), false],
	])("and an entry of %j (%#)", (entered, effect, isBetter) => {
		expect(isBetterThanReport({ oatC: -2, ...entered }, effect)).toBe(isBetter);
	});

	describeShared("that is real", () => {
		test("is never entered as better than it is, and leaves no runway dry below code 6", () => {
			const effects = readSharedJson("data/weather/runway-notams.json").flatMap(
				({ text, icao }) => readRunwayNotice(text, icao).runways,
			);
			const named = effects.filter((effect) => effect.rwycc && reportedSurface(effect));
			expect(named.length).toBeGreaterThan(10);
			for (const effect of named) {
				const surface = reportedSurface(effect);
				expect(surface.condition === "dry").toBe(Math.min(...effect.rwycc) === 6);
				expect(isBetterThanReport({ ...surface, rwycc: effect.rwycc, oatC: -2 }, effect)).toBe(false);
			}
		});
	});
});

describe("the wind", () => {
	const wind = (windDir, windKt, gustKt = undefined) => ({ windDir, windKt, gustKt });
	const metar = (magneticWind, windVaries = undefined) => ({ wind: {}, magneticWind, windVaries });

	test.each([
		[wind(90, 80), wind(89, 8), 1],
		[wind(90, 8), wind(270, 8), 1],
		[wind(270, 15), wind(270, 15, 32), 1],
		[wind(120, 12), wind(89, 8), 0],
		[wind(90, 4), wind(null, 3), 0],
	])("%j against the METAR's %j raises %d", (entered, reported, count) => {
		expect(checkWeather({ wind: entered, oatC: 0, qnhHpa: 1013 }, metar(reported))).toHaveLength(count);
	});

	test.each([
		[90, 120, 240, 8.7],
		[360, 120, 240, 10],
		[180, 320, 40, 10],
		[180, 120, 240, undefined],
	])("on heading %d, varying from %d to %d, gives a tailwind of %s", (headingDeg, fromDeg, toDeg, tailwindKt) => {
		const found = varyingTailwind(metar(wind(180, 10), { fromDeg, toDeg }), 0, headingDeg, wind(headingDeg, 10));
		expect(found && Number(found.tailwindKt.toFixed(1))).toBe(tailwindKt);
	});
});
