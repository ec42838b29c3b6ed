import { type Context, type ReactNode, useState } from "react";

import { VeilGroup } from "@/components/VeilGroup";
import { isRefusal } from "@/contract/refusal";

/** A weight under the tables, as every half-typed one is. A side table could only repeat that refusal in each tile. */
export function isTooLight(answer: object | null) {
	if (!answer || !isRefusal(answer) || answer.refused !== "OUTSIDE_DATA" || answer.reason !== "range") return false;
	return answer.variable === "weightKg" && answer.min !== null && answer.value < answer.min;
}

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
