import Ionicons from "@expo/vector-icons/Ionicons";

import type { Tone } from "@/constants/palettes";
import { usePalette } from "@/hooks/usePalette";

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, tone = "text" }: { name: IconName; size?: number; tone?: Tone }) {
	return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
