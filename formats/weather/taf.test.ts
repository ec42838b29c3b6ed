import { problemsIn, valueOf } from "@/testing/reading";
import { describeShared, readSharedJson } from "@/testing/shared-data";

import { readTaf, tafEnd } from "./taf";

const NOW = new Date("2025-04-01T00:10Z");

test.each(["", "TAF ", "TAF AMD "])("reads the station and issue time after %j", (prefix) => {
	expect(valueOf(readTaf(`${prefix}EGLL 312300Z 0100/0206 24012KT`, NOW))).toEqual({
		station: "EGLL",
		issuedAt: "2025-03-31T23:00:00.000Z",
	});
});

test("a METAR is not taken for a TAF", () => {
	expect(problemsIn(readTaf("EGLL 312350Z 24012KT 9999 14/06 Q1018", NOW))).toContain("no period of validity");
});

describeShared("real forecasts", () => {
	test("every one is read", () => {
		for (const raw of readSharedJson("data/weather/tafs.json")) {
			const { station, issuedAt } = valueOf(readTaf(raw, new Date("2025-01-31T23:59Z")));
			expect(raw).toContain(`${station} ${issuedAt.slice(8, 16).replace(/\D/g, "")}Z`);
		}
	});
});

test.each([
	["1012/1118", "2025-01-10T11:00:00Z", "2025-01-11T18:00:00Z"],
	["3118/0124", "2025-12-31T17:00:00Z", "2026-01-02T00:00:00Z"],
])("the period %s issued at %s ends at %s", (period, issuedAt, end) => {
	expect(tafEnd(`TAF EGLL 101100Z ${period} 24012KT BECMG 1014/1016`, issuedAt)).toEqual(new Date(end));
});
