import { isRefusal } from "@/contract/refusal";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

/** A weight under the tables, as every half-typed one is. A side table could only repeat that refusal in each row. */
function isTooLight(answer: object | null) {
	if (!answer || !isRefusal(answer) || answer.refused !== "OUTSIDE_DATA" || answer.reason !== "range") return false;
	return answer.variable === "weightKg" && answer.min !== null && answer.value < answer.min;
}

/** The input for expensive side figures: `null` until `inputsKey` has stood still for a moment, so they are blank meanwhile. */
export function useSideTableInput<Input>(input: Input | null, inputsKey: string, answer: object | null) {
	return useDebouncedValue(inputsKey) === inputsKey && !isTooLight(answer) ? input : null;
}
