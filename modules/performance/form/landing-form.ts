import { z } from "zod";

import { type Flight, type LandingRole, landingRoleSchema } from "@/contract/flight";
import { landingPhaseSchema } from "@/contract/landing";
import { createDraft, useDraft } from "@/store/drafts";

import { blankConditions, conditionsFormSchema } from "./conditions-form";
import { upgradeForm } from "./upgrade-form";

export const LANDING_KINDS = landingRoleSchema.options;

const landingFormSchema = conditionsFormSchema.extend({
	/** `null` is manual braking, whatever the database calls it. */
	braking: z.string().nullable(),
	phase: landingPhaseSchema,
	vappAdd: z.string(),
	/** In a return: for each part that the crew has changed, what Takeoff had at the time. */
	changedFrom: z.record(z.string(), z.string()),
});

export type LandingForm = z.infer<typeof landingFormSchema>;

const blank = (icao?: string): LandingForm => ({
	...blankConditions(icao),
	braking: null,
	phase: "inFlight",
	vappAdd: "",
	changedFrom: {},
});

const landingDraft = (name: string, airportOf?: (flight: Flight) => string) =>
	createDraft<LandingForm>({
		name,
		schema: landingFormSchema,
		blank: (flight) => blank(flight ? airportOf?.(flight) : undefined),
		upgrade: (stored) => upgradeForm(stored, blank(), "lwKg"),
		shortLived: true,
	});

export const landingDrafts = {
	destination: landingDraft("landing", ({ destination }) => destination),
	return: landingDraft("return"),
	alternate: landingDraft("alternate"),
};

const shownDraft = createDraft<{ kind: LandingRole }>({
	name: "landing-shown",
	schema: z.object({ kind: landingRoleSchema }),
	blank: () => ({ kind: "destination" }),
	shortLived: true,
});

/** Which of the flight's landings is on screen. */
export const useLandingKind = () => useDraft(shownDraft).kind;
export const showLanding = (kind: LandingRole) => shownDraft.edit(() => ({ kind }));

/** Drops what the crew changed in the return. */
export const followTakeoff = () => landingDrafts.return.edit(() => ({ changedFrom: {} }));
