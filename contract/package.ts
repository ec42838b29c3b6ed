import { z } from "zod";

import { fleetSchema, operatorSchema, userSchema } from "./account";
import { aircraftSchema } from "./aircraft";
import { idSchema, instantSchema, sha256Schema } from "./common";
import { deferralSchema } from "./mel";

const published = z.object({
	/** Stays the same from one version to the next. */
	id: idSchema,
	title: z.string(),
	version: z.string(),
	checksum: sha256Schema,
	size: z.int(),
	publishedAt: instantSchema,
});

const publishedForType = published.extend({ typeCode: z.string() });

export const packageFileSchema = z.discriminatedUnion("kind", [
	publishedForType.extend({ kind: z.literal("database"), variant: z.string().optional(), forFlight: z.boolean() }),
	published.extend({ kind: z.literal("airports") }),
	publishedForType.extend({ kind: z.literal("mel") }),
	publishedForType.extend({ kind: z.literal("checklists") }),
	published.extend({
		kind: z.literal("document"),
		manual: z.string(),
		format: z.enum(["pdf", "md"]),
		/** Text that is shown as it stands, and not as Markdown. */
		isPlainText: z.boolean().optional(),
	}),
]);

/** The server has gone back to an earlier state, and no admin has yet confirmed its data. */
const restoreSchema = z.object({
	noticedAt: instantSchema,
	/** The user whose tablet showed it. */
	noticedBy: z.string(),
	/** The tablet that is asking holds data from the time that was undone. */
	isTabletAhead: z.boolean(),
});

/** All that one user may see: the aircraft of their fleets, with those aircraft's files and open deferrals. */
export const manifestSchema = z.object({
	format: z.literal(1),
	user: userSchema,
	operator: operatorSchema,
	fleets: z.array(fleetSchema),
	aircraft: z.array(aircraftSchema),
	files: z.array(packageFileSchema),
	deferrals: z.array(deferralSchema),
	// The first release ignores what follows, and the manifests that it stored lack it.
	/** In any fleet. */
	operatorHasAircraft: z.boolean().optional(),
	/** Changes with the aircraft and the calculation data. */
	dataStamp: sha256Schema.optional(),
	/** Names this state of the operator's data. */
	revision: idSchema.optional(),
	/** When that state began, by the server's clock. */
	revisedAt: instantSchema.optional(),
	restore: restoreSchema.optional(),
});

export type PackageFile = z.infer<typeof packageFileSchema>;
export type PackageKind = PackageFile["kind"];
export type PackageFileOf<Kind extends PackageKind> = Extract<PackageFile, { kind: Kind }>;
export type Manifest = z.infer<typeof manifestSchema>;
export type Restore = z.infer<typeof restoreSchema>;

/** All but documents: it is fetched first, and a sign-in waits for it. */
export const isCalculationData = (file: PackageFile) => file.kind !== "document";
