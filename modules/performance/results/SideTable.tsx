import { type Context, type ReactNode, useState } from "react";

import { VeilGroup } from "@/components/VeilGroup";

type Props<Question> = {
	/** Takes the question straight to the figures, so that a keystroke redraws no tile. */
	context: Context<Question | null>;
	question: Question | null;
	/** Whether the inputs have stood still for a moment. */
	isSettled: boolean;
	children: ReactNode;
};

/** Figures that follow the main result by a moment, and are blank meanwhile. Each goes in an `InGroup`. */
export function SideTable<Question>({ context: Answered, question, isSettled, children }: Props<Question>) {
	const [answered, setAnswered] = useState(question);
	if (isSettled && question && answered !== question) setAnswered(question);
	return (
		<Answered value={answered}>
			<VeilGroup hides={answered !== question}>{children}</VeilGroup>
		</Answered>
	);
}
