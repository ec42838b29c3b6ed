import { problemsIn, valueOf } from "@/testing/reading";
import { describeShared, readSharedJson } from "@/testing/shared-data";

import { readNotam } from "./notam";

const NOW = new Date("2027-01-01T02:00:00Z");
const notice = (raw) => valueOf(readNotam(raw, NOW));
const read = (title, end) => notice(`${title}\nA) EGLL EGKK B) 2306281216 ${end}\nE) CLOSED: C) PERM`);

test("reads a NOTAM for two airports", () => {
	expect(read("(A0002/23 NOTAMN", "C) 2310260330")).toEqual({
		layout: "icao",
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
	["C) 2312312400", "2024-01-01T00:00:00.000Z", "fixed"],
	["C) 2312312359 UTC", "2023-12-31T23:59:00.000Z", "fixed"],
	["C) 2312312359Z EST", "2023-12-31T23:59:00.000Z", "estimated"],
	["C) 202312312359", "2023-12-31T23:59:00.000Z", "fixed"],
	["C) 31 DEC 2023 20:15 UTC", "2023-12-31T20:15:00.000Z", "fixed"],
	["C) 31 Dec 20:15 2023", "2023-12-31T20:15:00.000Z", "fixed"],
	["C) 31DEC2023 2400", "2024-01-01T00:00:00.000Z", "fixed"],
	["C) August 5, 2023 0600", "2023-08-05T06:00:00.000Z", "fixed"],
	["C) 2023-12-31T20:15:00Z", "2023-12-31T20:15:00.000Z", "fixed"],
	["C) 01/02/2024 1200", null, "unknown"],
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

test("a part is numbered, and is no airport", () => {
	const part = notice("A0002/23 NOTAMN A) EGLL PART 2 OF 2 B) 2306281216 C) PERM E) TWY A CLSD. END PART 2 OF 2");
	expect(part).toMatchObject({ airports: ["EGLL"], id: "A0002/23", part: 2, endKind: "permanent" });
});

test("a SNOWTAM lasts 8 hours from its last assessment, over the turn of a year too", () => {
	const lines = "12312200 04L 5/5/5 100/100/100 NR/NR/NR WET/WET/WET\n12312330 15 6/6/6 NR/NR/NR NR/NR/NR DRY/DRY/DRY";
	expect(notice(`SWEF0012 EFHK 12312330\n(SNOWTAM 0012\nEFHK\n${lines})`)).toMatchObject({
		airports: ["EFHK"],
		start: "2026-12-31T23:30:00.000Z",
		end: "2027-01-01T07:30:00.000Z",
	});
});

test.each([
	["!FWA 07/070 FWA RWY 9/27 CLSD 1507282045-1507292100", "KFWA", "2015-07-29T21:00:00.000Z", "fixed"],
	["!FAI 07/001 FAI RWY 02L CLSD 1507282045-1507292400EST", "PAFA", "2015-07-30T00:00:00.000Z", "estimated"],
	["!FDC 5/1234 SJU IAP ILS RWY 08 NA 1507282045-PERM", "TJSJ", null, "permanent"],
])("a US notice is filed under its ICAO code: %s", (raw, icao, end, endKind) => {
	expect(notice(raw)).toMatchObject({ airports: [icao], start: "2015-07-28T20:45:00.000Z", end, endKind });
});

test("refuses a SNOWTAM that is dated ahead, which would displace the true ones", () => {
	const raw = "(SNOWTAM 0012 EFHK 01062200 04L 6/6/6 NR/NR/NR NR/NR/NR DRY/DRY/DRY)";
	expect(problemsIn(readNotam(raw, new Date("2027-01-06T02:00Z")))).toContain("still to come");
});

test("refuses text that names no airport", () => {
	expect(problemsIn(readNotam("RWY 09 CLSD", NOW))).toContain("names no airport");
});

describeShared("real NOTAMs", () => {
	// The reference takes EST for Eastern Standard Time, so only its clock readings are compared.
	const asUtc = (time) => `${time.slice(0, 19)}.000Z`;

	test("every one is read", () => {
		for (const { raw, icao, number, start, end } of readSharedJson("data/weather/notams.json")) {
			expect(notice(raw)).toMatchObject({
				airports: expect.arrayContaining([icao]),
				id: number,
				start: asUtc(start),
				end: end === "PERM" ? null : asUtc(end),
			});
		}
	});
});
