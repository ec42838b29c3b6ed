import { z } from "zod";

import { idSchema } from "./common";
import { flightIdSchema, markSchema, planSchema, sharedFlightSchema } from "./flight";

/** A loadsheet's place among its flight's. It is kept when the sheet is deleted, so that no earlier one comes back. */
export const lineageSchema = z.object({
	id: idSchema,
	aircraftId: idSchema,
	edition: z.int(),
	/** How many last-minute changes it has. */
	changes: z.int(),
	sheetId: idSchema,
	/** `null` for the first release's, where a sheet follows the lower editions of its `sheetId`. */
	earlierSheetIds: z.array(idSchema).nullable(),
});

const newsSchema = z.enum(["aircraft", "route", "crew", "loadsheet", "takeoff", "landing"]);

/** All that a tablet knows of a flight besides its records, which name it by one of its ids. */
export const flightFileSchema = z.object({
	id: flightIdSchema,
	/** With `id` among them. */
	ids: z.array(flightIdSchema),
	/** `null` for work that was done with no flight entered. */
	plan: planSchema.nullable(),
	/** Those made on this tablet. */
	marks: z.array(markSchema),
	deletedSheets: z.array(lineageSchema),
	/** The server's copy, as last received. */
	shared: sharedFlightSchema.nullable(),
	/** What has arrived since the user last looked. */
	news: z.array(newsSchema),
	/** Why the server turned down this tablet's last report. */
	refusal: z.string().nullable(),
});

export type Lineage = z.infer<typeof lineageSchema>;
export type News = z.infer<typeof newsSchema>;
export type FlightFile = z.infer<typeof flightFileSchema>;
