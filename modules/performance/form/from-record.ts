import type { Conditions } from "@/contract/conditions";
import type { RecordOf } from "@/contract/records";
import { WEATHER_FIELDS } from "@/contract/records/remarks";
import type { Units } from "@/contract/units";
import { writeRunwayCodes, writeWind } from "@/formats/fields";
import { figureIn } from "@/formats/figures";
import { toUnit } from "@/formats/units";

import { blankConditions, type ConditionsForm } from "./conditions-form";
import { lowestElevationFt } from "./obstacles";
import { withClosure, writeClosure } from "./shortening";

type RunwayRecord = RecordOf<"takeoff" | "landing">;

export const windText = ({ windDir, windKt, gustKt }: Conditions) =>
	writeWind({ windDir, windKt, gustKt: gustKt ?? undefined });

/** A copy's weather is as old as the original's. */
function weatherSourceOf({ remarks, createdAt }: RunwayRecord): ConditionsForm["filledFrom"] {
	const fields = [...WEATHER_FIELDS];
	if (remarks?.metar) return { source: "metar", fields, ...remarks.metar };
	return { source: "record", observedAt: remarks?.weatherTypedAt ?? createdAt, sample: false, fields };
}

function runwayOf({ runway: ident, remarks, result: { input } }: RunwayRecord, { length }: Units) {
	const { runway, elevationFt, shortening, addedObstacles = [] } = input;
	const lowestFt = lowestElevationFt(elevationFt, runway);
	const typedRunway = remarks?.typedRunway && {
		ident,
		heading: String(runway.headingDeg),
		lda: { text: figureIn(runway.ldaM, length, "down"), unit: length },
		slope: String(runway.slopePct),
		elevation: String(elevationFt),
	};
	return {
		...(typedRunway ? { typedRunway } : { runway: ident }),
		closures: withClosure({}, ident, shortening ? writeClosure(shortening, length) : null),
		obstacles: {
			[ident]: addedObstacles.map(({ distanceM, heightFt }) => ({ distanceM, topFt: heightFt + lowestFt })),
		},
	};
}

/** A saved record's inputs, as if typed again. Its deferrals are left behind, since today's apply. */
export function conditionsFormOf(record: RunwayRecord, units: Units): ConditionsForm {
	const { input } = record.result;
	const deferred = record.deferrals.map(({ perfPenalty }) => perfPenalty);
	return {
		...blankConditions(record.airport),
		...runwayOf(record, units),
		condition: input.condition,
		contaminant: input.contaminant ?? null,
		depth: String(input.depthMm ?? ""),
		codes: input.rwycc ? writeRunwayCodes(input.rwycc) : "",
		wind: windText(input),
		oat: String(input.oatC),
		qnh: { text: String(Number(toUnit(input.qnhHpa, units.pressure).toFixed(2))), unit: units.pressure },
		filledFrom: weatherSourceOf(record),
		weight: { text: figureIn(input.weightKg, units.mass, "up"), unit: units.mass },
		flap: input.flap,
		options: input.options ?? {},
		addedPenalties: input.melPenalties.filter((code) => !deferred.includes(code)),
	};
}
