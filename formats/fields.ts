import { icaoSchema } from "@/contract/common";
import { QNH_RANGE_HPA } from "@/contract/conditions";
import type { LengthUnit, MassUnit, PressureUnit } from "@/contract/units";

import { formatNumber } from "./figures";
import { EMPTY, type NumberProblem, ok, readDecimal, type FieldResult, readWholeNumber, tidy, wrong } from "./numbers";
import { fromUnit, KT_PER_MPS, toUnit, type Unit } from "./units";

export type FieldProblem =
	| NumberProblem
	| "otherUnit"
	| "notWind"
	| "windDirectionDigits"
	| "windDirectionRange"
	| "gustBelowWind"
	| "notTemperature"
	| "looksLikeInHg"
	| "looksLikeHpa"
	| "qnhRangeHpa"
	| "qnhRangeInHg"
	| "notIcao"
	| "notThousands"
	| "notCodes";

export type ParsedField<Value> = FieldResult<Value, FieldProblem>;

/** Text with the unit in which it was typed, so that a change of units can never alter what it means. */
export type Typed<Of extends Unit> = { text: string; unit: Of };

export type Wind = { windDir: number | null; windKt: number; gustKt?: number };

/** A mass as kg, or a length as m. The unit may be typed after it. */
export function readQuantity({ text, unit }: Typed<MassUnit | LengthUnit>): ParsedField<number> {
	const [, figure = text, suffix] = /^(.*\d) ?(KG|LB|T|M|FT)S?$/.exec(tidy(text)) ?? [];
	if (suffix && suffix !== unit.toUpperCase()) return wrong("otherUnit");
	const reading = readWholeNumber(figure);
	return reading.state === "ok" ? ok(fromUnit(reading.value, unit)) : reading;
}

/** An aircraft's weight as kg: in full, or in thousands with one decimal, as a flight computer shows it. */
export function readWeight(typed: Typed<MassUnit>): ParsedField<number> {
	const [, thousands, hundreds, tonnes] = /^([1-9]\d{0,2})[.,](\d) ?(T)?$/.exec(tidy(typed.text)) ?? [];
	if (tonnes && typed.unit !== "kg") return wrong("otherUnit");
	if (thousands) return ok(fromUnit(Number(`${thousands}${hundreds}00`), typed.unit));
	const reading = readQuantity(typed);
	return reading.state === "wrong" && reading.problem === "notWhole" ? wrong("notThousands") : reading;
}

/** A runway condition code for each third: `3/3/2`, `3 3 2` or `332`. */
export function readRunwayCodes(text: string): ParsedField<number[]> {
	const typed = tidy(text);
	if (typed === "") return EMPTY;
	const codes = /^([0-6]) ?[/,.-]? ?([0-6]) ?[/,.-]? ?([0-6])$/.exec(typed);
	return codes ? ok(codes.slice(1).map(Number)) : wrong("notCodes");
}

export const writeRunwayCodes = (codes: readonly number[]) => codes.join("/");

const WIND_APART = /^(VRB|\d{1,3})°? ?[/ ] ?(\d{1,3})(?: ?(?:KT)? ?[G/] ?(\d{1,3}))? ?(KTS?|MPS)?$/;
const WIND_JOINED = /^(VRB(?=\d)|\d{3}(?=\d\d))(\d{1,3})(?: ?G ?(\d{1,3}))? ?(KTS?|MPS)?$/;

