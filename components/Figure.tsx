import { type ViewProps } from "react-native";

import type { Tone } from "@/constants/palettes";

import { Column } from "./Layout";
import { Text } from "./Text";

type Props = Pick<ViewProps, "style"> & {
	label: string;
	value: string;
	unit?: string;
	note?: string;
	look?: "hero" | "figure" | "title" | "heading";
	tone?: Tone;
};

/** A result: a small label over a heavy figure. Screen readers get it as one group, named by its label. */
export function Figure({ label, value, unit, note, look = "figure", tone, style }: Props) {
	return (
		<Column role="group" aria-label={label} gap="hair" style={style}>
			<Text look="eyebrow">{label}</Text>
			<Text look={look} tone={tone}>
				{value}
				{unit && <Text look="small" tone="muted" style={UNSPACED}>{` ${unit}`}</Text>}
			</Text>
			{note && (
				<Text look="small" tone={tone ?? "muted"}>
					{note}
				</Text>
			)}
		</Column>
	);
}

// Nested text inherits the figure's tight spacing.
const UNSPACED = { letterSpacing: 0 };
