import { useWindowDimensions } from "react-native";

import { WIDTH } from "@/constants/metrics";
import { useFormFactor } from "@/hooks/useFormFactor";

/** Six figures, or four tiles, need this much. */
const AMPLE = 780;

/** How much width the results have: a small tablet in landscape leaves them less than one in portrait. */
export function useRoom(): "little" | "some" | "ample" {
	const formFactor = useFormFactor();
	const { width } = useWindowDimensions();
	if (formFactor === "phone") return "little";
	return width - (formFactor === "landscape" ? WIDTH.inputs : 0) < AMPLE ? "some" : "ample";
}
