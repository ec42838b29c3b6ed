import { z } from "zod";

import { idSchema, instantSchema, label } from "./common";

export const roleSchema = z.enum(["pilot", "dispatcher", "admin"]);

export const operatorSchema = z.object({
	id: idSchema,
	code: z.string(),
	name: z.string(),
	units: z.enum(["metric", "imperial"]),
});

export const fleetSchema = z.object({ id: idSchema, name: label(60) });

export const userSchema = z.object({
	id: idSchema,
	operatorId: idSchema,
	username: z.string(),
	role: roleSchema,
	fleetIds: z.array(idSchema),
	disabled: z.boolean(),
	createdAt: instantSchema,
});

/** The operator code and the username are matched in any case. */
export const signInRequestSchema = z.object({
	operatorCode: label(20),
	username: label(60),
	password: z.string().min(1, "is required").max(200),
});

export const signInReplySchema = z.object({
	token: z.string(),
	role: roleSchema,
	fleetIds: z.array(idSchema),
	expiresAt: instantSchema,
	user: userSchema,
	operator: operatorSchema,
});

export type Role = z.infer<typeof roleSchema>;
export type Operator = z.infer<typeof operatorSchema>;
export type Fleet = z.infer<typeof fleetSchema>;
export type User = z.infer<typeof userSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type SignInReply = z.infer<typeof signInReplySchema>;
