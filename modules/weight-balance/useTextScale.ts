import { useWindowDimensions } from "react-native";

import { useFormFactor } from "@/hooks/useFormFactor";

/** Text grows no further than this. */
const LARGEST_SCALE = 1.6;
const LARGE_FROM = 1.1;

/** How much larger than usual the user has made the text. */
export const useTextScale = () => Math.min(LARGEST_SCALE, Math.max(1, useWindowDimensions().fontScale));

/** On a phone, or with large text, what shares a row on a tablet no longer fits in one. */
export function useIsCramped() {
	const isLarge = useTextScale() > LARGE_FROM;
	return useFormFactor() === "phone" || isLarge;
}
