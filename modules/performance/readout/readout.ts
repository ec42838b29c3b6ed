import type { Signal, Tone } from "@/constants/palettes";
import type { LandingResult } from "@/contract/landing";
import type { RecordHeader } from "@/contract/records/header";
import type { Remarks } from "@/contract/records/remarks";
import type { TakeoffResult } from "@/contract/takeoff";
import type { Units } from "@/contract/units";
import { text } from "@/i18n";

import { describeCaution } from "../words/caution";
import { describeSurface, describeWeather } from "../words/figures";
import { quantity } from "../words/margins";

import { type ComparisonCodes, comparisonCodes } from "./comparison-codes";
import { describeOption, remindersOf } from "./reminders";

const words = text.results;

export type RunwayResult = TakeoffResult | LandingResult;

export type ReadoutFigure = {
	label: string;
	value: string;
	unit?: string;
	note?: string;
	tone?: Tone;
	/** A `hero` is a figure to fly by, and `words` stand in place of a number. */
	size?: "hero" | "words";
};

export type Flag = { label: string; signal?: Signal };
export type Verdict = Required<Flag>;

/** A result in the crew's words and units. The screen, the saved page and the printed card all show just this. */
export type Readout = {
	heading: string[];
	verdict: Verdict;
	weather: string[];
	/** Why the result is not valid. */
	faults: { title: string; detail?: string }[];
	/** What the crew sets, in the order of setting it. */
	settings: ReadoutFigure[];
	/** The limits and distances behind them. */
	details: ReadoutFigure[];
	engineOut?: string;
	reminders: Flag[];
	acknowledged: string[];
	/** What was left at its default. */
	defaults: string[];
	codes: ComparisonCodes;
};

/** What a result is shown with. */
export type ReadoutContext = {
	remarks: Remarks;
	deferrals: RecordHeader["deferrals"];
	databaseChecksum: string;
	/** Stands in place of "Valid": a caution is open, or the record no longer holds. */
	doubt?: Verdict;
};

function verdictOf(valid: boolean, overweight: boolean, doubt: Verdict | undefined): Verdict {
	if (!valid) return { label: words.verdicts[overweight ? "overweight" : "invalid"], signal: "danger" };
	return doubt ?? { label: words.verdicts.valid, signal: "good" };
}

type OwnParts = Pick<Readout, "faults" | "settings" | "details" | "engineOut" | "reminders"> & {
	place: string;
	length: string;
	/** In the unit on screen. */
	weight: number;
	overweight: boolean;
	defaults?: string[];
};

/** Every word comes from the one result, so that figures can never stand under another runway's name. */
export function readoutOf(result: RunwayResult, context: ReadoutContext, units: Units, own: OwnParts): Readout {
	const { place, length, weight, overweight, reminders, defaults = [], ...figures } = own;
	const { input } = result;
	const rating = "ratingOption" in result ? result.ratingOption : null;
	const options = result.options.filter(({ id }) => id !== rating);
	const changed = options.filter(({ isDefault }) => !isDefault);
	return {
		...figures,
		heading: [
			`${input.icao} ${place}`,
			length,
			describeSurface(input).toLowerCase(),
			...(input.rwycc ? [words.runwayCodes(input.rwycc)] : []),
			quantity(weight, units.mass),
		],
		verdict: verdictOf(result.valid, overweight, context.doubt),
		weather: [...describeWeather(result, units), words.database(result.perfDbVersion)],
		reminders: [
			...changed.map((option): Flag => ({ label: describeOption(option), signal: "accent" })),
			...reminders,
			...remindersOf(result, context, units),
		],
		acknowledged: (context.remarks.acknowledged ?? []).map((caution) =>
			words.reminders.acknowledged(describeCaution(caution, units)),
		),
		defaults: [...options.filter(({ isDefault }) => isDefault).map(describeOption), ...defaults],
		codes: comparisonCodes(result, context.databaseChecksum),
	};
}
