import { z } from "zod";

import { idSchema, instantSchema, sha256Schema } from "./common";

/** The highest format of published file that this version of the app reads. */
export const READS_FORMAT = 2;

/** The headers in which a tablet says what it is and holds, as it asks for the manifest. The first release sends none. */
export const tabletReportSchema = z
	.object({
		"app-version": z.string().regex(/^[\w.+-]{1,40}$/, "must be a version, such as 1.2.0"),
		"reads-format": z.coerce.number().int().min(1).max(1000),
		// These three are from the manifest that it holds.
		"held-data-stamp": sha256Schema,
		"held-revision": idSchema,
		"held-revised-at": instantSchema,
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
