import { z } from "zod";

import { idSchema, instantSchema, sha256Schema } from "./common";
import { packageFileSchema } from "./package";
import { reviewSchema } from "./review";

/** What the sender takes for granted. If it does not hold, nothing is published. */
export const publishConditionsSchema = z.object({
	/** The package that the upload is meant to be a version of. */
	newVersionOf: idSchema.optional(),
	/** The checksum of the version in use, or `nothing`. */
	replaces: z.union([sha256Schema, z.literal("nothing")], 'must be a checksum or "nothing"').optional(),
	/** The sender has checked a database's suspect cells against the manual. That is recorded in their name. */
	confirmSuspects: z.enum(["true", "false"]).optional(),
});

const confirmationSchema = z.object({ by: z.string(), at: instantSchema, suspectCount: z.int() });

/** A file in use, as an admin sees it. */
export const publishedFileSchema = packageFileSchema.and(z.object({ confirmation: confirmationSchema.optional() }));

const effectSchema = z.object({
	/** The version that was in use. */
	replaces: packageFileSchema.nullable(),
	/** The registrations whose crews get the file, or `null` if everyone does. */
	aircraft: z.array(z.string()).nullable(),
	/** Those among them whose app is too old to read it. */
	outdatedUsers: z.array(z.string()),
	/** No reason to refuse the file, but the admin should read these: a column that is left out, for one. */
	warnings: z.array(z.string()),
});

export const publishReplySchema = effectSchema.extend({ file: packageFileSchema });

const runwayChangeSchema = z.object({
	/** Such as `LFPG 09R`. */
	runway: z.string(),
	kind: z.enum(["longer", "changed", "new", "removed"]),
	details: z.array(z.string()),
});

/** In the order of their kinds. A long list is cut, and `count` is of them all. */
const runwayChangesSchema = z.object({ count: z.int(), first: z.array(runwayChangeSchema) });

/** What publishing a file would do. */
export const publishPreviewSchema = effectSchema.extend({
	title: z.string(),
	version: z.string(),
	runwayChanges: runwayChangesSchema.optional(),
	/** Of a database, against the version that it replaces. */
	review: reviewSchema.optional(),
	/** Whether publishing needs `confirmSuspects`. */
	needsConfirmation: z.boolean(),
});

export type PublishConditions = z.infer<typeof publishConditionsSchema>;
export type PublishedFile = z.infer<typeof publishedFileSchema>;
export type PublishEffect = z.infer<typeof effectSchema>;
export type PublishReply = z.infer<typeof publishReplySchema>;
export type PublishPreview = z.infer<typeof publishPreviewSchema>;
export type RunwayChange = z.infer<typeof runwayChangeSchema>;
export type RunwayChanges = z.infer<typeof runwayChangesSchema>;
