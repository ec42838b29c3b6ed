import { z } from "zod";

import { aircraftSchema } from "../aircraft";
import { idSchema, instantSchema, sha256Schema } from "../common";
import { flightIdSchema, flightSchema, landingRoleSchema, sheetFiguresSchema } from "../flight";

export const RECORD_FORMAT = 2;

/** A runway as the operator published it, before any shortening or temporary obstacle. */
const publishedRunwaySchema = z.object({
	toraM: z.number(),
	ldaM: z.number(),
	obstacles: z.int(),
	/** Differs when anything but its drawing does. */
	digest: z.string(),
});

/** Every SNOWTAM has the same id, so its start tells one from the next. */
const noticeRefSchema = z.object({ id: z.string(), start: instantSchema.nullable() });

/** What a takeoff or a landing was held against when it was saved. */
export const heldAgainstSchema = z.object({
	sheet: sheetFiguresSchema.nullable(),
	/** `null` for a runway that was typed by hand. */
	runway: publishedRunwaySchema.nullable(),
	/** The runway's closures, shortenings and condition reports that the tablet held. */
	notices: z.array(noticeRefSchema),
	/** Of the inputs and remarks, to tell that what is on screen has been saved. */
	digest: z.string(),
	/** Only a landing has one. */
	role: landingRoleSchema.optional(),
});

/** What every saved calculation and loadsheet holds. The first release's lack the optional fields. */
export const recordHeaderSchema = z.object({
	format: z.literal(RECORD_FORMAT),
	id: idSchema,
	userId: idSchema,
	username: z.string(),
	createdAt: instantSchema,
	appVersion: z.string(),
	aircraft: z.object({
		id: idSchema,
		registration: z.string(),
		typeCode: z.string(),
		limits: aircraftSchema.shape.limits,
	}),
	/** Work done with no flight has one too, which a flight entered later can take over. */
	flightId: flightIdSchema.optional(),
	/** As it was entered at the time. */
	flight: flightSchema.nullable(),
	/** The flight's loadsheets that the tablet knew of. A loadsheet supersedes them all. */
	earlierSheetIds: z.array(idSchema).optional(),
	heldAgainst: heldAgainstSchema.optional(),
	database: z.object({
		id: idSchema,
		version: z.string(),
		variant: z.string().optional(),
		checksum: sha256Schema,
		forFlight: z.boolean(),
	}),
	/** The aircraft's open deferrals at the time. */
	deferrals: z.array(z.object({ number: z.string(), title: z.string(), perfPenalty: z.string().optional() })),
	/** Only a valid record can be shared. */
	valid: z.boolean(),
});

export type NoticeRef = z.infer<typeof noticeRefSchema>;
export type PublishedRunway = z.infer<typeof publishedRunwaySchema>;
export type RecordHeader = z.infer<typeof recordHeaderSchema>;
