import { z } from "zod";
import { create } from "zustand";

import { landingPhaseSchema } from "@/contract/landing";

import { blankConditions, conditionsFormSchema } from "./conditions-form";
import { createDraft } from "./draft";

export const LANDING_KINDS = ["destination", "return", "alternate"] as const;
export type LandingKind = (typeof LANDING_KINDS)[number];

const landingFormSchema = conditionsFormSchema.extend({
	/** `null` is manual braking, whatever the database calls it. */
	braking: z.string().nullable(),
	reversers: z.boolean(),
	phase: landingPhaseSchema,
});

export type LandingForm = z.infer<typeof landingFormSchema>;

const blank = (icao?: string): LandingForm => ({
	...blankConditions(icao),
	braking: null,
	reversers: true,
	phase: "inFlight",
});

export const landingDrafts = {
	destination: createDraft("landing", landingFormSchema, (flight) => blank(flight?.destination)),
	return: createDraft("landing-return", landingFormSchema, (flight) => blank(flight?.departure)),
	alternate: createDraft("landing-alternate", landingFormSchema, () => blank()),
};

const useShown = create<{ kind: LandingKind }>(() => ({ kind: "destination" }));

export const useLandingKind = () => useShown(({ kind }) => kind);
export const showLanding = (kind: LandingKind) => useShown.setState({ kind });
