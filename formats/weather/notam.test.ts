import { problemsIn, valueOf } from "@/testing/reading";
import { describeShared, readSharedJson } from "@/testing/shared-data";

import { readNotam } from "./notam";

const read = (title, end) => valueOf(readNotam(`${title}\nA) EGLL EGKK B) 2306281216 ${end}\nE) CLOSED: C) PERM`));

test("reads a NOTAM for two airports", () => {
	expect(read("(A0002/23 NOTAMN", "C) 2310260330")).toEqual({
		airports: ["EGLL", "EGKK"],
		id: "A0002/23",
		start: "2023-06-28T12:16:00.000Z",
		end: "2023-10-26T03:30:00.000Z",
		endKind: "fixed",
	});
});

test.each([
	["C) PERM", null, "permanent"],
	["C) 2312312359EST", "2023-12-31T23:59:00.000Z", "estimated"],
	["C)2312312359 EST D) DLY 1700-0300", "2023-12-31T23:59:00.000Z", "estimated"],
	["C) 2402302359", null, "unknown"],
	["C) 2201010000", null, "unknown"],
	["", null, "unknown"],
])("the end of %j", (item, end, endKind) => {
	expect(read("A0002/23 NOTAMN", item)).toMatchObject({ end, endKind });
});

test("names the NOTAM that it replaces or cancels", () => {
	expect(read("A0002/23 NOTAMR A0001/23", "")).toMatchObject({ replaces: "A0001/23", cancels: undefined });
	expect(read("A0002/23 NOTAMC A0001/23", "")).toMatchObject({ replaces: undefined, cancels: "A0001/23" });
});

test("refuses text that names no airport", () => {
	expect(problemsIn(readNotam("RWY 09 CLSD"))).toContain("names no airport");
});

describeShared("real NOTAMs", () => {
	// The reference takes EST for Eastern Standard Time, so only its clock readings are compared.
	const asUtc = (time) => `${time.slice(0, 19)}.000Z`;

	test("every one is read", () => {
		for (const { raw, icao, number, start, end } of readSharedJson("data/weather/notams.json")) {
			expect(valueOf(readNotam(raw))).toMatchObject({
				airports: expect.arrayContaining([icao]),
				id: number,
				start: asUtc(start),
				end: end === "PERM" ? null : asUtc(end),
			});
		}
	});
});
