import fc from "fast-check";

import {
	readIcao,
	readQnh,
	readQuantity,
	readRunwayCodes,
	readTemperature,
	readWeight,
	readWind,
	shownAs,
	writeWind,
} from "./fields";
import { formatNumber, formatQuantity } from "./figures";
import { readDecimal, readWholeNumber } from "./numbers";

const outcome = (reading) => (reading.state === "ok" ? reading.value : (reading.problem ?? reading.state));

test.each([
	["1850", 1850],
	["1,850", 1850],
	["1 850", 1850],
	["1\u202f850", 1850],
	[" 62,500 kg ", 62500],
	["1.850", "ambiguousSeparator"],
	["18 50", "ambiguousSeparator"],
	["0,850", "ambiguousSeparator"],
	["1,850 000", "ambiguousSeparator"],
	["18,5", "notWhole"],
	["-20", "negative"],
	["1850 lb", "otherUnit"],
	["62t", "otherUnit"],
	["1e3", "notNumber"],
	["123456789", "tooLong"],
	[" ", "empty"],
])("a kg field reads %j as %j", (text, expected) => {
	expect(outcome(readQuantity({ text, unit: "kg" }))).toBe(expected);
});

test.each([
	["64.2", "kg", 64200],
	["64,2 t", "kg", 64200],
	["351.5", "kg", 351500],
	["64,200", "kg", 64200],
	["64.200", "kg", "ambiguousSeparator"],
	["64.25", "kg", "notThousands"],
	["64200.5", "kg", "notThousands"],
	["200.0", "lb", 200_000 * 0.45359237],
	["64.2t", "lb", "otherUnit"],
])("a weight of %j in %s reads as %j", (text, unit, expected) => {
	expect(outcome(readWeight({ text, unit }))).toBe(expected);
});

test.each([
	["3/3/2", [3, 3, 2]],
	["5 5 0", [5, 5, 0]],
	["332", [3, 3, 2]],
	["3", "notCodes"],
	["3/3/7", "notCodes"],
	["3/3/2/2", "notCodes"],
])("runway codes read %j as %j", (text, expected) => {
	expect(outcome(readRunwayCodes(text))).toEqual(expected);
});

test.each([
	["270/15", { windDir: 270, windKt: 15 }],
	["270 15", { windDir: 270, windKt: 15 }],
	["27015G25", { windDir: 270, windKt: 15, gustKt: 25 }],
	["270/15g25kt", { windDir: 270, windKt: 15, gustKt: 25 }],
	["27015KT", { windDir: 270, windKt: 15 }],
	["27015MPS", { windDir: 270, windKt: 29 }],
	["90/5", { windDir: 90, windKt: 5 }],
	["030/5", { windDir: 30, windKt: 5 }],
	["vrb05", { windDir: null, windKt: 5 }],
	["calm", { windDir: 0, windKt: 0 }],
	["27/15", "windDirectionDigits"],
	["2715", "notWind"],
	["270", "notWind"],
	["/////KT", "notWind"],
	["370/10", "windDirectionRange"],
	["270/15G10", "gustBelowWind"],
])("the wind field reads %j as %j", (text, expected) => {
	expect(outcome(readWind(text))).toEqual(expected);
});

test.each([
	["M05", -5],
	["−5", -5],
	["+16", 16],
	["14 °C", 14],
	["m00", 0],
	["14/06", "notTemperature"],
	["59F", "notTemperature"],
])("the OAT field reads %j as %j", (text, expected) => {
	expect(outcome(readTemperature(text))).toBe(expected);
});

test.each(["2992", "29.92", "29,92", "A2992"])("%j is 29.92 inHg, and never hPa", (text) => {
	expect(readQnh({ text, unit: "inHg" }).value).toBeCloseTo(1013.2, 1);
	expect(outcome(readQnh({ text, unit: "hPa" }))).toBe("looksLikeInHg");
});

test.each(["1013", "q1013", "1,013", "1013 hPa"])("%j is 1013 hPa, and never inHg", (text) => {
	expect(outcome(readQnh({ text, unit: "hPa" }))).toBe(1013);
	expect(outcome(readQnh({ text, unit: "inHg" }))).toBe("looksLikeHpa");
});

test("a QNH with two digits swapped is refused", () => {
	expect(outcome(readQnh({ text: "1103", unit: "hPa" }))).toBe("qnhRangeHpa");
});

test("an ICAO code may be typed in lower case", () => {
	expect([" lfpg", "cdg"].map(readIcao).map(outcome)).toEqual(["LFPG", "notIcao"]);
});

test("another unit changes what is shown, and unreadable text keeps its own", () => {
	expect(shownAs({ text: "7000", unit: "lb" }, "kg")).toEqual({ text: "3,175", unit: "kg" });
	expect(shownAs({ text: "q1013", unit: "hPa" }, "inHg")).toEqual({ text: "29.91", unit: "inHg" });
	expect(shownAs({ text: "1.850", unit: "kg" }, "lb")).toEqual({ text: "1.850", unit: "kg" });
});

test("figures round to the side that is asked for", () => {
	expect(formatQuantity(3402, "lb", "down")).toBe("7,500 lb");
	expect(formatQuantity(3402, "lb", "up")).toBe("7,501 lb");
	expect(formatQuantity(7000 * 0.45359237, "lb", "up")).toBe("7,000 lb");
	expect([formatNumber(-0.04, 1), formatNumber(-1234.56, 1)]).toEqual(["0.0", "−1,234.6"]);
});

test("what the app writes, it reads back", () => {
	const direction = fc.option(fc.integer({ min: 0, max: 360 }));
	fc.assert(
		fc.property(fc.nat(9_999_999), direction, fc.nat(120), (mass, windDir, windKt) => {
			const wind = { windDir, windKt, gustKt: windKt + 10 };
			expect(outcome(readWholeNumber(formatNumber(mass)))).toBe(mass);
			expect(outcome(readWind(writeWind(wind)))).toEqual(wind);
		}),
	);
});

test("broken text gives a problem, or the value of exactly the digits typed", () => {
	const keys = fc.constantFrom(..."0123456789012345 ,.-/GMQeKT°");
	fc.assert(
		fc.property(fc.string({ unit: keys, maxLength: 9 }), (text) => {
			const whole = readWholeNumber(text);
			if (whole.state === "ok") expect(whole.value).toBe(Number(text.replace(/\D/g, "")));
			for (const reading of [readDecimal(text), readTemperature(text), readQnh({ text, unit: "hPa" })]) {
				expect(reading.state !== "ok" || Number.isFinite(reading.value)).toBe(true);
			}
			const wind = readWind(text);
			expect(wind.state !== "ok" || (wind.value.windDir <= 360 && wind.value.windKt >= 0)).toBe(true);
		}),
		{ numRuns: 3000 },
	);
});
