import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Row } from "@/components/Layout";
import { databaseFact, deferralsFact, operatingFacts, SyncChanges } from "@/components/cockpit/SyncChanges";
import type { Airport, Runway } from "@/contract/airport";
import type { LengthUnit } from "@/contract/units";
import { formatQuantity } from "@/formats/figures";
import { useScopeKey } from "@/hooks/useAircraft";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import type { Fact } from "@/store/useSeenFacts";

import { fingerprint } from "../fingerprint";
import { acknowledge, takeSheetWeight } from "../form/changes";
import type { CheckedForm } from "../useCheckedForm";
import { describeCaution } from "../words/caution";

const words = text.performance;

function runwayFact({ icao, elevationFt, magVarDeg }: Airport, runway: Runway, unit: LengthUnit): Fact {
	return {
		name: words.runwayFact(icao, runway.ident),
		stamp: fingerprint([elevationFt, magVarDeg, runway]),
		shown: words.declared(formatQuantity(runway.toraM, unit, "down"), formatQuantity(runway.ldaM, unit, "down")),
	};
}

type Props = { screen: "takeoff" | "landing"; checkedForm: CheckedForm };

/** What the crew must see before the figures: what a sync changed, and what looks like a gross error. */
export function Cautions({ screen, checkedForm }: Props) {
	const { aircraftData, airport, cautions, edit, sheet, sheetWeight } = checkedForm;
	const { runway, conditions } = checkedForm.parsed;
	const isReturn = checkedForm.form.weightFrom === "takeoff";
	const units = useUnits();
	const scope = useScopeKey();
	const facts = [
		databaseFact(aircraftData),
		deferralsFact(aircraftData),
		...operatingFacts(aircraftData, units.mass),
		...(airport && runway ? [runwayFact(airport, runway, units.length)] : []),
	];
	return (
		<>
			<SyncChanges scope={`${screen}/${scope}`} facts={facts} inUse={conditions !== null} />
			{conditions &&
				cautions.map((caution) => (
					<Banner
						key={caution.kind}
						signal={caution.kind === "sheetBlocked" ? "danger" : "caution"}
						title={describeCaution(caution, units)}
						action={
							<Row>
								{sheet && !isReturn && (caution.kind === "weight" || caution.kind === "sheetChanged") && (
									<Button
										label={words.weight.use(formatQuantity(sheet[sheetWeight], units.mass, "up"))}
										onPress={() => edit(takeSheetWeight(sheet, sheetWeight, units.mass))}
									/>
								)}
								<Button label={words.cautions.acknowledge} onPress={() => edit(acknowledge(caution))} />
							</Row>
						}
					/>
				))}
		</>
	);
}
