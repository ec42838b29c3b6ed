import { StyleSheet } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import type { Polyline } from "@/contract/airport";
import { clamp } from "@/engine/numbers";
import { usePalette } from "@/hooks/usePalette";

import type { Surroundings } from "./plan";
import { type Viewport } from "./viewport";

const TAXIWAY_M = 15;
const LEAST_RUNWAY_PX = 6;

const pathOf = (lines: Polyline[]) =>
	lines.map((line) => `M${line.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`).join("");

type Props = { surroundings: Surroundings; view: Viewport };

/** The taxiways and the other runways: a drawing of its own, in metres, that no result touches. */
export function Ground({ surroundings, view }: Props) {
	const palette = usePalette();
	const { width, height, x, y, pxPerM } = view;
	const taxiways = pathOf(surroundings.taxiways);
	return (
		<Svg width={width} height={height} style={StyleSheet.absoluteFill}>
			<G fill="none" transform={`translate(${x} ${y}) scale(${pxPerM})`}>
				<Path
					testID="taxiways"
					d={taxiways}
					stroke={palette.taxiway}
					strokeWidth={clamp(TAXIWAY_M * pxPerM, 1.25, 12) / pxPerM}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
				{surroundings.runways.map(({ ident, line, widthM }) => (
					<Path
						key={ident}
						d={pathOf([line])}
						stroke={palette.otherRunway}
						strokeWidth={Math.max(widthM, LEAST_RUNWAY_PX / pxPerM)}
					/>
				))}
			</G>
		</Svg>
	);
}
