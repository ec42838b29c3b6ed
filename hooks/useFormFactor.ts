import { useWindowDimensions } from "react-native";

import { WIDTH } from "@/constants/metrics";

export type FormFactor = "phone" | "portrait" | "landscape";

/** Goes by the window's width, so that a tablet's split view gets the layout that fits. */
export function useFormFactor(): FormFactor {
	const { width } = useWindowDimensions();
	if (width < WIDTH.tablet) return "phone";
	return width < WIDTH.sideBySide ? "portrait" : "landscape";
}
