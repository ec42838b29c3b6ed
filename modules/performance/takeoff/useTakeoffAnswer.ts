import { isRefusal } from "@/contract/refusal";
import type { TakeoffInput } from "@/contract/takeoff";
import { calculateTakeoff } from "@/engine";
import type { AircraftData } from "@/hooks/useDatabase";

import { useSideTableInput } from "../useSideTableInput";

import { inputsKeyOf, useChosenV1 } from "./chosen-v1";

/** The takeoff at the crew's V1. It is derived at render, so no figure can outlive its inputs. */
export function useTakeoffAnswer(aircraftData: AircraftData, input: TakeoffInput | null) {
	const inputsKey = inputsKeyOf(aircraftData.entry.checksum, input);
	const v1 = useChosenV1(inputsKey);
	const answer = input && calculateTakeoff(aircraftData.database, { ...input, v1Sel: v1.knots });
	const sideInput = useSideTableInput(input, inputsKey, answer);
	return { answer, result: answer && !isRefusal(answer) ? answer : null, v1, sideInput };
}
