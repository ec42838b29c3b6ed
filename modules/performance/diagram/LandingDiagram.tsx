import type { LandingResult } from "@/contract/landing";
import { isRefusal } from "@/contract/refusal";
import type { LengthUnit } from "@/contract/units";
import { landingRun } from "@/engine";
import { useUnits } from "@/hooks/useUnits";

import { AirportView, type DiagramProps } from "./AirportView";
import { landingScene, landingLayout } from "./landing-scene";
import { runwayToDraw } from "./plan";
import { bareScene, closedRunway, type RunwayChoice } from "./scene";

export function LandingDiagram({ airport, entered, result }: DiagramProps<LandingResult>) {
	const unit = useUnits().length;
	const runway = result ? runwayToDraw(airport, result.input) : entered?.runway;
	if (!runway) return null;

	const scene = result ? landingScene(result, unit) : bareScene(layoutOf({ ...entered, runway }, unit));
	return (
		<AirportView
			airport={airport}
			runway={runway}
			conditions={result?.input ?? entered?.wind}
			scene={scene}
			labelLines={2}
		/>
	);
}

function layoutOf(choice: RunwayChoice, unit: LengthUnit) {
	const run = landingRun(choice.runway, choice.shortening);
	return isRefusal(run) ? closedRunway(choice.runway) : landingLayout(choice, run, unit);
}
