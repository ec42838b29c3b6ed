import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { GAP } from "@/constants/metrics";
import type { Airport } from "@/contract/airport";
import { clamp } from "@/engine/numbers";
import { useSize } from "@/hooks/useSize";
import { useStableCallback } from "@/hooks/useStableCallback";
import { text } from "@/i18n";

import { Compass, type Wind } from "./Compass";
import { Ground } from "./Ground";
import { Key } from "./Key";
import { BAR, Overlay } from "./Overlay";
import { TouchLayer } from "./TouchLayer";
import { ZoomButtons } from "./ZoomButtons";
import { fitBeside } from "./labels";
import { type NamedRunway, planOf } from "./plan";
import type { Choice, Scene } from "./scene";
import { useZoom } from "./useZoom";
import { rulerOf, viewportOf } from "./viewport";

/** The runway, a row of two-line labels on each side, and the bars. */
export const LEAST_HEIGHT = 152 + 2 * BAR;

const UNMEASURED = { width: 0, height: LEAST_HEIGHT };

export type DiagramProps<Result> = {
	airport?: Airport | null;
	/** What is drawn until there is a result, which names its own. */
	entered?: Partial<Choice> & { wind?: Wind };
	result?: Result | null;
};

type Props = {
	airport?: Airport | null;
	runway: NamedRunway;
	conditions?: Wind & { icao?: string };
	scene: Scene;
	/** Stands in the top left corner. */
	children?: ReactNode;
};

export function AirportView({ airport, runway, conditions, scene, children }: Props) {
	const { size: frame = UNMEASURED, gauge } = useSize("diagram");
	const place = [conditions?.icao ?? airport?.icao, runway.ident].filter(Boolean).join(" ");
	const { zoom, zoomBy, reset, gesture, keys } = useZoom(place, frame);

	// `Ground` is left alone only while these two keep their identity.
	const plan = useMemo(() => planOf(runway, airport), [runway, airport]);
	const view = useMemo(() => viewportOf(plan, frame, zoom), [plan, frame, zoom]);

	const ruler = rulerOf(plan, view, Math.max(0, ...scene.marks.map(({ atM }) => atM)));
	const zoomOnFocus = useStableCallback((by: number) => zoomBy(by, clamp(ruler.xAt(scene.focusM), 0, frame.width)));
	const measured = frame.width > 0;

	return (
		<Card style={styles.card}>
			<View style={styles.frame}>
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
				<View style={styles.corner}>{children}</View>
				<ZoomButtons factor={zoom.factor} onZoom={zoomOnFocus} onReset={reset} />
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
				legend={measured && !fitBeside(scene.marks, frame.width)}
				source={plan.surroundings ? plan.surroundings.credit : text.diagram.runwayAlone}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexGrow: 1, padding: 0, gap: 0, overflow: "hidden" },
	frame: { flexGrow: 1, minHeight: LEAST_HEIGHT, overflow: "hidden" },
	corner: { position: "absolute", top: 0, left: GAP.close, height: BAR, justifyContent: "center" },
});
