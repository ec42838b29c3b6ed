import { isRefusal } from "@/contract/refusal";
import { type TakeoffInput, takeoffInputSchema } from "@/contract/takeoff";
import { calculateTakeoff } from "@/engine";
import { useCalculationLog } from "@/hooks/useCalculationLog";
import type { AircraftData } from "@/hooks/useDatabase";

import { inputsKeyOf, useChosenV1 } from "./chosen-v1";

/** The takeoff at the crew's V1. It is derived at render, so no figure can outlive its inputs. */
export function useTakeoffAnswer(aircraftData: AircraftData, input: TakeoffInput | null) {
	const v1 = useChosenV1(inputsKeyOf(aircraftData.entry.checksum, input));
	const answer = input && calculateTakeoff(aircraftData.database, { ...input, v1Sel: v1.knots });
	const result = answer && !isRefusal(answer) ? answer : null;
	// As a result has it, without the runway's drawing.
	const logged = input && (result?.input ?? takeoffInputSchema.safeParse(input).data);
	useCalculationLog("takeoff", aircraftData, logged && answer ? { input: logged, answer } : null);
	return { answer, result, v1 };
}
