import { z } from "zod";

import { idSchema, label, typeCodeSchema } from "./common";

export const aircraftSchema = z.object({
	id: idSchema,
	operatorId: idSchema,
	fleetId: idSchema,
	registration: label(12).toUpperCase(),
	typeCode: typeCodeSchema,
	/** The id of a published database, which stays the same from one version to the next. */
	perfDbId: idSchema.nullable(),
	/** Dry operating weight, in kg. */
	dow: z.number().positive(),
	/** Dry operating index. */
	doi: z.number(),
	engine: z.string().trim().max(60),
	notes: z.string().trim().max(500),
});

export type Aircraft = z.infer<typeof aircraftSchema>;
