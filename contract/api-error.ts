import { z } from "zod";

export const API_ERROR_STATUS = {
	INVALID: 400,
	INVALID_CREDENTIALS: 401,
	SESSION_ENDED: 401,
	ACCOUNT_DISABLED: 403,
	FORBIDDEN: 403,
	NOT_FOUND: 404,
	CONFLICT: 409,
	TOO_LARGE: 413,
	TOO_MANY_ATTEMPTS: 429,
	SERVER_FAULT: 500,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUS;

/**
 * The body of every refusal. The app acts on `code`, never on the status alone:
 * a hotel's Wi-Fi page answers 403 too.
 */
export const apiErrorSchema = z.object({
	code: z.enum(Object.keys(API_ERROR_STATUS) as [ApiErrorCode, ...ApiErrorCode[]]),
	message: z.string(),
	/** One line for each fault, with its place and its cause. */
	problems: z.array(z.string()).optional(),
});

export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