/** `270/15`, `27015G25`, `27015KT`, `27008MPS`, `VRB05` or `calm`. */
export function readWind(text: string): ParsedField<Wind> {
	const typed = tidy(text);
	if (typed === "") return EMPTY;
	if (typed === "CALM" || typed === "0") return ok({ windDir: 0, windKt: 0 });
	const [, direction, speed, gust, unit] = WIND_APART.exec(typed) ?? WIND_JOINED.exec(typed) ?? [];
	if (!direction || !speed) return wrong("notWind");

	const windDir = direction === "VRB" ? null : Number(direction);
	if (windDir !== null && windDir > 360) return wrong("windDirectionRange");
	// Runways drop the last digit, so `27/15` may mean 027° or 270°.
	if (windDir && windDir <= 36 && direction.length < 3) return wrong("windDirectionDigits");

	const knots = (figure: string) => Math.round(Number(figure) * (unit === "MPS" ? KT_PER_MPS : 1));
	const windKt = knots(speed);
	if (!gust) return ok({ windDir, windKt });
	return knots(gust) < windKt ? wrong("gustBelowWind") : ok({ windDir, windKt, gustKt: knots(gust) });
}

/** A wind as `readWind` reads it back. */
export function writeWind({ windDir, windKt, gustKt }: Wind) {
	const speed = String(windKt).padStart(2, "0") + (gustKt === undefined ? "" : `G${gustKt}`);
	return windDir === null ? `VRB${speed}` : `${String(windDir).padStart(3, "0")}/${speed}`;
}

/** °C: `14`, `-5` or `M05`. */
export function readTemperature(text: string): ParsedField<number> {
	const reading = readDecimal(
		tidy(text)
			.replace(/^M/, "-")
			.replace(/(\d) ?°? ?C?$/, "$1"),
	);
	return reading.state === "wrong" ? wrong("notTemperature") : reading;
}

/** QNH as hPa. A figure that belongs to the other unit is never converted silently. */
export function readQnh({ text, unit }: Typed<PressureUnit>): ParsedField<number> {
	const [, figure = text] = /^(?:QNH|Q|A)? ?(\d.*?) ?(?:HPA|MB|INHG)?$/.exec(tidy(text)) ?? [];
	const reading = readDecimal(figure.replace(/^1[, ](\d{3})/, "1$1"));
	if (reading.state !== "ok") return reading;

	const asHpa = reading.value;
	const asInHg = fromUnit(reading.value >= 100 ? reading.value / 100 : reading.value, "inHg");
	const possible = (hPa: number) => hPa >= QNH_RANGE_HPA.min && hPa <= QNH_RANGE_HPA.max;
	if (unit === "hPa") return possible(asHpa) ? ok(asHpa) : wrong(possible(asInHg) ? "looksLikeInHg" : "qnhRangeHpa");
	return possible(asInHg) ? ok(asInHg) : wrong(possible(asHpa) ? "looksLikeHpa" : "qnhRangeInHg");
}

export function readIcao(text: string): ParsedField<string> {
	const code = tidy(text);
	if (code === "") return EMPTY;
	return icaoSchema.safeParse(code).success ? ok(code) : wrong("notIcao");
}

const isPressure = (typed: Typed<Unit>): typed is Typed<PressureUnit> => typed.unit === "hPa" || typed.unit === "inHg";
const isQuantity = (typed: Typed<Unit>): typed is Typed<MassUnit | LengthUnit> => !isPressure(typed);

/** A value in kg, m or hPa, as if it had been typed in `unit`. */
export function writeTyped<Of extends Unit>(value: number, unit: Of): Typed<Of> {
	const shown = toUnit(value, unit);
	if (unit === "hPa") return { text: shown.toFixed(0), unit };
	return { text: formatNumber(shown, unit === "inHg" ? 2 : 0), unit };
}

/** What a field shows when the display unit is `unit`. Text that cannot be read stays as typed, in its own unit. */
export function shownAs<Of extends Unit>(typed: Typed<Of>, unit: Of): Typed<Of> {
	if (typed.unit === unit) return typed;
	const reading = isPressure(typed) ? readQnh(typed) : isQuantity(typed) ? readQuantity(typed) : EMPTY;
	if (reading.state === "empty") return { text: "", unit };
	return reading.state === "ok" ? writeTyped(reading.value, unit) : typed;
}
