import { readFileSync } from "node:fs";

import Papa from "papaparse";

import { problemsIn, valueOf } from "@/testing/reading";
import { describeShared, sharedPath } from "@/testing/shared-data";

import { toUnit } from "../units";

import { magneticWind, readMetar } from "./metar";

const NOW = new Date("2025-01-10T13:01:00Z");
const read = (groups) => valueOf(readMetar(`EGLL 101250Z ${groups}`, NOW));

test("reads a report as a feed sends it", () => {
	expect(valueOf(readMetar(" metar cor EGLL 101250Z 24012G25KT\r\n9999 FEW030 14/06 Q1018=", NOW))).toEqual({
		station: "EGLL",
		observedAt: "2025-01-10T12:50:00.000Z",
		wind: { directionDeg: 240, speedKt: 12, gustKt: 25 },
		oatC: 14,
		qnhHpa: 1018,
		pressure: { value: 1018, unit: "hPa" },
	});
});

test.each([
	["VRB06KT", { directionDeg: null, speedKt: 6 }],
	["00000KT", { directionDeg: 0, speedKt: 0 }],
	["27015MPS", { directionDeg: 270, speedKt: 29 }],
	["27037KMH", { directionDeg: 270, speedKt: 20 }],
	["270105G130KT", { directionDeg: 270, speedKt: 105, gustKt: 130 }],
	["24012KT 4000E 10052", { directionDeg: 240, speedKt: 12 }],
	["/////KT 14/06 Q1018 TEMPO 27030KT", undefined],
	["/////KT BLU 27030KT", undefined],
	["10052", undefined],
	["24012KT 06012KT", undefined],
	["24020G10KT", undefined],
	["37010KT", undefined],
	["00007KT", undefined],
])("the wind of %s", (groups, wind) => {
	expect(read(groups).wind).toEqual(wind);
});

test.each([
	["M05/M07", -5],
	["M00/M02", 0],
	["04/", 4],
	["14///", 14],
	["///// RMK 14/06", undefined],
	["03/10", undefined],
	["74/06", undefined],
])("the temperature of %s", (groups, oatC) => {
	expect(read(groups).oatC).toBe(oatC);
});

test.each([
	["A2992", 1013.21, { value: 29.92, unit: "inHg" }],
	["Q1013 A2992", 1013, { value: 1013, unit: "hPa" }],
	["Q1013 A2892", undefined, undefined],
	["Q2992", undefined, undefined],
	["Q////", undefined, undefined],
])("the pressure of %s", (groups, qnhHpa, pressure) => {
	const metar = read(groups);
	expect([metar.qnhHpa, metar.pressure]).toEqual([qnhHpa, pressure]);
});

test.each([
	["312359Z", "2025-04-01T00:05Z", "2025-03-31T23:59"],
	["312359Z", "2025-01-01T00:05Z", "2024-12-31T23:59"],
	["302359Z", "2025-03-01T00:05Z", "2025-01-30T23:59"],
	["010005Z", "2025-03-31T23:58Z", "2025-04-01T00:05"],
])("%s read at %s is of %s", (time, now, observed) => {
	expect(valueOf(readMetar(`EGLL ${time}`, new Date(now))).observedAt).toBe(`${observed}:00.000Z`);
});

test.each([
	["EGLL 321250Z 24012KT", "does not start as a METAR does"],
	["EGLL 101550Z 24012KT", "is dated in the future"],
	["EGLL 101100Z 1012/1118 24012KT", "is a TAF"],
])("refuses %s", (raw, cause) => {
	expect(problemsIn(readMetar(raw, NOW))).toContain(cause);
});

test.each([
	["18020KT", -15, 195],
	["01010KT", 10, 360],
	["01010KT", 14, 356],
	["VRB06KT", 14, null],
	["00000KT", 14, 0],
])("%s with a variation of %d° is from %s° magnetic", (group, magVarDeg, directionDeg) => {
	const { wind } = read(group);
	expect(magneticWind(wind, magVarDeg)).toEqual({ ...wind, directionDeg });
});

describeShared("real reports", () => {
	const text = readFileSync(sharedPath("data", "weather", "metars.csv"), "utf8");
	const rows = Papa.parse(text, { header: true, skipEmptyLines: true, dynamicTyping: true }).data;

	/** The values that differ from aviationweather.gov's, which has tenths of a degree, and 0 for no pressure. */
	function disagreements(row) {
		const metar = readMetar(row.raw, new Date("2025-01-27T22:30Z")).value ?? {};
		const { observedAt, wind, oatC, qnhHpa } = metar;
		const pairs = [
			[observedAt && Date.parse(observedAt), row.observation_time.getTime(), 0],
			[wind && (wind.directionDeg ?? "VRB"), row.wind_dir, 0],
			[wind?.speedKt, row.wind_kt, 0],
			[wind?.gustKt, row.gust_kt, 0],
			[oatC, row.temp_c, 0.5],
			[qnhHpa && toUnit(qnhHpa, "inHg"), row.altim_in_hg || null, 0.01],
		];
		const agree = ([ours = null, theirs, slack]) =>
			ours === theirs || (ours !== null && theirs !== null && Math.abs(ours - theirs) <= slack);
		return pairs.filter((pair) => !agree(pair));
	}

	test("99.5 % agree with the official decoding", () => {
		const agreeing = rows.filter((row) => disagreements(row).length === 0);
		expect(agreeing.length / rows.length).toBeGreaterThanOrEqual(0.995);
	});

	test("the rest are left empty, but for one whose remark disagrees with its own temperature", () => {
		const stated = rows.flatMap(disagreements).filter(([ours]) => ours !== undefined);
		expect(stated).toEqual([[22, 22.7, 0.5]]);
	});
});

test("a varying direction is read, but not a forecast one", () => {
	const varies = (groups) => valueOf(readMetar(`EGLL 101250Z ${groups}`, new Date("2025-01-10T13:00Z"))).windVaries;
	expect(varies("18012KT 120V240 9999 14/06 Q1018")).toEqual({ fromDeg: 120, toDeg: 240 });
	expect(varies("18012KT 9999 14/06 Q1018 TEMPO 18020KT 120V240")).toBeUndefined();
});
