import { useState } from "react";

import { LETTERING } from "@/constants/lettering";
import { GAP, TOUCH_TARGET } from "@/constants/metrics";
import { darkPalette } from "@/constants/palettes";
import { daySchema } from "@/contract/common";
import { formatUtcDate } from "@/formats/utc";
import { usePalette } from "@/hooks/usePalette";

import type { DateFieldProps } from "./DateField";
import { FieldFrame } from "./FieldFrame";

export function DateField({ value, onChange, ...frame }: DateFieldProps) {
	const palette = usePalette();
	const [focused, setFocused] = useState(false);
	// The browser orders day and month by its own locale, so the date is spelt out as well.
	const spelt = daySchema.safeParse(value).success && formatUtcDate(value);
	const note = [spelt, frame.note].filter(Boolean).join(" · ") || undefined;
	return (
		<FieldFrame {...frame} note={note} focused={focused}>
			<input
				type="date"
				max="9999-12-31"
				aria-label={frame.label}
				aria-invalid={!!frame.problem}
				value={value}
				onChange={(event) => onChange(event.target.value)}
				onFocus={() => setFocused(true)}
				onBlur={() => setFocused(false)}
				style={{ ...BARE, color: palette.text, colorScheme: palette === darkPalette ? "dark" : "light" }}
			/>
		</FieldFrame>
	);
}

const BARE = {
	flex: 1,
	minWidth: 0,
	height: TOUCH_TARGET,
	padding: `0 ${GAP.close + GAP.hair}px`,
	border: 0,
	outline: 0,
	background: "none",
	font: `${LETTERING.heading.fontSize}px ${LETTERING.heading.fontFamily}`,
};
