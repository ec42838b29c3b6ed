import { z } from "zod";

const suspectSchema = z.object({
	/** As validation writes it. */
	place: z.string(),
	/** Its configuration and axis points, to find it in the manual. */
	at: z.string(),
	/** Its sheet and cell, if the database came as a workbook. */
	cell: z.string().optional(),
	kind: z.enum(["spike", "risesWithHeat", "fallsWithLength", "braking", "surface"]),
	value: z.number(),
	/** What its neighbours suggest. */
	suggested: z.number(),
});

const cellChangeSchema = z.object({ place: z.string(), at: z.string(), from: z.string(), to: z.string() });

const answerChangeSchema = z.object({
	conditions: z.string(),
	figure: z.string(),
	/** `null` where there is no answer. */
	from: z.number().nullable(),
	to: z.number().nullable(),
	lessCautious: z.boolean(),
});

/** A long list is cut, and `count` is of them all. */
const cut = <Item extends z.ZodType>(item: Item) => z.object({ count: z.int(), first: z.array(item) });

const tableSchema = z.object({
	place: z.string(),
	when: z.string(),
	axes: z.array(z.object({ of: z.string(), points: z.array(z.number()) })),
	/** Flat, with the last axis running fastest. */
	cells: z.array(z.number().nullable()),
});

/** What an engineer should look at before a database is flown. */
export const reviewSchema = z.object({
	/** The likeliest first. */
	suspects: z.array(suspectSchema),
	suspectCount: z.int(),
	changes: z
		.object({
			since: z.string(),
			cells: cut(cellChangeSchema),
			/** The less cautious first. */
			answers: cut(answerChangeSchema).extend({ compared: z.int(), lessCautious: z.int() }),
		})
		.optional(),
	/** The tables that none of the database's own checks reads. */
	unchecked: cut(tableSchema.pick({ place: true, when: true })),
	/** Every table that has an axis, to plot. */
	tables: z.array(tableSchema),
});

export type Suspect = z.infer<typeof suspectSchema>;
export type Suspects = { count: number; first: Suspect[] };
export type CellChange = z.infer<typeof cellChangeSchema>;
export type AnswerChange = z.infer<typeof answerChangeSchema>;
export type ReviewedTable = z.infer<typeof tableSchema>;
export type Review = z.infer<typeof reviewSchema>;
