import { type Conditions, NIL_CODE, type Surface } from "@/contract/conditions";
import type { DatabaseFile, Restrictions, RunwayTables } from "@/contract/database";
import type { ChosenOption } from "@/contract/options";
import {
	type InputRefusal,
	isRefusal,
	type NilBrakingRefusal,
	type OptionRefusal,
	type PenaltyRefusal,
	type RunwayBar,
} from "@/contract/refusal";

import { type Choice, chooseOptions } from "../options";
import type { Choices } from "../tables/terms";

import { leastCodeOf, matrixCode, runwayCodeOf, surfaceOf } from "./codes";

type Runway = { surface: Surface; rwycc: number };
type Bar = PenaltyRefusal | OptionRefusal | NilBrakingRefusal;

/** The state of the aircraft and of the runway: what chooses the terms of a formula, the flap and the braking aside. */
export type Configuration = {
	choices: Choices & Runway;
	/** The runway is reported worse than its surface. */
	isDowngraded: boolean;
	options: ChosenOption[];
	/** Why the aircraft may not use the runway in this state, whatever the tables say. */
	bar: Bar | undefined;
	barsAssumedTemp: "penalty" | "option" | null;
};

/** Equal for two inputs only if they have the same configuration. */
export const configurationKey = (input: Conditions) =>
	JSON.stringify([surfaceOf(input), matrixCode(input), runwayCodeOf(input), input.options, input.melPenalties]);

function runwayBar({ surfaces: allowed }: Restrictions, { surface, rwycc }: Runway): RunwayBar | undefined {
	if (!allowed) return undefined;
	const leastCode = leastCodeOf(allowed);
	if (!allowed.includes(surface)) return { reason: "surface", allowed, leastCode };
	return rwycc < leastCode ? { reason: "runwayCode", allowed, leastCode } : undefined;
}

/** Two items with one code are refused, since the tables give the cost of one. */
function penaltyBar({ penalties = {} }: DatabaseFile, codes: string[], runway: Runway): PenaltyRefusal | undefined {
	for (const code of codes) {
		if (!Object.hasOwn(penalties, code)) return { refused: "PENALTY", code, reason: "unknown" };
		const bar = runwayBar(penalties[code]!, runway);
		if (bar) return { refused: "PENALTY", code, ...bar };
		if (codes.indexOf(code) !== codes.lastIndexOf(code)) return { refused: "PENALTY", code, reason: "twice" };
	}
	return undefined;
}

function optionBar(options: Choice<Restrictions>[], runway: Runway): OptionRefusal | undefined {
	for (const { chosen, value } of options) {
		const bar = runwayBar(value, runway);
		if (bar) return { refused: "OPTION", option: chosen, ...bar };
	}
	return undefined;
}

export function configure(file: DatabaseFile, section: RunwayTables, input: Conditions): Configuration | InputRefusal {
	const options = chooseOptions(section.options, input.options);
	if (isRefusal(options)) return options;
	const penalty = input.melPenalties;
	const runway = { surface: surfaceOf(input), rwycc: runwayCodeOf(input) };
	const byOption = options.some(({ value }) => value.noAssumedTemp) ? "option" : null;
	return {
		choices: { ...Object.fromEntries(options.map(({ chosen }) => [chosen.id, chosen.value])), ...runway, penalty },
		isDowngraded: runway.rwycc < matrixCode(input),
		options: options.map(({ chosen }) => chosen),
		bar:
			penaltyBar(file, penalty, runway) ??
			optionBar(options, runway) ??
			(runway.rwycc === NIL_CODE ? { refused: "NIL_BRAKING" } : undefined),
		barsAssumedTemp: penalty.some((code) => file.penalties?.[code]?.noAssumedTemp) ? "penalty" : byOption,
	};
}
