import { useState } from "react";

import { ChipChoice } from "@/components/Chip";
import { Standby } from "@/components/Standby";
import { isRefusal } from "@/contract/refusal";
import type { TakeoffResult } from "@/contract/takeoff";
import type { LengthUnit } from "@/contract/units";
import { takeoffRun } from "@/engine";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { AirportView, type DiagramProps } from "./AirportView";
import { runwayToDraw } from "./plan";
import { bareScene, type Choice, wholeRunway } from "./scene";
import { type LineEnd, longerDistance, takeoffScene, takeoffLayout } from "./takeoff-scene";

const words = text.diagram.takeoff;

const LINE_ENDS = (["tod", "asd"] as const).map((value) => ({ value, label: words.distances[value] }));

export function TakeoffDiagram({ airport, entered, result }: DiagramProps<TakeoffResult>) {
	const unit = useUnits().length;
	const [picked, setPicked] = useState<LineEnd>();
	const runway = result ? runwayToDraw(airport, result.input) : entered?.runway;
	if (!runway) return null;

	const lineEnd = picked ?? (result ? longerDistance(result) : "tod");
	const scene = result ? takeoffScene(result, lineEnd, unit) : bareScene(siteOf({ ...entered, runway }, unit));
	return (
		<AirportView airport={airport} runway={runway} conditions={result?.input ?? entered?.wind} scene={scene}>
			<Standby>
				{scene.marks.length > 0 && (
					<ChipChoice label={words.lineEnd} options={LINE_ENDS} value={lineEnd} onChange={setPicked} />
				)}
			</Standby>
		</AirportView>
	);
}

function siteOf(choice: Choice, unit: LengthUnit) {
	const run = takeoffRun(choice.runway, choice.shortening, choice.intersection);
	return isRefusal(run) ? wholeRunway(choice.runway) : takeoffLayout(choice, run, unit);
}
