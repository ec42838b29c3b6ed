import { z } from "zod";

import { daySchema, icaoSchema, label } from "./common";

export const flightSchema = z.object({
	number: label(10).toUpperCase(),
	date: daySchema,
	departure: icaoSchema,
	destination: icaoSchema,
});

export type Flight = z.infer<typeof flightSchema>;
