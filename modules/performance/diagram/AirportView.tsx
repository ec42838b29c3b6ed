import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP } from "@/constants/metrics";
import type { Airport } from "@/contract/airport";
import { clamp } from "@/engine/numbers";
import { useFormFactor } from "@/hooks/useFormFactor";
import { text } from "@/i18n";

import { Compass, type Wind } from "./Compass";
import { Ground } from "./Ground";
import { Key } from "./Key";
import { BAR, Overlay } from "./Overlay";
import { TouchLayer } from "./TouchLayer";
import { ZoomButtons } from "./ZoomButtons";
import { fitBeside, heightWithLabels } from "./labels";
import { type NamedRunway, planOf } from "./plan";
import type { RunwayChoice, Scene } from "./scene";
import { useViewport } from "./useViewport";
import { rulerOf } from "./viewport";

/** The runway, a row of labels on each side, and the bars. */
export const leastHeight = (labelLines: number) => heightWithLabels(labelLines) + 2 * BAR;

export type DiagramProps<Result> = {
	airport?: Airport | null;
	/** What is drawn until there is a result, which names its own. */
	entered?: Partial<RunwayChoice> & { wind?: Wind };
	result?: Result | null;
};

type Props = {
	airport?: Airport | null;
	runway: NamedRunway;
	conditions?: Wind & { icao?: string };
	scene: Scene;
	labelLines: number;
	/** Controls, which stand in a free corner. */
	children?: ReactNode;
};

export function AirportView({ airport, runway, conditions, scene, labelLines, children }: Props) {
	const place = [conditions?.icao ?? airport?.icao, runway.ident].filter(Boolean).join(" ");
	const plan = planOf(runway, airport);
	const { view, gauge, factor, zoomBy, reset, gesture, keys } = useViewport(plan, place);
	const isPhone = useFormFactor() === "phone";

	const ruler = rulerOf(plan, view, Math.max(0, ...scene.marks.map(({ atM }) => atM)));
	const focusX = clamp(ruler.xAt(scene.focusM), 0, view.width);
	const measured = view.width > 0;

	return (
		<>
			<View style={[styles.frame, { minHeight: leastHeight(labelLines) }]}>
				{gauge}
				<View
					{...keys}
					accessible
					role="img"
					aria-label={[text.diagram.title(place), ...scene.spoken].join(". ")}
					style={StyleSheet.absoluteFill}
				>
					{measured && plan.surroundings && <Ground surroundings={plan.surroundings} view={view} />}
					{measured && <Overlay plan={plan} scene={scene} view={view} ruler={ruler} />}
					<TouchLayer gesture={gesture} />
				</View>
				<View style={[styles.controls, isPhone ? styles.topLeft : styles.bottomRight]}>{children}</View>
				<ZoomButtons factor={factor} onZoom={(by) => zoomBy(by, focusX)} onReset={reset} />
				{measured && (
					<Compass
						northDeg={plan.northDeg}
						northIsTrue={plan.northIsTrue}
						headingDeg={runway.headingDeg}
						pxPerM={view.pxPerM}
						windDir={conditions?.windDir}
						windKt={conditions?.windKt}
						gustKt={conditions?.gustKt}
					/>
				)}
			</View>
			<Key
				scene={scene}
				legend={measured && !fitBeside(scene.marks, view.width)}
				source={plan.surroundings ? plan.surroundings.credit : text.diagram.runwayAlone}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	frame: { flexGrow: 1, overflow: "hidden" },
	controls: { position: "absolute", height: BAR, justifyContent: "center" },
	topLeft: { top: 0, left: GAP.close },
	bottomRight: { bottom: 0, right: GAP.close },
});
