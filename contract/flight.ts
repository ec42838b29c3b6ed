import { z } from "zod";

import { userSchema } from "./account";
import { daySchema, icaoSchema, idSchema, instantSchema, label } from "./common";

export const flightSchema = z.object({
	number: label(10).toUpperCase(),
	date: daySchema,
	departure: icaoSchema,
	destination: icaoSchema,
});

/** It outlasts any correction. A flight that was entered on several tablets has one from each. */
export const flightIdSchema = z.string().min(1).max(60);

/** All that can be corrected. The higher revision wins, and on a tie the server's, so that no clock decides. */
export const planSchema = z.object({
	flight: flightSchema,
	aircraft: z.object({ id: idSchema, registration: z.string().max(12) }).nullable(),
	revision: z.int().nonnegative().max(1e6),
});

export const memberSchema = userSchema.pick({ id: true, username: true });

export const MAX_NAME_LENGTH = 60;

/** A pilot's word on a loadsheet. Marks are only ever added. */
export const markSchema = z.object({
	id: idSchema,
	kind: z.enum(["received", "accepted", "picked"]),
	recordId: idSchema,
	/** For a pick, the sheets that were in conflict. */
	among: z.array(idSchema).max(50).optional(),
	userId: idSchema,
	/** As signed. */
	name: label(MAX_NAME_LENGTH),
	at: instantSchema,
});

/** A flight as the server holds it for its dispatchers and crew. */
export const sharedFlightSchema = z.object({
	ids: z.array(flightIdSchema).min(1),
	plan: planSchema,
	dispatchers: z.array(memberSchema),
	crew: z.array(memberSchema),
	/** Every loadsheet that has reached the server. */
	sheetIds: z.array(idSchema),
	/** In the order in which they arrived. */
	marks: z.array(markSchema),
});

/** What takeoff and landing take from a loadsheet. The weights are unrounded. */
export const sheetFiguresSchema = z.object({
	/** `null` for a draft. */
	recordId: idSchema.nullable(),
	edition: z.int(),
	/** How many last-minute changes it has. */
	changes: z.int(),
	standing: z.enum(["preliminary", "blocked", "final"]),
	towKg: z.number(),
	lwKg: z.number(),
	trim: z.number().nullable(),
	/** At takeoff. */
	macPct: z.number().nullable(),
});

export const landingRoleSchema = z.enum(["destination", "return", "alternate"]);

export type Flight = z.infer<typeof flightSchema>;
export type Plan = z.infer<typeof planSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Mark = z.infer<typeof markSchema>;
export type SharedFlight = z.infer<typeof sharedFlightSchema>;
export type SheetFigures = z.infer<typeof sheetFiguresSchema>;
export type LandingRole = z.infer<typeof landingRoleSchema>;

/** Flights that were entered apart are one if this is the same. */
export const flightKey = ({ number, date, departure }: Flight) => `${date}/${number.replaceAll(" ", "")}/${departure}`;

/** The first release gave a flight no id, so every tablet and the server derive the same one. */
export const releasedFlightId = ({ date, number, departure, destination }: Flight) =>
	[date, number, departure, destination].join("/");
