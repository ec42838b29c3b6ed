import { z } from "zod";

import { fleetSchema, operatorSchema, roleSchema, signInRequestSchema, userSchema } from "./account";
import { aircraftSchema } from "./aircraft";
import { idSchema, label, typeCodeSchema } from "./common";
import type { PackageKind } from "./package";
import { syncFactsSchema } from "./tablet";

const MIN_PASSWORD_LENGTH = 8;

export const MAX_DOCUMENT_MB = 100;
const MAX_DATA_FILE_MB = 50;
/** A tablet lays Markdown out whole, where it reads a PDF page by page. */
export const MAX_MARKDOWN_MB = 1;

export const megabytes = (count: number) => count * 1024 * 1024;
export const maxUploadMb = (kind: PackageKind) => (kind === "document" ? MAX_DOCUMENT_MB : MAX_DATA_FILE_MB);
export const maxUploadBytes = (kind: PackageKind) => megabytes(maxUploadMb(kind));

export const passwordSchema = z
	.string()
	.min(MIN_PASSWORD_LENGTH, `must have at least ${MIN_PASSWORD_LENGTH} characters`)
	.max(200);

export const newOperatorSchema = z.object({
	code: signInRequestSchema.shape.operatorCode
		.toUpperCase()
		.regex(/^[A-Z0-9_-]*$/, "may hold only letters, digits, - and _"),
	name: label(120),
	units: operatorSchema.shape.units,
});

export const newUserSchema = z.strictObject({
	username: signInRequestSchema.shape.username,
	password: passwordSchema,
	role: roleSchema,
	fleetIds: z.array(idSchema).max(500),
});

/** What is left out stays as it is. Disabling a user, or a new password, ends their sessions. */
export const userChangeSchema = newUserSchema
	.omit({ username: true })
	.extend({
		disabled: z.boolean(),
		/** The user as the sender last read them. If they have changed since, the change is refused. */
		expected: userSchema.pick({ role: true, fleetIds: true, disabled: true }),
	})
	.partial();

export const listedUserSchema = userSchema.extend({ lastSync: syncFactsSchema.nullable() });

export const fleetRequestSchema = fleetSchema.omit({ id: true });

export const fleetEditSchema = fleetRequestSchema.extend({ expected: fleetRequestSchema.optional() });

export const aircraftRequestSchema = aircraftSchema.omit({ id: true, operatorId: true });

/** With no `limits`, the aircraft keeps its own: `{}` removes them. */
export const aircraftEditSchema = aircraftRequestSchema.extend({
	/** The aircraft as the sender last read it. If it has changed since, the edit is refused. */
	expected: aircraftRequestSchema.optional(),
});

const version = label(40);

/** Says which package an upload is a version of. A document's format is read from its content. */
export const publishRequestSchema = z.discriminatedUnion("kind", [
	z.object({
		kind: z.literal("database"),
		/** Tells apart the databases of one type, such as two thrust ratings. The type and version are in the file. */
		variant: z.string().trim().max(40).optional(),
	}),
	z.object({ kind: z.literal("airports"), version }),
	z.object({ kind: z.literal("mel"), typeCode: typeCodeSchema, version }),
	z.object({ kind: z.literal("checklists"), typeCode: typeCodeSchema, version }),
	z.object({ kind: z.literal("document"), manual: label(120), title: label(200), version }),
]);

const rawReports = z.array(z.string().max(20_000)).max(10_000).optional();

/** One report in each string, as it was issued. */
export const weatherFeedSchema = z.strictObject({
	metars: rawReports,
	tafs: rawReports,
	notams: rawReports,
	/** NOTAMs that no longer hold, as they were posted. A NOTAMC cannot name one that has no number. */
	withdrawnNotams: rawReports,
});

export const weatherFeedReplySchema = z.object({
	/** How many reports were read. One that is older than the report held counts, and changes nothing. */
	accepted: z.int(),
	/** One line for each report that could not be read. It does not stop the others. */
	problems: z.array(z.string()),
});

export type NewOperator = z.infer<typeof newOperatorSchema>;
export type NewUser = z.infer<typeof newUserSchema>;
export type ListedUser = z.infer<typeof listedUserSchema>;
export type UserChange = z.infer<typeof userChangeSchema>;
export type FleetRequest = z.infer<typeof fleetRequestSchema>;
export type FleetEdit = z.infer<typeof fleetEditSchema>;
export type AircraftEdit = z.infer<typeof aircraftEditSchema>;
export type AircraftRequest = z.infer<typeof aircraftRequestSchema>;
export type PublishRequest = z.infer<typeof publishRequestSchema>;
export type WeatherFeed = z.infer<typeof weatherFeedSchema>;
export type WeatherFeedReply = z.infer<typeof weatherFeedReplySchema>;
