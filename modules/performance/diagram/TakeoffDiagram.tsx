import { useState } from "react";

import { ChipChoice } from "@/components/Chip";
import type { TakeoffResult } from "@/contract/takeoff";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { AirportView, type DiagramProps } from "./AirportView";
import { runwayToDraw } from "./plan";
import { bareScene } from "./scene";
import { type LineEnd, longerDistance, takeoffScene } from "./takeoff-scene";

const words = text.diagram.takeoff;

const LINE_ENDS = (["tod", "asd"] as const).map((value) => ({ value, label: words.distances[value] }));

export function TakeoffDiagram({ airport, runwayIdent, result }: DiagramProps<TakeoffResult>) {
	const unit = useUnits().length;
	const [picked, setPicked] = useState<LineEnd>();
	const runway = runwayToDraw(airport, runwayIdent, result?.input);
	if (!runway) return null;

	const lineEnd = picked ?? (result ? longerDistance(result) : "tod");
	const scene = result ? takeoffScene(result, lineEnd, unit) : bareScene(runway);
	return (
		<AirportView airport={airport} runway={runway} conditions={result?.input} scene={scene}>
			{scene.marks.length > 0 && (
				<ChipChoice label={words.lineEnd} options={LINE_ENDS} value={lineEnd} onChange={setPicked} />
			)}
		</AirportView>
	);
}
