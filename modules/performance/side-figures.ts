import { isRefusal } from "@/contract/refusal";
import { digest } from "@/engine/flight/digest";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

/** A weight under the tables, as every half-typed one is. A side table could only repeat that refusal in each row. */
export function isTooLight(answer: object | null) {
	if (!answer || !isRefusal(answer) || answer.refused !== "OUTSIDE_DATA" || answer.reason !== "range") return false;
	return answer.variable === "weightKg" && answer.min !== null && answer.value < answer.min;
}

/**
 * The input for expensive side figures: `null` until it has stood still for a moment, so that they are blank meanwhile.
 * Its caller then renders again, so call it as near to those figures as can be.
 */
export function useDebouncedInput<Input>(input: Input | null) {
	const key = digest(input);
	return useDebouncedValue(key) === key ? input : null;
}
