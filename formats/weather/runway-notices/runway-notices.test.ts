import fc from "fast-check";

import { runwayEffectSchema } from "@/contract/weather";
import { describeShared, readSharedJson } from "@/testing/shared-data";

import { readRunwayNotice } from ".";

const read = (text, icao = "LFPG") =>
	Object.fromEntries(readRunwayNotice(text, icao).runways.map(({ ident, ...effect }) => [ident, effect]));

const CLOSED = { closed: true };
const SHORTENED = { shortened: true };
const ends = (startM, endM) => ({ shortened: true, closedEnds: { startM, endM } });
const declared = (distances) => ({ shortened: true, declared: distances });

test.each([
	"RWY 9/27 CLSD",
	"Runway 09-27 closed for works",
	"RWY09 CLSD BTN 2200-0600",
	"RWY 09/27 NOT AVBL",
	"RWY-09/27 UNAVAILABLE",
	"RWY 09/27 TAKEOFF AND LANDING PROHIBITED",
	"A0001/27 NOTAMN Q) LFFF/QMRLC/IV A) LFPG B) 2701010000 C) PERM E) RWY 09/27 FERMEE",
	"TWY A AND RWY 09/27 CLSD",
	"TWY A BTN TWY B AND TWY C AND RWY 09/27 CLSD",
	"TWY A CLSD\nRWY 09/27 CLSD",
	"DUE TO WIP ON TWY A, CLOSURE OF RWY 09/27",
	"RWY 09/27 AND TWY B CLSD",
	"A0001/27 NOTAMN Q) LFFF/QMRLC A) LFPG B) 2701010000 C) PERM E) RWY 09/27 CLSD",
])("a closure: %s", (text) => expect(read(text)).toEqual({ "09": CLOSED, 27: CLOSED }));

test.each([
	"TWY A BTN TWY B AND RWY 09/27 CLSD",
	"TWY C NORTH OF RWY 09 CLSD",
	"RWY 09 TURN PAD CLSD",
	"RWY 09/27 EDGE LIGHTS U/S",
	"ILS RWY 09 NOT AVBL",
	"A0002/27 NOTAMC A0001/27 A) LFPG B) 2701010000 E) RWY 09/27 CLSD",
])("nothing: %s", (text) => expect(read(text)).toEqual({}));

test.each([
	["RWY 09 SURFACE UNEVEN", { "09": {} }],
	["RWY 09 IS NO LONGER CLSD", { "09": {} }],
	["RWY 09 CLSD FOR LDG", { "09": { closed: true, closedTo: "landing" } }],
	["LAST 600M OF RWY 09R CLSD", { "09R": ends(0, 600), "27L": ends(600, 0) }],
	["RWY 09/27 WEST 1,000 FT CLSD", { "09": ends(305, 0), 27: ends(0, 305) }],
	["RWY 09/27 FIRST 300M CLSD", { "09": SHORTENED, 27: SHORTENED }],
	["RWY 09/27 CLSD EAST OF TWY C", { "09": SHORTENED, 27: SHORTENED }],
	["FIRST 100M RWY 09 CLSD. THR 09 DISPLACED 400M", { "09": SHORTENED, 27: ends(0, 100) }],
	["THR RWY 27 DISPLACED 200M", { 27: SHORTENED }],
	[
		"RWY 09 TORA/ASDA 2100M, LDA RWY 27 1900M",
		{ "09": declared({ toraM: 2100, asdaM: 2100 }), 27: declared({ ldaM: 1900 }) },
	],
	[
		"RWY TORA(M) LDA(M) 09 2100 2000 27 2100 NU",
		{ "09": declared({ toraM: 2100, ldaM: 2000 }), 27: declared({ toraM: 2100 }) },
	],
])("%s", (text, effects) => expect(read(text)).toEqual(effects));

test.each([
	"RWY 09 TORA 2100",
	"RWY 09 FIRST 500FT CLSD. TORA 2100",
	"TORA ASDA LDA RWY 09: 210 0M 2100M 1900M",
	"RWY 09 TORA 210 0M",
	"RWY 09 LDA REDUCED BY 300M",
	"RWY 09 TORA 2500M CHANGED TO 2100M",
	"RWY 09 TORA 2500M UNTIL NOON, THEN RWY 09 TORA 2100M",
	"RWY 09/27 TORA 2100M/1900M",
	"TORA 2100M RWY 09, TORA 1900M RWY 27",
	"RWY 09 DECLARED DIST FM TWY B: TORA 2100M",
])("a distance in doubt is not read, but the change is: %s", (text) => {
	expect(read(text)["09"].shortened).toBe(true);
	expect(Object.values(read(text)).filter((effect) => effect.declared)).toEqual([]);
});

test("a closed airport is told from a closed service", () => {
	expect(readRunwayNotice("!FWA 07/070 FWA AD AP CLSD 1507282045-PERM", "KFWA").closesAirport).toBe(true);
	expect(readRunwayNotice("FUEL STATION AT AD CLSD", "LFPG").closesAirport).toBeUndefined();
});

