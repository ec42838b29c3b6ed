import { useEffect, useState } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Row } from "@/components/Layout";
import { databaseFact, deferralsFact, operatingFacts, SyncChanges } from "@/components/cockpit/SyncChanges";
import type { Airport, Runway } from "@/contract/airport";
import type { Caution } from "@/contract/records/remarks";
import type { LengthUnit } from "@/contract/units";
import { formatQuantity } from "@/formats/figures";
import { useScopeKey } from "@/hooks/useAircraft";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import type { Fact } from "@/store/useSeenFacts";

import { fingerprint } from "../fingerprint";
import { acknowledge, followSheet } from "../form/changes";
import type { Change } from "../form/conditions-form";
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

/** The next caution slides under the finger, so the second tap of a double tap must do nothing. */
const DOUBLE_TAP_MS = 700;

const GRAVE: Caution["kind"][] = ["closed", "sheetBlocked"];

/** What the crew must see before the figures: what a sync changed, and what looks like a gross error. */
export function Cautions({ checkedForm }: { checkedForm: CheckedForm }) {
	const { aircraftData, role, published, cautions, notices, edit, sheet, followedSheet, sheetWeight } = checkedForm;
	const { runway, conditions } = checkedForm.parsed;
	const units = useUnits();
	const scope = useScopeKey();
	const [isResting, setResting] = useState(false);
	useEffect(() => {
		if (!isResting) return;
		const timer = setTimeout(() => setResting(false), DOUBLE_TAP_MS);
		return () => clearTimeout(timer);
	}, [isResting]);

	function answer(change: Change) {
		setResting(true);
		edit(change);
	}

	function remedyOf(caution: Caution) {
		if (caution.kind === "weight" && sheet && role !== "return") {
			const label = words.weight.use(formatQuantity(sheet[sheetWeight], units.mass, "up"));
			return { label, change: followSheet(sheet, sheetWeight) };
		}
		const change = caution.kind !== "closed" && notices.find((notice) => notice.cautions.includes(caution))?.apply;
		return change && { label: words.notices.apply, change };
	}

	// Having seen a sheet's change, the crew is told of the next one from there.
	const acknowledgementOf = (caution: Caution) =>
		caution.kind === "sheetChanged" && followedSheet ? followSheet(followedSheet, sheetWeight) : acknowledge(caution);

	const facts = [
		databaseFact(aircraftData),
		deferralsFact(aircraftData),
		...operatingFacts(aircraftData, units.mass),
		...(published && runway && published.runways.includes(runway) ? [runwayFact(published, runway, units.length)] : []),
	];
	return (
		<>
			<SyncChanges
				scope={`${role === "destination" ? "landing" : role}/${scope}`}
				facts={facts}
				inUse={conditions !== null}
			/>
			{cautions.map((caution, index) => {
				const remedy = remedyOf(caution);
				return (
					<Banner
						key={index}
						signal={GRAVE.includes(caution.kind) ? "danger" : "caution"}
						title={describeCaution(caution, units)}
						action={
							<Row>
								{remedy && (
									<Button kind="soft" label={remedy.label} disabled={isResting} onPress={() => answer(remedy.change)} />
								)}
								<Button
									label={words.cautions.acknowledge}
									disabled={isResting}
									onPress={() => answer(acknowledgementOf(caution))}
								/>
							</Row>
						}
					/>
				);
			})}
		</>
	);
}
