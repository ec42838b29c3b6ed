import type { z } from "zod";

import type { LoadingData } from "../database";
import type { LandingResult } from "../landing";
import type { LoadsheetResult } from "../loadsheet";
import type { ChosenOption } from "../options";
import type { savedRecordSchema } from "../records";
import type { TakeoffResult } from "../takeoff";

import type { Format1Landing, Format1Loadsheet, Format1Record, Format1Takeoff } from "./record";
import {
	CREW_STATION,
	SWITCH_KEYS,
	SWITCHES,
	type Switches,
	switchValue,
	upgradeLoading,
	upgradeSwitches,
} from "./upgrade-database";

const chosenOptions = (switches: Switches): ChosenOption[] =>
	SWITCH_KEYS.flatMap((key) => {
		const state = switches[key];
		if (state === undefined) return [];
		const { id, label, usual } = SWITCHES[key];
		const value = switchValue(SWITCHES[key], state);
		return { id, label, value: value.id, valueLabel: value.label, isDefault: value === usual };
	});

const NOT_RECORDED = { windLimits: null, runwayCode: null, outputs: {}, outputLabels: [] };

function upgradeTakeoff({ input: { antiIce, packsOn, ...input }, ...result }: Format1Takeoff): TakeoffResult {
	return {
		...result,
		...NOT_RECORDED,
		input: { ...input, options: upgradeSwitches({ antiIce, packsOn }) },
		options: chosenOptions({ antiIce, packsOn }),
		ratingOption: null,
		requiredM: null,
		field: null,
	};
}

function upgradeLanding({ input: { reversers, ...input }, ...result }: Format1Landing): LandingResult {
	return {
		...result,
		...NOT_RECORDED,
		input: { ...input, options: upgradeSwitches({ reversers }) },
		options: chosenOptions({ reversers }),
		// The limit that the record showed when it was saved.
		maxWeightKg: result.limitWeightKg,
		maxWeightCode: result.limitCode,
		maxWeightMarginKg: result.weightMarginKg,
	};
}

function upgradeLoadsheet(result: Format1Loadsheet, loading: LoadingData): LoadsheetResult {
	const count = result.input.crew;
	return {
		...result,
		input: { ...result.input, crew: { [CREW_STATION]: count } },
		crew: loading.crew.map(({ id, label, inDow }) => ({ id, label, inDow, count, changeKg: result.crewChangeKg })),
		holds: result.holds.map((hold) => ({
			...hold,
			bagCount: 0,
			partsKg: { bags: 0, baggage: 0, cargo: hold.massKg, mail: 0, ballast: 0 },
		})),
		options: [],
		optionsKg: 0,
		extraFuelKg: null,
		extraFuelLimiting: null,
	};
}

/** Nothing is calculated again: every figure stays as it was saved, and what format 1 did not hold is empty. */
export function upgradeFormat1Record(record: Format1Record): z.input<typeof savedRecordSchema> {
	const format = 2;
	if (record.kind === "takeoff") return { ...record, format, result: upgradeTakeoff(record.result) };
	if (record.kind === "landing") return { ...record, format, result: upgradeLanding(record.result) };
	const { balance, result, lastMinute } = record;
	const loading = upgradeLoading(balance.loading);
	return {
		...record,
		format,
		balance: { ...balance, loading },
		result: upgradeLoadsheet(result, loading),
		lastMinute: lastMinute && { ...lastMinute, before: upgradeLoadsheet(lastMinute.before, loading) },
	};
}
