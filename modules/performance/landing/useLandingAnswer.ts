import { type LandingInput, landingInputSchema } from "@/contract/landing";
import { isRefusal } from "@/contract/refusal";
import { calculateLanding, worstRunwayCode } from "@/engine";
import { useCalculationLog } from "@/hooks/useCalculationLog";
import type { AircraftData } from "@/hooks/useDatabase";

/** The landing, with the worst code at which it fits. It is derived at render, so no figure can outlive its inputs. */
export function useLandingAnswer(aircraftData: AircraftData, input: LandingInput | null) {
	const { database } = aircraftData;
	const answer = input && calculateLanding(database, input);
	const landing =
		input && answer && !isRefusal(answer)
			? ({ kind: "landing", result: answer, worstCode: worstRunwayCode(database, input).code } as const)
			: null;
	// As a result has it, without the runway's drawing.
	const logged = input && (landing?.result.input ?? landingInputSchema.safeParse(input).data);
	useCalculationLog("landing", aircraftData, logged && answer ? { input: logged, answer } : null);
	return { answer, landing };
}
