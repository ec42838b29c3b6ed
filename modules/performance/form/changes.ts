import type { RunwayCondition } from "@/contract/conditions";
import type { SheetFigures } from "@/contract/flight";
import { type Caution, WEATHER_FIELDS } from "@/contract/records/remarks";
import { readIcao, writeTyped, writeWind } from "@/formats/fields";

import type { LatestMetar } from "../latest-metar";

import { type Change, type ConditionsForm, NOTHING_LOCAL, type WeatherField } from "./conditions-form";
import { valueOf } from "./gaps";
import type { TemporaryObstacle } from "./obstacles";
import { asSeen, type SheetWeight } from "./sheet-weight";
import { type Closure, withClosure } from "./shortening";
import { BLANK_RUNWAY } from "./typed-runway";

// Each change that touches more than its own field. Any other leaves the rest of the form alone.

const WEIGHT_CAUTIONS: Caution["kind"][] = ["weight", "sheetBlocked"];
const ACKNOWLEDGEMENTS_KEPT = 40;

const lapse = ({ acknowledged }: ConditionsForm, kinds: readonly string[]) =>
	acknowledged.filter(({ kind }) => !kinds.includes(kind));

/** Another airport starts afresh, but for a weight and CG that are the loadsheet's. */
function enterAirport(form: ConditionsForm, icao: string | undefined): Partial<ConditionsForm> {
	if (!icao || icao === form.enteredFor) return {};
	const typedLoad = { weight: null, ...("cg" in form && { cg: "" }) };
	return form.enteredFor ? { enteredFor: icao, ...NOTHING_LOCAL, ...typedLoad } : { enteredFor: icao };
}

/** `published` is the published airport that the text names, if any. Beside a typed runway, any code is an airport. */
export const typeAirport =
	(airport: string, published: string | undefined): Change =>
	(form) => ({ airport, ...enterAirport(form, form.typedRunway ? valueOf(readIcao(airport)) : published) });

export const startTypedRunway: Change = (form) => ({
	...enterAirport(form, valueOf(readIcao(form.airport))),
	runway: null,
	typedRunway: BLANK_RUNWAY,
});

export const chooseRunway =
	(runway: string): Change =>
	(form) => ({ runway, intersection: runway === form.runway ? form.intersection : null });

export const closeRunway =
	(ident: string, closure: Closure | null): Change =>
	(form) => ({ closures: withClosure(form.closures, ident, closure), acknowledged: lapse(form, ["shortened"]) });

export const setObstacles =
	(ident: string, added: TemporaryObstacle[]): Change =>
	({ obstacles }) => ({ obstacles: { ...obstacles, [ident]: added } });

/** A dry runway has no codes to show, and none may linger unseen. */
export const chooseCondition =
	(condition: RunwayCondition): Change =>
	({ codes }) => ({ condition, codes: condition === "dry" ? "" : codes });

export const chooseOption =
	(id: string, value: string): Change =>
	({ options }) => ({ options: { ...options, [id]: value } });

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

/**
 * A value that the report lacks is emptied, so that an older one cannot pass for it. `asked` is the form as it was at
 * the tap: whatever has been typed since then stays.
 */
export const fillFromMetar =
	({ station, magneticWind, oatC, qnhHpa, pressure, observedAt, sample }: LatestMetar, asked: ConditionsForm): Change =>
	(form) => {
		const fields = WEATHER_FIELDS.filter((field) => form[field] === asked[field]);
		if (form.enteredFor !== station || fields.length === 0) return {};
		const reported = {
			wind: magneticWind ? writeWind(magneticWind) : "",
			oat: oatC === undefined ? "" : String(oatC),
			qnh: qnhHpa && pressure ? writeTyped(qnhHpa, pressure.unit) : NOTHING_LOCAL.qnh,
		};
		return {
			...Object.fromEntries(fields.map((field) => [field, reported[field]])),
			filledFrom: { source: "metar", observedAt, sample, fields },
			acknowledged: lapse(form, fields),
		};
	};

export const typeWeight =
	(weight: NonNullable<ConditionsForm["weight"]>): Change =>
	(form) => ({ weight, seenSheet: null, acknowledged: lapse(form, WEIGHT_CAUTIONS) });

/** The weight follows this loadsheet from now on. */
export const followSheet =
	(sheet: SheetFigures, which: SheetWeight): Change =>
	() => ({ weight: null, seenSheet: asSeen(sheet, which) });

export const acknowledge =
	(caution: Caution): Change =>
	({ acknowledged }) => ({ acknowledged: [...acknowledged, caution].slice(-ACKNOWLEDGEMENTS_KEPT) });
