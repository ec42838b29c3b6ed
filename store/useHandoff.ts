import { z } from "zod";

import { icaoSchema, idSchema, instantSchema } from "@/contract/common";
import { newId } from "@/services/device";

import { createUserStore } from "./persisted";

const SCOPES_KEPT = 40;

export const sheetStateSchema = z.object({
	sheetId: idSchema,
	edition: z.int(),
	standing: z.enum(["preliminary", "blocked", "final"]),
	towKg: z.number(),
	lwKg: z.number(),
	trim: z.number().nullable(),
});

/** Each sending has an id of its own, so that a screen takes it once, even if the figures are the same. */
const sentSheetSchema = sheetStateSchema.extend({ sendId: idSchema });

const takeoffLimitSchema = z.object({
	recordId: idSchema,
	limitWeightKg: z.number(),
	limitCode: z.string(),
	airport: icaoSchema,
	runway: z.string(),
	intersection: z.string().nullable(),
	at: instantSchema,
});

const handoffSchema = z.object({
	/** The loadsheet as it stands now; `null` while it has no weights. */
	sheet: sheetStateSchema.nullable(),
	sheetForTakeoff: sentSheetSchema.nullable(),
	sheetForLanding: sentSheetSchema.nullable(),
	/** From the latest valid takeoff that was saved. */
	takeoffLimit: takeoffLimitSchema.nullable(),
});

export type SheetState = z.infer<typeof sheetStateSchema>;
export type SentSheet = z.infer<typeof sentSheetSchema>;
export type TakeoffLimit = z.infer<typeof takeoffLimitSchema>;
export type Handoff = z.infer<typeof handoffSchema>;

const NOTHING: Handoff = {
	sheet: null,
	sheetForTakeoff: null,
	sheetForLanding: null,
	takeoffLimit: null,
};

/** By scope key, the last changed last. */
const useHandoffs = createUserStore<Record<string, Handoff>>({
	name: "handoffs",
	format: 1,
	schema: z.record(z.string(), handoffSchema),
	initial: {},
});

/** What the modules have handed each other within one scope: see `useScopeKey`. */
export const useHandoff = (scope: string): Handoff => useHandoffs((handoffs) => handoffs[scope] ?? NOTHING);

export const useTakeoffLimit = (scope: string) => useHandoffs((handoffs) => handoffs[scope]?.takeoffLimit ?? null);

function change(scope: string, part: Partial<Handoff>): void {
	const { [scope]: handoff = NOTHING, ...others } = useHandoffs.getState();
	const changed = { ...handoff, ...part };
	if (JSON.stringify(changed) === JSON.stringify(handoff)) return;
	const kept = Object.entries(others).slice(1 - SCOPES_KEPT);
	useHandoffs.setState(Object.fromEntries([...kept, [scope, changed]]), true);
}

/** Weight & Balance calls this whenever the sheet changes. The same figures again change nothing. */
export const reportSheet = (scope: string, sheet: SheetState | null) => change(scope, { sheet });

export function sendSheet(scope: string, sheet: SheetState, to: "takeoff" | "landing"): void {
	const sent = { ...sheet, sendId: newId() };
	change(scope, to === "takeoff" ? { sheet, sheetForTakeoff: sent } : { sheet, sheetForLanding: sent });
}

export const reportTakeoffLimit = (scope: string, takeoffLimit: TakeoffLimit) => change(scope, { takeoffLimit });

export function withdrawTakeoffLimit(recordId: string): void {
	for (const [scope, { takeoffLimit }] of Object.entries(useHandoffs.getState())) {
		if (takeoffLimit?.recordId === recordId) change(scope, { takeoffLimit: null });
	}
}
