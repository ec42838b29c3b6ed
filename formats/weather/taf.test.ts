import { problemsIn, valueOf } from "@/testing/reading";
import { describeShared, readSharedJson } from "@/testing/shared-data";

import { readTaf } from "./taf";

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
