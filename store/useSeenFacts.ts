import { z } from "zod";

import { createUserStore } from "./persisted";

const SCOPES_KEPT = 30;

const factSchema = z.object({
	name: z.string(),
	/** Differs exactly when the fact does, whatever the display units. */
	stamp: z.string(),
	shown: z.string(),
});

const seenSchema = z.object({ byScope: z.record(z.string(), z.array(factSchema)) });

/** Something published that a screen's figures rest on, such as a database version or a runway. */
export type Fact = z.infer<typeof factSchema>;

/** The facts as the user last saw them on each screen. */
export const useSeenFacts = createUserStore<z.infer<typeof seenSchema>>({
	name: "seen-facts",
	format: 1,
	schema: seenSchema,
	initial: { byScope: {} },
});

export function noteFacts(scope: string, facts: Fact[]): void {
	const { [scope]: seen, ...others } = useSeenFacts.getState().byScope;
	if (JSON.stringify(seen) === JSON.stringify(facts)) return;
	const recent = Object.entries(others).slice(1 - SCOPES_KEPT);
	useSeenFacts.setState({ byScope: { ...Object.fromEntries(recent), [scope]: facts } });
}
