import { type ReactNode, useState } from "react";
import { View } from "react-native";

import type { Readout } from "../readout/readout";

import { ResultCard } from "./ResultCard";

/** About as high as the first result will be. */
const USUAL_HEIGHT = 220;

type Props = { readout: Readout | null; /** Shown while there is no result. */ children: ReactNode };

/** A result that gives way is unmounted. Its room is kept, so that the diagram holds still while a field is typed. */
export function Outcome({ readout, children }: Props) {
	const [height, setHeight] = useState(USUAL_HEIGHT);
	if (!readout) return <View style={{ minHeight: height }}>{children}</View>;
	return (
		// In a browser, a tab that is out of view has no height.
		<View key="result" onLayout={({ nativeEvent: { layout } }) => setHeight((last) => layout.height || last)}>
			<ResultCard readout={readout} />
		</View>
	);
}
