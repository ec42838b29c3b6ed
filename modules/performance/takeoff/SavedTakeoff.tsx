import { router } from "expo-router";

import { RecordPage } from "@/components/cockpit/RecordPage";
import type { TakeoffRecord } from "@/contract/records/takeoff";
import { useUnits } from "@/hooks/useUnits";

import { TakeoffDiagram } from "../diagram/TakeoffDiagram";
import { duplicateTakeoff } from "../form/duplicate";
import { Panel } from "../layout/Details";
import { ResultCard } from "../results/ResultCard";
import { PrintCard } from "../saved/PrintCard";
import { SavedDeferrals } from "../saved/SavedDeferrals";
import { useCard } from "../saved/useCard";
import { useAirport } from "../useCheckedForm";

import { copyChosenV1 } from "./chosen-v1";
import { V1Slider } from "./slider/V1Slider";

export function SavedTakeoff() {
	const units = useUnits();

	function duplicate(record: TakeoffRecord) {
		duplicateTakeoff(record, units);
		copyChosenV1(record);
		router.dismissTo("/takeoff");
	}

	return (
		<RecordPage kind="takeoff" onDuplicate={duplicate} actions={(record) => <PrintCard record={record} />}>
			{(record) => <AsSaved record={record} />}
		</RecordPage>
	);
}

function AsSaved({ record }: { record: TakeoffRecord }) {
	const { result, deferrals } = record;
	return (
		<>
			<ResultCard readout={useCard(record).readout} />
			<Panel>
				<TakeoffDiagram airport={useAirport(record.airport)} result={result} />
				{result.hasDistances && <V1Slider result={result} />}
			</Panel>
			<SavedDeferrals deferrals={deferrals} />
		</>
	);
}
