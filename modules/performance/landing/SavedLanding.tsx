import { router } from "expo-router";

import { RecordPage } from "@/components/cockpit/RecordPage";
import type { LandingRecord } from "@/contract/records/landing";
import { useUnits } from "@/hooks/useUnits";

import { LandingDiagram } from "../diagram/LandingDiagram";
import { duplicateLanding } from "../form/duplicate";
import { SavedDeferrals } from "../results/SavedDeferrals";
import { useAirport } from "../useCheckedForm";

import { EverySetting } from "./EverySetting";
import { LandingFigures } from "./LandingFigures";

export function SavedLanding() {
	const units = useUnits();

	function duplicate(record: LandingRecord) {
		duplicateLanding(record, units);
		router.dismissTo("/landing");
	}

	return (
		<RecordPage kind="landing" onDuplicate={duplicate}>
			{(record) => <AsSaved record={record} />}
		</RecordPage>
	);
}

function AsSaved({ record }: { record: LandingRecord }) {
	const { result, remarks = {}, deferrals } = record;
	const settings = result.distances.map(({ setting, label }) => ({ id: setting, label }));
	return (
		<>
			<LandingFigures result={result} remarks={remarks} deferrals={deferrals} />
			<LandingDiagram airport={useAirport(record.airport)} result={result} />
			<EverySetting settings={settings} chosen={result.braking} result={result} />
			<SavedDeferrals deferrals={deferrals} />
		</>
	);
}
