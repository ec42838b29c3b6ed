import { z } from "zod";

import { type Units, unitsSchema } from "@/contract/units";

import { createDeviceStore, createUserStore } from "./persisted";

const themeSchema = z.enum(["system", "light", "dark"]);

export type ThemeChoice = z.infer<typeof themeSchema>;

/** The theme belongs to the device, so that it holds on the sign-in screen too. */
export const usePreferences = createDeviceStore<{ theme: ThemeChoice }>({
	name: "preferences",
	format: 1,
	schema: z.object({ theme: themeSchema }),
	initial: { theme: "system" },
});

export const setTheme = (theme: ThemeChoice) => usePreferences.setState({ theme });

/** Only the units that this user has changed: `useUnits` lays them over the operator's. */
export const useChosenUnits = createUserStore<Partial<Units>>({
	name: "units",
	format: 1,
	schema: unitsSchema.partial(),
	initial: {},
});

export const setUnits = (units: Partial<Units>) => useChosenUnits.setState(units);
