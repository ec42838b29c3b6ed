import type { Operator } from "@/contract/account";
import type { Units } from "@/contract/units";
import { useChosenUnits } from "@/store/usePreferences";
import { useSession } from "@/store/useSession";

const OPERATOR_UNITS: Record<Operator["units"], Units> = {
	metric: { mass: "kg", length: "m", pressure: "hPa" },
	imperial: { mass: "lb", length: "ft", pressure: "inHg" },
};

/** The operator's units, but for those that the user has changed with `setUnits`. */
export function useUnits(): Units {
	const system = useSession(({ session }) => session?.operator.units ?? "metric");
	const chosen = useChosenUnits();
	return { ...OPERATOR_UNITS[system], ...chosen };
}
