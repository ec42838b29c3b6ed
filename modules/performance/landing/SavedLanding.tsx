import { router } from "expo-router";

import { RecordPage } from "@/components/cockpit/RecordPage";
import type { LandingRecord } from "@/contract/records/landing";
import { useUnits } from "@/hooks/useUnits";

import { LandingDiagram } from "../diagram/LandingDiagram";
import { duplicateLanding } from "../form/duplicate";
import { Panel } from "../layout/Details";
import { ResultCard } from "../results/ResultCard";
import { PrintCard } from "../saved/PrintCard";
import { SavedDeferrals } from "../saved/SavedDeferrals";
import { useCard } from "../saved/useCard";
import { useAirport } from "../useCheckedForm";

import { EverySetting } from "./EverySetting";

export function SavedLanding() {
	const units = useUnits();

	function duplicate(record: LandingRecord) {
		duplicateLanding(record, units);
		router.dismissTo("/landing");
	}

	return (
		<RecordPage kind="landing" onDuplicate={duplicate} actions={(record) => <PrintCard record={record} />}>
			{(record) => <AsSaved record={record} />}
		</RecordPage>
	);
}

function AsSaved({ record }: { record: LandingRecord }) {
	const { result, deferrals } = record;
	const settings = result.distances.map(({ setting, label }) => ({ id: setting, label }));
	return (
		<>
			<ResultCard readout={useCard(record).readout} />
			<Panel>
				<LandingDiagram airport={useAirport(record.airport)} result={result} />
				<EverySetting settings={settings} chosen={result.braking} result={result} />
			</Panel>
			<SavedDeferrals deferrals={deferrals} />
		</>
	);
}
