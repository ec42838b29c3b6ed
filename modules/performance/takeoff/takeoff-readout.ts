import type { TakeoffResult } from "@/contract/takeoff";
import type { LengthUnit, Units } from "@/contract/units";
import { formatNumber, formatQuantity } from "@/formats/figures";
import { text } from "@/i18n";

import { marginFigure, outputFigure, speedFigure, weighAgainst, wholeFigure } from "../readout/figures";
import { type Flag, type Readout, type ReadoutContext, type ReadoutFigure, readoutOf } from "../readout/readout";
import { applicable, caution } from "../readout/reminders";
import { celsius, joined } from "../words/figures";
import { quantity } from "../words/margins";

import { requiredField, takeoffDistance } from "./distances";

const words = text.takeoff;
const labels = { ...text.results.figures, ...words.figures };

type Reason = TakeoffResult["noAssumedTempReason"];

const isBarred = (reason: Reason) =>
	reason === "contaminated" || reason === "runwayCode" || reason === "penalty" || reason === "option";

export const ratingOf = ({ options, ratingOption }: TakeoffResult) => options.find(({ id }) => id === ratingOption);

/** Where there are no speeds, and so no thrust to set. */
export const NOT_PERMITTED: ReadoutFigure = { label: labels.assumed, value: words.notPermitted, size: "words" };

function assumedFigure({ assumedTempC, noAssumedTempReason: reason }: TakeoffResult): ReadoutFigure {
	if (assumedTempC !== null) return { label: labels.assumed, value: formatNumber(assumedTempC), unit: "°C" };
	const note = isBarred(reason) ? words.notPermitted : words.whyFullThrust[reason ?? "noData"];
	return { label: labels.assumed, value: words.fullThrust.toUpperCase(), note, size: "words" };
}

function settingsOf(result: TakeoffResult, sheetTrim: number | undefined): ReadoutFigure[] {
	const rating = ratingOf(result);
	const thrust = rating && { label: rating.label, value: rating.valueLabel };
	const flaps = { label: labels.flaps, value: result.flap };
	if (result.invalidReason === "overweight") {
		return applicable([thrust, isBarred(result.noAssumedTempReason) && NOT_PERMITTED, flaps]);
	}
	const outputs = (byCg: boolean) =>
		result.outputLabels.filter(({ needsCg }) => needsCg === byCg).map((output) => outputFigure(result, output));
	// The database's own trim knows the flap and the thrust, which the loadsheet's does not.
	const trims = outputs(true);
	if (trims.length === 0 && sheetTrim !== undefined) {
		trims.push({ label: labels.trim, value: formatNumber(sheetTrim, 1), unit: words.trimUnit });
	}
	return applicable<ReadoutFigure>([
		thrust,
		assumedFigure(result),
		...outputs(false),
		flaps,
		{ ...speedFigure(labels.v1, result.v1Sel), tone: result.valid ? undefined : "danger" },
		speedFigure(labels.vr, result.vr),
		speedFigure(labels.v2, result.v2),
		...trims,
	]);
}

function distancesOf(result: TakeoffResult, unit: LengthUnit): ReadoutFigure[] {
	const tod = takeoffDistance(result, "tod", unit);
	const asd = takeoffDistance(result, "asd", unit);
	const field = requiredField(result, unit);
	return applicable<ReadoutFigure>([
		tod && { label: labels.balanced, value: String(result.v1Bal), unit: "kt" },
		tod && wholeFigure(labels.tod, tod.needed, unit, tod.margin < 0),
		asd && wholeFigure(labels.asd, asd.needed, unit, asd.margin < 0),
		asd && marginFigure(labels.stopMargin, asd.margin, unit),
		field && wholeFigure(labels.required, field.needed, unit),
		field && wholeFigure(labels.field, field.limit, unit),
		field && marginFigure(labels.fieldMargin, field.margin, unit),
	]);
}

function engineOutOf({ input: { runway, elevationFt } }: TakeoffResult) {
	const { engineOutProcedure, accelerationHeightFt: heightFt } = runway;
	const altitude = heightFt !== undefined && `${formatNumber(elevationFt + heightFt, 0, "up")} ft`;
	return joined([altitude && words.accelerationAltitude(altitude), engineOutProcedure]) || undefined;
}

function ownReminders(result: TakeoffResult, { remarks }: ReadoutContext, unit: LengthUnit) {
	const { assumedTempC, highestAssumedTempC: highestC, noAssumedTempReason: reason, input } = result;
	const added = (input.addedObstacles ?? []).map(({ heightFt, distanceM }) =>
		words.obstacle(`${formatNumber(heightFt, 0, "up")} ft`, formatQuantity(distanceM, unit, "down")),
	);
	return applicable<Flag>([
		!result.obstaclesChecked && caution(words.obstaclesUnchecked),
		added.length > 0 && caution(words.addedObstacles(added)),
		assumedTempC !== null &&
			highestC !== null &&
			highestC > assumedTempC && { label: words.highest(celsius(highestC)) },
		typeof input.macPct === "number" && { label: words.cg(formatNumber(input.macPct, 1), !!remarks.typedCg) },
		// The heading already names a contaminant.
		isBarred(reason) && reason !== "contaminated" && { label: words.barredBy[reason] },
	]);
}

export function takeoffReadout(result: TakeoffResult, context: ReadoutContext, units: Units): Readout {
	const { input, limitWeightKg: limitKg, weightMarginKg: marginKg, limitCode: code } = result;
	const overweight = result.invalidReason === "overweight";
	const { weight, margin, figures } = weighAgainst(input.weightKg, { limitKg, marginKg, code }, units.mass);
	const excess = margin === undefined ? words.noWeightWorks : text.results.overweightBy(quantity(-margin, units.mass));
	return readoutOf(result, context, units, {
		place: words.place(input.runway.ident ?? "", input.intersection, !!input.shortening),
		length: `TORA ${formatQuantity(result.declared.toraM, units.length, "down")}`,
		weight,
		overweight,
		faults: overweight ? [{ title: excess, detail: words.overweightHint }] : [],
		settings: settingsOf(result, context.remarks.trim),
		details: [...figures, ...distancesOf(result, units.length)],
		engineOut: engineOutOf(result),
		reminders: ownReminders(result, context, units.length),
	});
}
