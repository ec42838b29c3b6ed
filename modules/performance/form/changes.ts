import type { Airport } from "@/contract/airport";
import type { Caution } from "@/contract/records/remarks";
import type { MassUnit } from "@/contract/units";
import { reciprocal } from "@/formats/airports/ident";
import { writeTyped, writeWind } from "@/formats/fields";
import { figureIn } from "@/formats/figures";
import { magneticWind } from "@/formats/weather/metar";
import type { SheetState } from "@/store/useHandoff";

import type { LatestMetar } from "../latest-metar";

import {
	type Change,
	type Closure,
	type ConditionsForm,
	NO_WEIGHT,
	NOTHING_LOCAL,
	sourceSheet,
	WEATHER_FIELDS,
	type WeatherField,
} from "./conditions-form";

// Each change that touches more than its own field. Any other leaves the rest of the form alone.

const WEIGHT_CAUTIONS: Caution["kind"][] = ["weight", "sheetChanged", "sheetBlocked"];

const lapse = ({ acknowledged }: ConditionsForm, kinds: readonly string[]) =>
	acknowledged.filter(({ kind }) => !kinds.includes(kind));

/** `icao` is the published airport that the text names, if any. Another airport starts afresh. */
export const typeAirport =
	(airport: string, icao: string | undefined): Change =>
	(form) => {
		if (!icao || icao === form.enteredFor) return { airport };
		if (!form.enteredFor) return { airport, enteredFor: icao };
		return { airport, enteredFor: icao, ...NOTHING_LOCAL, ...(!sourceSheet(form) && NO_WEIGHT) };
	};

export const chooseRunway =
	(runway: string): Change =>
	(form) => ({ runway, intersection: runway === form.runway ? form.intersection : null });

/** Works close the pavement for both directions, so the opposite runway gets the mirror image. */
export const closeRunway =
	(ident: string, closure: Closure | null): Change =>
	({ closures }) => {
		const opposite = reciprocal(ident);
		const { [ident]: _own, [opposite]: _mirrored, ...others } = closures;
		if (!closure) return { closures: others };
		return { closures: { ...others, [opposite]: { start: closure.end, end: closure.start }, [ident]: closure } };
	};

export const typeWeather =
	<Field extends WeatherField>(field: Field, typed: ConditionsForm[Field]): Change =>
	(form) => {
		const fields = form.filledFrom?.fields.filter((each) => each !== field) ?? [];
		return {
			[field]: typed,
			filledFrom: form.filledFrom && fields.length > 0 ? { ...form.filledFrom, fields } : null,
			acknowledged: lapse(form, [field]),
		};
	};

/** A value that the report lacks is emptied, so that an older one cannot pass for it. */
export const fillFromMetar =
	({ wind, oatC, qnhHpa, pressure, observedAt, sample }: LatestMetar, airport: Airport): Change =>
	(form) => {
		// The airport may have changed while the report was being fetched.
		if (form.enteredFor !== airport.icao) return {};
		const magnetic = wind && magneticWind(wind, airport.magVarDeg);
		return {
			wind: magnetic
				? writeWind({ windDir: magnetic.directionDeg, windKt: magnetic.speedKt, gustKt: magnetic.gustKt })
				: "",
			oat: oatC === undefined ? "" : String(oatC),
			qnh: qnhHpa && pressure ? writeTyped(qnhHpa, pressure.unit) : NOTHING_LOCAL.qnh,
			filledFrom: { observedAt, sample, fields: [...WEATHER_FIELDS] },
			acknowledged: lapse(form, WEATHER_FIELDS),
		};
	};

/** Rounded up, as the loadsheet and the result show it. */
export const writeWeight = (kg: number, unit: MassUnit) => ({ text: figureIn(kg, unit, "up"), unit });

export const setWeight =
	(weight: ConditionsForm["weight"], weightFrom: ConditionsForm["weightFrom"] = null): Change =>
	(form) => ({ weight, weightFrom, acknowledged: lapse(form, WEIGHT_CAUTIONS) });

/** Which of a loadsheet's weights a screen works with. */
export type SheetWeight = "towKg" | "lwKg";

export const takeSheetWeight = (sheet: SheetState, which: SheetWeight, unit: MassUnit) =>
	setWeight(writeWeight(sheet[which], unit), sheet);

export const acknowledge =
	(caution: Caution): Change =>
	(form) => ({ acknowledged: [...lapse(form, [caution.kind]), caution] });
