import { useState } from "react";

import { ChipChoice } from "@/components/Chip";
import { isRefusal } from "@/contract/refusal";
import type { TakeoffResult } from "@/contract/takeoff";
import type { LengthUnit } from "@/contract/units";
import { takeoffRun } from "@/engine";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { AirportView, type DiagramProps } from "./AirportView";
import { runwayToDraw } from "./plan";
import { bareScene, closedRunway, type RunwayChoice, type RunwayLayout } from "./scene";
import { type LineEnd, longerDistance, takeoffScene, takeoffLayout } from "./takeoff-scene";

const words = text.diagram.takeoff;

const LINE_ENDS = (["tod", "asd"] as const).map((value) => ({ value, label: words.distances[value] }));

export function TakeoffDiagram({ airport, entered, result }: DiagramProps<TakeoffResult>) {
	const unit = useUnits().length;
	const [picked, setPicked] = useState<LineEnd>();
	const runway = result ? runwayToDraw(airport, result.input) : entered?.runway;
	if (!runway) return null;

	const lineEnd = picked ?? (result ? longerDistance(result) : "tod");
	const scene = result ? takeoffScene(result, lineEnd, unit) : bareScene(layoutOf({ ...entered, runway }, unit));
	return (
		<AirportView
			airport={airport}
			runway={runway}
			conditions={result?.input ?? entered?.wind}
			scene={scene}
			labelLines={1}
		>
			{scene.marks.length > 1 && (
				<ChipChoice label={words.lineEnd} options={LINE_ENDS} value={lineEnd} onChange={setPicked} />
			)}
		</AirportView>
	);
}

/** With its intersection closed, what is left of the runway is drawn. */
function layoutOf(choice: RunwayChoice, unit: LengthUnit): RunwayLayout {
	const run = takeoffRun(choice.runway, choice.shortening, choice.intersection);
	if (!isRefusal(run)) return takeoffLayout(choice, run, unit);
	return choice.intersection ? layoutOf({ ...choice, intersection: null }, unit) : closedRunway(choice.runway);
}
