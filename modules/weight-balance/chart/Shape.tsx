import Svg, { Path } from "react-native-svg";

import { usePalette } from "@/hooks/usePalette";

import { colourOf, shapeAt, type Weight } from "./marks";

/** The mark by which a weight is known on the chart. */
export function Shape({ weight }: { weight: Weight }) {
	return (
		<Svg aria-hidden width={12} height={12} viewBox="-8 -8 16 16">
			<Path d={shapeAt(weight, 0, 0)} fill={usePalette()[colourOf(weight)]} />
		</Svg>
	);
}
