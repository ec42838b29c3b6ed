import { z } from "zod";

import { label, typeCodeSchema } from "./common";

/** A checklist is known by its title, which is unique within its type. */
export const checklistSchema = z.strictObject({
	kind: z.enum(["normal", "nonnormal"]),
	title: label(120),
	items: z.array(z.strictObject({ text: label(300), response: z.string().trim().max(200) })).min(1),
});

export const checklistFileSchema = z.strictObject({
	format: z.literal(1),
	typeCode: typeCodeSchema,
	checklists: z.array(checklistSchema).min(1),
});

export type Checklist = z.infer<typeof checklistSchema>;
export type ChecklistFile = z.infer<typeof checklistFileSchema>;
