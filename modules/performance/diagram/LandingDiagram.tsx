import { Badge } from "@/components/Badge";
import type { LandingResult } from "@/contract/landing";
import { formatQuantity } from "@/formats/figures";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { AirportView, type DiagramProps } from "./AirportView";
import { landingScene } from "./landing-scene";
import { runwayToDraw } from "./plan";
import { bareScene } from "./scene";

export function LandingDiagram({ airport, runwayIdent, result }: DiagramProps<LandingResult>) {
	const unit = useUnits().length;
	const runway = runwayToDraw(airport, runwayIdent, result?.input);
	if (!runway) return null;

	const scene = result ? landingScene(result, unit) : bareScene(runway);
	return (
		<AirportView airport={airport} runway={runway} conditions={result?.input} scene={scene}>
			{result && <Badge label={text.diagram.landing.lda(formatQuantity(result.ldaM, unit, "down"))} />}
		</AirportView>
	);
}
