import { z } from "zod";

import { userSchema } from "./account";
import { idSchema, instantSchema } from "./common";
import { savedRecordSchema } from "./records";

export const crewMemberSchema = userSchema.pick({ id: true, username: true });

export const shareRequestSchema = z.object({
	record: savedRecordSchema,
	recipientIds: z.array(idSchema).min(1, "needs at least one pilot").max(500),
});

export const sharedRecordSchema = z.object({
	record: savedRecordSchema,
	senderName: z.string(),
	sharedAt: instantSchema,
});

export type CrewMember = z.infer<typeof crewMemberSchema>;
export type ShareRequest = z.infer<typeof shareRequestSchema>;
export type SharedRecord = z.infer<typeof sharedRecordSchema>;
