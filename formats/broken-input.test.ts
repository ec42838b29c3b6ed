import fc from "fast-check";
import Papa from "papaparse";

import { melFileSchema } from "@/contract/mel";
import { docExample } from "@/testing/doc-examples";
import { valueOf } from "@/testing/reading";

import { readAirportFile } from "./airports/airport-file";
import { readChecklistFile } from "./checklist-file";
import { readMelFile } from "./mel-file";
import { readIcaoList } from "./weather/icao-list";
import { readMetar } from "./weather/metar";
import { readNotam } from "./weather/notam";
import { readTaf } from "./weather/taf";

const NOW = new Date("2025-01-10T13:01:00Z");
const METAR = "EGLL 101250Z 24012G25KT 9999 FEW030 M04/M06 Q1018 TEMPO 30030KT";

const junk = fc.oneof(fc.constantFrom("", ...',;"\n-./0 9{}[]'), fc.string({ unit: "binary", maxLength: 6 }));

/** The text with a few stretches cut out or overwritten. */
const damaged = (text) =>
	fc
		.array(fc.tuple(fc.nat(text.length), fc.oneof(fc.nat(3), fc.nat(text.length)), junk), {
			minLength: 1,
			maxLength: 3,
		})
		.map((edits) => edits.reduce((all, [at, length, put]) => all.slice(0, at) + put + all.slice(at + length), text));

function expectClearProblems({ problems }) {
	expect(problems.length).toBeGreaterThan(0);
	for (const problem of problems) expect(problem).toMatch(/^[^\n]{10,301}$/);
}

const FILE_READERS = [
	["mel", "file-formats.md", (text) => readMelFile(text, "B738")],
	["checklists", "file-formats.md", (text) => readChecklistFile(text, "B738")],
	["airports", "airport-data.md", readAirportFile],
];

describe.each(FILE_READERS)("%s", (kind, page, read) => {
	test.each(["csv", "json"])("damaged %s is refused clearly, or gives a file that can be published again", (format) => {
		const property = fc.property(damaged(docExample(page, `${format} ${kind}`)), (text) => {
			const result = read(text);
			if (result.ok) expect(valueOf(read(JSON.stringify(result.value)))).toEqual(result.value);
			else expectClearProblems(result);
		});
		fc.assert(property, { numRuns: 500 });
	});
});

test.each([
	[METAR, readMetar],
	["TAF AMD EGLL 101100Z 1012/1118 24012KT", readTaf],
	["A0002/23 NOTAMR A0001/23 A) EGLL B) 2306281216 C) 2312312359EST E) CLOSED", readNotam],
	["LFPG, EGLL", readIcaoList],
])("a damaged %j is read or refused clearly", (raw, read) => {
	const property = fc.property(damaged(raw), (text) => {
		const result = read(text, NOW);
		if (!result.ok) return expectClearProblems(result);
		const { station, airports = [], observedAt, issuedAt, start, end } = result.value;
		const codes = Array.isArray(result.value) ? result.value : [station ?? airports].flat();
		for (const code of codes) expect(text.toUpperCase()).toContain(code);
		for (const time of [observedAt, issuedAt, start, end].filter(Boolean))
			expect(new Date(time).toISOString()).toBe(time);
	});
	fc.assert(property, { numRuns: 500 });
});

test("a METAR cut short or garbled gives each value rightly or not at all", () => {
	const whole = valueOf(readMetar(METAR, NOW));
	const property = fc.property(fc.nat(METAR.length), fc.constantFrom(..."/?[w*"), fc.boolean(), (at, mark, isCut) => {
		const result = readMetar(METAR.slice(0, at) + (isCut ? "" : mark + METAR.slice(at + 1)), NOW);
		for (const key of ["wind", "oatC", "qnhHpa"]) expect([whole[key], undefined]).toContainEqual(result.value?.[key]);
	});
	fc.assert(property, { numRuns: 1000 });
});

test("any text survives a spreadsheet, whatever its separator and line ending", () => {
	const text = fc.stringMatching(/^Text[ a-zé,;|"\t\n]{0,20}\.$/);
	const style = fc.record({
		delimiter: fc.constantFrom(...",;\t|"),
		newline: fc.constantFrom("\n", "\r\n"),
		quotes: fc.boolean(),
	});
	const property = fc.property(fc.array(fc.tuple(text, text), { minLength: 1 }), style, (texts, options) => {
		const items = texts.map(([title, opsProc], index) => ({ number: `21-${index}`, title, category: "C", opsProc }));
		expect(valueOf(readMelFile(Papa.unparse(items, options), "B738"))).toEqual(
			melFileSchema.parse({ format: 1, typeCode: "B738", items }),
		);
	});
	fc.assert(property);
});
