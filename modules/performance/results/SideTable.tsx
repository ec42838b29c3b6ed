import { type Context, createContext, type ReactNode, use, useState } from "react";

import { Veil } from "@/components/Standby";

const IsCurrent = createContext(false);

type Props<Question> = {
	/** Takes the question straight to the figures, so that a keystroke redraws no tile. */
	context: Context<Question | null>;
	question: Question | null;
	/** Whether the inputs have stood still for a moment. */
	isSettled: boolean;
	children: ReactNode;
};

/** Figures that follow the main result by a moment, and are blank meanwhile. */
export function SideTable<Question>({ context: Answered, question, isSettled, children }: Props<Question>) {
	const [answered, setAnswered] = useState(question);
	if (isSettled && question && answered !== question) setAnswered(question);
	return (
		<Answered value={answered}>
			<IsCurrent value={answered === question}>{children}</IsCurrent>
		</Answered>
	);
}

/** Goes round each figure of a side table. */
export function WhileCurrent({ children }: { children: ReactNode }) {
	return <Veil hides={!use(IsCurrent)}>{children}</Veil>;
}
