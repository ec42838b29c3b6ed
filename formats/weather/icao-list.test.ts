import { problemsIn, valueOf } from "@/testing/reading";

import { readIcaoList } from "./icao-list";

test("takes any case and separator, and each code once", () => {
	expect(valueOf(readIcaoList(" lfpg,EGLL; kjfk/Lfpg\nk1g4 – ellx"))).toEqual(["LFPG", "EGLL", "KJFK", "K1G4", "ELLX"]);
	expect(valueOf(readIcaoList(" , "))).toEqual([]);
});

test.each(["CDG", "LFPGEGLL", "LFPGÉ"])("names %s as not a code", (word) => {
	expect(problemsIn(readIcaoList(`EGLL ${word}`))).toBe(`"${word}" is not a four-character ICAO code`);
});
