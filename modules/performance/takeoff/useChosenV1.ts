import { useEffect } from "react";
import { z } from "zod";

import { createUserStore } from "@/store/persisted";

import { useSubject } from "../form/draft";

const choiceSchema = z.object({
	subject: z.string(),
	/** All that the result rested on when the crew chose. */
	inputsKey: z.string(),
	/** `null` once the choice has lapsed. */
	knots: z.int().nullable(),
});

// Apart from the form, so that a step of the slider redraws no input.
const useChoice = createUserStore<{ choice: z.infer<typeof choiceSchema> | null }>({
	name: "takeoff-v1",
	format: 1,
	schema: z.object({ choice: choiceSchema.nullable() }),
	initial: { choice: null },
});

export const forgetChosenV1 = () => useChoice.setState({ choice: null });

/** Once the crew has saved the default, there is no reset left to point out. */
export const acceptV1Reset = () => useChoice.setState(({ choice }) => ({ choice: choice?.knots ? choice : null }));

/** The crew's V1. It lapses for good when `inputsKey` changes, whether by a keystroke or by a sync. */
export function useChosenV1(inputsKey: string) {
	const subject = useSubject();
	const choice = useChoice((kept) => (kept.choice?.subject === subject ? kept.choice : null));
	const knots = choice?.inputsKey === inputsKey ? choice.knots : null;

	useEffect(() => {
		if (choice?.knots && knots === null) useChoice.setState({ choice: { ...choice, knots: null } });
	}, [choice, knots]);

	return {
		knots,
		wasReset: choice !== null && knots === null,
		choose: (chosen: number) => useChoice.setState({ choice: { subject, inputsKey, knots: chosen } }),
	};
}