test("a SNOWTAM's thirds are reversed for the other direction, and a layered surface keeps its own name", () => {
	const effects = read("(SNOWTAM 0001 LFPG 01060600 09R 5/2/0 100/50/75 NR/06/04 WET/SLUSH/WET SNOW ON TOP OF ICE)");
	expect(effects["27L"]).toEqual({
		rwycc: [0, 2, 5],
		contaminants: [
			{ third: 1, surface: null, description: "WET SNOW ON TOP OF ICE", percent: 75, depthMm: 4 },
			{ third: 2, surface: "slush", description: "SLUSH", percent: 50, depthMm: 6 },
			{ third: 3, surface: "wet", description: "WET", percent: 100 },
		],
	});
});

test.each([
	["1/8IN", 3],
	["1/4 IN", 6],
	["1 1/2IN", 38],
	["2IN", 51],
])("a depth of %s is %d mm", (depth, depthMm) => {
	const { contaminants } = read(`RWY 09 FICON 3/3/3 100 PCT ${depth} DRY SN OBS AT 2701060600`)["09"];
	expect(contaminants).toEqual([{ surface: "drySnow", description: "DRY SNOW", percent: 100, depthMm }]);
});

const WHOLE = [
	"RWY 09 FIRST 300M CLSD. DECLARED DIST: RWY 09 TORA 2100M LDA 1850M RWY 27 TORA 2400M LDA 1975M",
	"THR 09 DISPLACED 300M RWY TORA LDA 09 2100 1850 27 2400 1975",
	"(SNOWTAM 0001 LFPG 01060600 09 5/3/2 100/100/100 NR/05/06 WET/DRY SNOW/SLUSH)",
	"RWY 09 FICON 5/3/2 100 PCT WET, 50 PCT 1/4IN DRY SN, 50 PCT 1/4IN SLUSH OBS AT 2701060600",
];
const TRUTH = {
	"09": { declared: { toraM: 2100, ldaM: 1850 }, rwycc: [5, 3, 2] },
	27: { declared: { toraM: 2400, ldaM: 1975 }, rwycc: [2, 3, 5] },
};

test("a notice that is cut short or loses a word gives no wrong figure", () => {
	for (const words of WHOLE.map((text) => text.split(" "))) {
		const broken = words.flatMap((_, at) => [words.slice(0, at), words.slice(at), words.toSpliced(at, 1)]);
		for (const text of broken.map((left) => left.join(" "))) {
			for (const [ident, { declared, rwycc }] of Object.entries(read(text))) {
				if (declared) expect([text, TRUTH[ident].declared]).toMatchObject([text, declared]);
				if (rwycc) expect([text, rwycc]).toEqual([text, TRUTH[ident].rwycc]);
			}
		}
	}
});

test("any jumble of such words gives well-formed effects, however often it repeats", () => {
	const word = fc.oneof(fc.constantFrom(...WHOLE.join(" ").split(" "), "BTN", "AND", ",", "/"), fc.string());
	fc.assert(
		fc.property(fc.array(word, { maxLength: 30 }), fc.integer({ min: 1, max: 60 }), (words, times) => {
			const { runways } = readRunwayNotice(`${words.join(" ")} `.repeat(times), "LFPG");
			expect(runwayEffectSchema.array().safeParse(runways).error).toBeUndefined();
		}),
	);
});

describeShared("real notices", () => {
	const notices = () => readSharedJson("data/weather/runway-notams.json");
	const labels = ({ effects }) => effects.flatMap((effect) => effect.runway.split("/").map((ident) => [ident, effect]));

	test("no closure, shortening or code is missed, and the others raise nothing", () => {
		for (const notice of notices()) {
			const found = read(notice.text, notice.icao);
			for (const [ident, { closed, displaced, declared, rwycc, contaminants }] of labels(notice)) {
				expect([notice.text, found[ident]]).toMatchObject([
					notice.text,
					{
						...(closed === "full" && CLOSED),
						...((closed === "partial" || displaced || declared) && SHORTENED),
						...(rwycc && { rwycc }),
					},
				]);
				const covers = found[ident].contaminants?.filter(({ surface }) => surface !== "dry");
				expect([notice.text, covers?.length ?? 0]).toEqual([notice.text, contaminants?.length ?? 0]);
			}
			const raised = Object.values(found).filter(({ closed, shortened, rwycc }) => closed || shortened || rwycc);
			if (notice.effects.length === 0) expect([notice.text, raised]).toEqual([notice.text, []]);
		}
	});

	test("at least 80 % of the distances are read, and none wrongly", () => {
		const tally = { labelled: 0, read: 0 };
		for (const notice of notices()) {
			const expected = {};
			for (const [ident, { declared: { unit, ...lengths } = {} }] of labels(notice)) {
				for (const [name, length] of Object.entries(lengths)) {
					(expected[ident] ??= {})[`${name}M`] = Math.floor(unit === "ft" ? length * 0.3048 : length);
					tally.labelled++;
				}
			}
			for (const [ident, { declared = {} }] of Object.entries(read(notice.text, notice.icao))) {
				expect([notice.text, expected[ident] ?? {}]).toMatchObject([notice.text, declared]);
				tally.read += Object.keys(declared).length;
			}
		}
		expect(tally.read / tally.labelled).toBeGreaterThanOrEqual(0.8);
	});
});
