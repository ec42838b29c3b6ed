import { z } from "zod";

import { label, typeCodeSchema } from "./common";

export const checklistItemSchema = z.strictObject({
	text: label(300),
	response: z.string().trim().max(200),
	/** Shown under the item: a condition, a caution or a note. It may have several lines. */
	remarks: z.string().trim().min(1).optional(),
});

/** A checklist is known by its title, which is unique within its type. */
export const checklistSchema = z.strictObject({
	kind: z.enum(["normal", "nonnormal"]),
	title: label(120),
	/** Shown above the first item. */
	remarks: checklistItemSchema.shape.remarks,
	items: z.array(checklistItemSchema).min(1),
});

export const checklistFileSchema = z.strictObject({
	/** 2 if it has remarks, which the first release cannot show. */
	format: z.literal([1, 2]),
	typeCode: typeCodeSchema,
	checklists: z.array(checklistSchema).min(1),
});

export type Checklist = z.infer<typeof checklistSchema>;
export type ChecklistFile = z.infer<typeof checklistFileSchema>;
