import { z } from "zod";

export const unitsSchema = z.object({
	mass: z.enum(["kg", "lb"]),
	length: z.enum(["m", "ft"]),
	pressure: z.enum(["hPa", "inHg"]),
});

export type Units = z.infer<typeof unitsSchema>;
export type MassUnit = Units["mass"];
export type LengthUnit = Units["length"];
export type PressureUnit = Units["pressure"];
