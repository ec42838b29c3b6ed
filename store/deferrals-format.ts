import { z } from "zod";

import { idSchema, instantSchema } from "@/contract/common";
import { deferralSchema } from "@/contract/mel";
import type { StoredFormat } from "@/contract/stored";

/** To clear, the deferral's `entryIds` are all that the crew had seen of the item. */
export const deferralChangeSchema = z.object({
	action: z.enum(["defer", "clear"]),
	deferral: deferralSchema,
	/** Of a clear. The first release's server goes by this, as it knows no entries. */
	madeAt: instantSchema.optional(),
});

const format1ChangeSchema = deferralChangeSchema.extend({
	madeBy: idSchema,
	state: z.enum(["waiting", "sent", "refused"]),
});

const deferralsSchema = z.object({
	/** By aircraft id, the deferrals that the server last had open, whoever synced. */
	published: z.record(z.string(), z.array(deferralSchema)),
	/** Format 1 queued its changes here. They move to the outbox as the app starts. */
	changes: z.array(format1ChangeSchema).optional(),
});

export type DeferralChange = z.infer<typeof deferralChangeSchema>;
export type DeferralsState = z.infer<typeof deferralsSchema>;

export const DEFERRALS_FORMAT: StoredFormat<DeferralsState> = { format: 2, schema: deferralsSchema };
