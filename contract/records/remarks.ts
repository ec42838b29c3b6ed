import { z } from "zod";

import { idSchema, instantSchema } from "../common";
import { notamSchema } from "../weather";

export const WEATHER_FIELDS = ["wind", "oat", "qnh"] as const;

const beforeAndAfter = z.tuple([z.number(), z.number()]).optional();

const noticeCaution = z.object({
	runway: z.string(),
	notam: notamSchema.pick({ id: true, start: true, end: true, endKind: true }),
});

/** Something that the crew must acknowledge. It holds all that is shown of it, and is another as soon as that differs. */
export const cautionSchema = z.discriminatedUnion("kind", [
	z.object({
		kind: z.enum(["weight", "sheetChanged", "sheetBlocked", "cg", "oat", "qnh", "codeUpgrade"]),
		/** In kg, %MAC, °C or hPa, or a runway condition code. */
		entered: z.number(),
		/** `null` where the source has none. */
		expected: z.number().nullable(),
		/** What else has changed in a loadsheet. */
		trim: beforeAndAfter,
		macPct: beforeAndAfter,
	}),
	z.object({ kind: z.enum(["wind", "airport"]), entered: z.string(), expected: z.string() }),
	z.object({
		kind: z.literal("sheetProblem"),
		problem: z.enum(["conflict", "missing", "swapped", "outdated"]),
		recordId: idSchema.nullable(),
		entered: z.number(),
	}),
	noticeCaution.extend({ kind: z.literal("closed") }),
	noticeCaution.extend({
		kind: z.literal("shortened"),
		/** A distance in use that is longer than the notice leaves. */
		excess: z
			.object({ distance: z.enum(["toraM", "todaM", "asdaM", "ldaM"]), usedM: z.number(), leftM: z.number() })
			.optional(),
	}),
	noticeCaution.extend({ kind: z.literal("surface"), entered: z.string(), reported: z.string() }),
]);

/** What stood beside a takeoff's or a landing's figures when they were saved. */
export const remarksSchema = z.object({
	/** The loadsheet that the weight belongs to, with the number of its last-minute changes. */
	sheet: z
		.object({ edition: z.int(), changes: z.int().optional(), standing: z.enum(["preliminary", "blocked", "final"]) })
		.optional(),
	trim: z.number().optional(),
	/** The takeoff CG was typed, and is not the loadsheet's. */
	typedCg: z.literal(true).optional(),
	/** The report that these fields were filled from. */
	metar: z
		.object({ observedAt: instantSchema, sample: z.boolean(), fields: z.array(z.enum(WEATHER_FIELDS)).optional() })
		.optional(),
	/** For weather that was copied from an earlier record, when it was first saved. */
	weatherTypedAt: instantSchema.optional(),
	/** The labels of the penalties that the crew added to the deferred ones. */
	addedPenalties: z.array(z.string()).optional(),
	/** The runway was typed by hand, and is not from the airport file. */
	typedRunway: z.literal(true).optional(),
	/** The checks that were not made, for want of a recent report. */
	unchecked: z.array(z.enum(["notices", "weather"])).optional(),
	acknowledged: z.array(cautionSchema).optional(),
});

export type Caution = z.infer<typeof cautionSchema>;
export type Remarks = z.infer<typeof remarksSchema>;
