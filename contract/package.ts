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
	published.extend({ kind: z.literal("document"), manual: z.string(), format: z.enum(["pdf", "md"]) }),
]);

/** All that one user may see: the aircraft of their fleets, with those aircraft's files and open deferrals. */
export const manifestSchema = z.object({
	format: z.literal(1),
	user: userSchema,
	operator: operatorSchema,
	fleets: z.array(fleetSchema),
	aircraft: z.array(aircraftSchema),
	files: z.array(packageFileSchema),
	deferrals: z.array(deferralSchema),
});

export type PackageFile = z.infer<typeof packageFileSchema>;
export type PackageKind = PackageFile["kind"];
export type PackageFileOf<Kind extends PackageKind> = Extract<PackageFile, { kind: Kind }>;
export type Manifest = z.infer<typeof manifestSchema>;
