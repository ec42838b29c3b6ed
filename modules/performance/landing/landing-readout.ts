import type { LandingResult } from "@/contract/landing";
import type { LandingRecord } from "@/contract/records/landing";
import type { Units } from "@/contract/units";
import { formatNumber, wholeIn } from "@/formats/figures";
import { text } from "@/i18n";

import { marginFigure, outputFigure, speedFigure, weighAgainst, wholeFigure } from "../readout/figures";
import { type Flag, type Readout, type ReadoutContext, type ReadoutFigure, readoutOf } from "../readout/readout";
import { applicable } from "../readout/reminders";
import { compareWithLimit, quantity } from "../words/margins";

import { chosenBraking, landingDistance } from "./braking";

const words = text.landing;
const labels = { ...text.results.figures, ...words.figures };

type Landing = Pick<LandingRecord, "result" | "worstCode">;

function describePhase({ phase, factor }: LandingResult) {
	const name = words.phases[phase];
	return factor === null ? name : words.factored(name, formatNumber(factor, 3).replace(/0$/, ""));
}

function faultsOf(result: LandingResult, { mass, length }: Units): Readout["faults"] {
	const braking = chosenBraking(result);
	const label = braking?.label ?? "";
	const distance = landingDistance(result, braking, length);
	const { margin } = compareWithLimit(result.input.weightKg, result.limitWeightKg, mass, !result.overweight);
	return applicable([
		result.overweight && {
			// The limit weight on screen may be a lower one, which the runway sets.
			title: words.overweightBy(text.results.overweightBy(quantity(-margin, mass)), result.limitCode),
			detail: words.overweightHint,
		},
		!distance && { title: words.settingUnavailable(label) },
		distance && distance.margin < 0 && { title: words.doesNotFit(label, quantity(-distance.margin, length)) },
	]);
}

function settingsOf({ result, worstCode }: Landing, { length }: Units) {
	const distance = landingDistance(result, chosenBraking(result), length);
	return applicable<ReadoutFigure>([
		{ label: labels.flaps, value: result.input.flap },
		speedFigure(labels.vref, result.vref),
		speedFigure(labels.vapp, result.vapp),
		distance
			? { ...wholeFigure(labels.required, distance.needed, length, distance.margin < 0), size: "hero" }
			: { label: labels.required, value: words.unavailable, size: "words", tone: "danger" },
		wholeFigure(labels.lda, wholeIn(result.ldaM, length, "down"), length),
		distance && marginFigure(labels.stopMargin, distance.margin, length),
		worstCode === null && { label: labels.worstCode, value: words.noCodeFits, size: "words", tone: "danger" },
		typeof worstCode === "number" && { label: labels.worstCode, value: String(worstCode) },
	]);
}

export function landingReadout(landing: Landing, context: ReadoutContext, units: Units): Readout {
	const { result } = landing;
	const { input, maxWeightKg: limitKg, maxWeightMarginKg: marginKg, maxWeightCode: code } = result;
	const { weight, figures } = weighAgainst(input.weightKg, { limitKg, marginKg, code }, units.mass);
	const isOwnAdditive = typeof input.vappAddKt === "number";
	return readoutOf(result, context, units, {
		place: input.runway.ident ?? "",
		length: `LDA ${quantity(wholeIn(result.ldaM, units.length, "down"), units.length)}`,
		weight,
		overweight: result.overweight,
		faults: faultsOf(result, units),
		settings: settingsOf(landing, units),
		details: [
			...figures,
			{ label: labels.braking, value: chosenBraking(result)?.label ?? "" },
			...result.outputLabels.map((output) => outputFigure(result, output)),
		],
		reminders: applicable<Flag>([
			isOwnAdditive && { label: words.ownAdditive(result.vappAddKt), signal: "accent" },
			{ label: describePhase(result), signal: result.phase === "dispatch" ? "accent" : undefined },
		]),
		defaults: isOwnAdditive ? [] : [words.additive(result.vappAddKt)],
	});
}
