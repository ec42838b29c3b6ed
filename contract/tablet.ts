import { z } from "zod";

import { idSchema, instantSchema, sha256Schema } from "./common";

/** The highest format of published file that this version of the app reads. */
export const READS_FORMAT = 2;

/** What a tablet says of itself as it asks for the manifest. The first release says nothing. */
export const tabletReportSchema = z
	.object({
		appVersion: z.string().max(40),
		readsFormat: z.coerce.number().int().min(1).max(1000),
		/** Of the manifest whose calculation data it holds whole. */
		dataStamp: sha256Schema,
		/** The `revision` and `revisedAt` of the manifest that it holds. */
		revision: idSchema,
		revisedAt: instantSchema,
	})
	.partial();

/** A user's last sync. What the first release does not report is `null`. */
export const syncFactsSchema = z.object({
	lastSyncAt: instantSchema,
	appVersion: z.string().nullable(),
	readsFormat: z.int(),
	hasCurrentData: z.boolean().nullable(),
});

export const userIdsSchema = z.object({ userIds: z.array(idSchema).max(5000) });

export type TabletReport = z.infer<typeof tabletReportSchema>;
export type SyncFacts = z.infer<typeof syncFactsSchema>;
