import { z } from "zod";

/** An input with its expected answer. The input is left unchecked here, since a case may expect a refusal. */
export const caseSchema = z.strictObject({
	name: z.string(),
	kind: z.enum(["takeoff", "landing", "loadsheet"]),
	input: z.record(z.string(), z.unknown()),
	/** Only these keys of the answer are compared. */
	expect: z.record(z.string(), z.unknown()).optional(),
	tolerance: z.record(z.string(), z.number().nonnegative()).optional(),
});

export const casesFileSchema = z.array(caseSchema);

export type Case = z.infer<typeof caseSchema>;
