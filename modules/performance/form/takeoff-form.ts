import { z } from "zod";

import type { TakeoffRecord } from "@/contract/records/takeoff";
import { AUTO_FLAP, type TakeoffInput } from "@/contract/takeoff";
import type { Units } from "@/contract/units";
import { readTemperature } from "@/formats/fields";
import { ok } from "@/formats/numbers";

import { blankConditions, conditionsFormSchema } from "./conditions-form";
import { createDraft } from "./draft";
import { conditionsFormOf } from "./from-record";
import { type ParsedConditions, type Gap, gapsIn, valueOf } from "./read-conditions";

const takeoffFormSchema = conditionsFormSchema.extend({
	antiIce: z.boolean(),
	packsOn: z.boolean(),
	fullThrust: z.boolean(),
	maxAssumed: z.string(),
});

export type TakeoffForm = z.infer<typeof takeoffFormSchema>;

export const takeoffDraft = createDraft<TakeoffForm>("takeoff", takeoffFormSchema, (flight) => ({
	...blankConditions(flight?.departure),
	flap: AUTO_FLAP,
	antiIce: false,
	packsOn: true,
	fullThrust: false,
	maxAssumed: "",
}));

export const mayAssume = (form: TakeoffForm) => !form.fullThrust && form.condition !== "contaminated";

/** The engine's input at the default V1, or the gaps that stand in its way. */
export function readTakeoff(form: TakeoffForm, parsed: ParsedConditions): { gaps: Gap[]; input: TakeoffInput | null } {
	const cap = mayAssume(form) && form.maxAssumed.trim() !== "" ? readTemperature(form.maxAssumed) : ok(null);
	const gaps = [...parsed.gaps, ...gapsIn([["maxAssumed", cap]])];
	if (gaps.length > 0 || !parsed.conditions) return { gaps, input: null };
	const { intersection, antiIce, packsOn, fullThrust } = form;
	return {
		gaps,
		input: {
			...parsed.conditions,
			intersection,
			antiIce,
			packsOn,
			fullThrust,
			maxAssumedTempC: valueOf<number | null>(cap),
		},
	};
}

export function takeoffFormOf(record: TakeoffRecord, units: Units): TakeoffForm {
	const { intersection, antiIce, packsOn, fullThrust, maxAssumedTempC } = record.result.input;
	return {
		...conditionsFormOf(record, units),
		intersection: intersection ?? null,
		antiIce,
		packsOn,
		fullThrust: fullThrust ?? false,
		maxAssumed: String(maxAssumedTempC ?? ""),
	};
}
