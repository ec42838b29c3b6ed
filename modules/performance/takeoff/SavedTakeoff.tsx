import { router } from "expo-router";

import { RecordPage } from "@/components/cockpit/RecordPage";
import type { TakeoffRecord } from "@/contract/records/takeoff";
import { useUnits } from "@/hooks/useUnits";

import { TakeoffDiagram } from "../diagram/TakeoffDiagram";
import { duplicateTakeoff } from "../form/duplicate";
import { SavedDeferrals } from "../results/SavedDeferrals";
import { useAirport } from "../useCheckedForm";

import { TakeoffFigures } from "./TakeoffFigures";
import { V1Slider } from "./slider/V1Slider";
import { forgetChosenV1 } from "./useChosenV1";

export function SavedTakeoff() {
	const units = useUnits();

	function duplicate(record: TakeoffRecord) {
		forgetChosenV1();
		duplicateTakeoff(record, units);
		router.dismissTo("/takeoff");
	}

	return (
		<RecordPage kind="takeoff" onDuplicate={duplicate}>
			{(record) => <AsSaved record={record} />}
		</RecordPage>
	);
}

function AsSaved({ record }: { record: TakeoffRecord }) {
	const { result, remarks = {}, deferrals } = record;
	return (
		<>
			<TakeoffFigures result={result} remarks={remarks} deferrals={deferrals} />
			<TakeoffDiagram airport={useAirport(record.airport)} result={result} />
			<V1Slider result={result} />
			<SavedDeferrals deferrals={deferrals} />
		</>
	);
}
