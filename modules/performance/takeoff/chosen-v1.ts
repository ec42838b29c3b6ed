import { useEffect } from "react";
import { z } from "zod";

import { upgradeSwitches } from "@/contract/format-1/upgrade-database";
import type { TakeoffRecord } from "@/contract/records/takeoff";
import { digest } from "@/engine/flight/digest";
import { createDraft, useDraft } from "@/store/drafts";

/** Stands for all that a result rests on but its V1. */
export const inputsKeyOf = (databaseChecksum: string, input: object | null) =>
	digest([databaseChecksum, { ...input, v1Sel: null }]);

const choiceSchema = z.object({
	/** Of the inputs when the crew chose, or `null` if they have not. */
	inputsKey: z.string().nullable(),
	/** `null` once the choice has lapsed. */
	knots: z.int().nullable(),
});

/** Format 1 kept the inputs themselves as its key. */
export function upgradeChoice(stored: unknown) {
	const { inputsKey, knots } = choiceSchema.parse(stored);
	const [checksum, released] = JSON.parse(inputsKey ?? "[]") as [string, Record<string, boolean>];
	const { antiIce, packsOn, ...input } = released;
	return { knots, inputsKey: inputsKeyOf(checksum, { ...input, options: upgradeSwitches({ antiIce, packsOn }) }) };
}

// Apart from the form, so that a step of the slider renders no input.
const choiceDraft = createDraft({
	name: "takeoff-v1",
	schema: choiceSchema,
	blank: () => ({ inputsKey: null, knots: null }),
	upgrade: upgradeChoice,
	shortLived: true,
});

/** A copy keeps the record's V1 while it calculates alike, and otherwise says that V1 is reset. */
export function copyChosenV1({ database, result: { input, v1Sel, v1Default } }: TakeoffRecord) {
	if (v1Sel === v1Default) return choiceDraft.discard();
	choiceDraft.edit(() => ({ inputsKey: inputsKeyOf(database.checksum, input), knots: v1Sel }));
}

/** Once the crew has saved the default, there is no reset left to point out. */
export function acceptV1Reset() {
	if (choiceDraft.read().knots === null) choiceDraft.discard();
}

/** The crew's V1. It lapses for good when `inputsKey` changes, whether by a keystroke or by a sync. */
export function useChosenV1(inputsKey: string) {
	const choice = useDraft(choiceDraft);
	const knots = choice.inputsKey === inputsKey ? choice.knots : null;

	const hasLapsed = choice.knots !== knots;
	useEffect(() => {
		if (hasLapsed) choiceDraft.edit(() => ({ knots: null }));
	}, [hasLapsed]);

	return {
		knots,
		wasReset: choice.inputsKey !== null && knots === null,
		choose: (chosen: number) => choiceDraft.edit(() => ({ inputsKey, knots: chosen })),
	};
}
