import { Badge } from "@/components/Badge";
import { Standby } from "@/components/Standby";
import type { LandingResult } from "@/contract/landing";
import { isRefusal } from "@/contract/refusal";
import type { LengthUnit } from "@/contract/units";
import { landingRun } from "@/engine";
import { formatQuantity } from "@/formats/figures";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { AirportView, type DiagramProps } from "./AirportView";
import { landingScene, landingLayout } from "./landing-scene";
import { runwayToDraw } from "./plan";
import { bareScene, type Choice, wholeRunway } from "./scene";

export function LandingDiagram({ airport, entered, result }: DiagramProps<LandingResult>) {
	const unit = useUnits().length;
	const runway = result ? runwayToDraw(airport, result.input) : entered?.runway;
	if (!runway) return null;

	const scene = result ? landingScene(result, unit) : bareScene(siteOf({ ...entered, runway }, unit));
	return (
		<AirportView airport={airport} runway={runway} conditions={result?.input ?? entered?.wind} scene={scene}>
			<Standby>
				{result && <Badge label={text.diagram.landing.lda(formatQuantity(result.ldaM, unit, "down"))} />}
			</Standby>
		</AirportView>
	);
}

function siteOf(choice: Choice, unit: LengthUnit) {
	const run = landingRun(choice.runway, choice.shortening);
	return isRefusal(run) ? wholeRunway(choice.runway) : landingLayout(choice, run, unit);
}
