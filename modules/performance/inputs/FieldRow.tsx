import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Row } from "@/components/Layout";

/** Fields side by side, which wrap where their text would not fit. */
export function FieldRow({ children }: { children: ReactNode }) {
	return (
		<Row wrap align="top">
			{children}
		</Row>
	);
}

const MOST_FONT_SCALE = 1.4;

/** One field of a `FieldRow`, at least `width` wide at the usual text size. */
export function Cell({ width, children }: { width: number; children: ReactNode }) {
	const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MOST_FONT_SCALE);
	return <View style={{ flexGrow: width, flexShrink: 1, flexBasis: width * scale }}>{children}</View>;
}
