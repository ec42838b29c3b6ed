import { useState } from "react";

import { Button } from "@/components/Button";
import { EmptyState, Spinner } from "@/components/EmptyState";
import { toast } from "@/components/Toasts";
import { ShareButton } from "@/components/cockpit/ShareButton";
import { SheetStatus } from "@/components/cockpit/SheetStatus";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import { sendWeight } from "@/hooks/flight/sent-weight";
import { useLeg } from "@/hooks/flight/useLeg";
import { useStanding } from "@/hooks/flight/useStanding";
import { sheetDraft } from "@/hooks/loadsheet/draft";
import type { AircraftData } from "@/hooks/useDatabase";
import { useRecord } from "@/hooks/useRecord";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import { logRecord } from "@/store/calculation-log";
import { startNewLeg } from "@/store/useCockpit";

import { SheetLayout } from "./SheetLayout";
import { LastMinuteDialog } from "./final/LastMinuteDialog";
import { RecordLoad, RecordResults, RecordWeights } from "./final/RecordViews";
import { PrintSheetButton } from "./print/PrintButtons";
import { SendButtons } from "./results/SendButtons";
import type { LimitKind } from "./sheet/limits";
import { startFrom } from "./sheet/records";
import { useIsCramped } from "./useTextScale";

const words = text.weightBalance;

/** The sheet that is in force for the flight, whoever made it. */
export function FinalSheet({ id, aircraftData }: { id: string; aircraftData: AircraftData }) {
	const state = useRecord(id, "loadsheet");
	if (state.status === "loading") return <Spinner />;
	if (state.status === "ready") return <SheetInForce record={state.record} aircraftData={aircraftData} />;
	return (
		<EmptyState icon="document-outline" title={words.final.gone} hint={words.final.goneHint}>
			<Button kind="primary" label={words.final.nextEdition} onPress={() => sheetDraft.edit(() => ({}))} />
		</EmptyState>
	);
}

function SheetInForce({ record, aircraftData }: { record: LoadsheetRecord; aircraftData: AircraftData }) {
	const unit = useUnits().mass;
	const isCramped = useIsCramped();
	const { flight, sheets } = useLeg();
	const { canChange } = useStanding(record);
	const [isChanging, setChanging] = useState(false);

	function send(to: LimitKind) {
		if (!sheets.inForce) return false;
		sendWeight(to, sheets.inForce.figures);
		logRecord("sent", record);
		return true;
	}

	function change() {
		if (canChange) setChanging(true);
		else toast("caution", words.final.noChange, words.final.noChangeHint);
	}

	const sendButtons = <SendButtons send={send} />;
	const next = (
		<>
			{isCramped && sendButtons}
			<ShareButton record={record} />
			<Button icon="create-outline" label={words.final.nextEdition} onPress={() => startFrom(record)} />
			{!flight && <Button icon="document-outline" label={words.final.newSheet} onPress={startNewLeg} />}
		</>
	);
	return (
		<>
			<SheetLayout
				readOnly
				cards={[
					<RecordLoad key="load" record={record} unit={unit} />,
					<RecordWeights key="weights" record={record} unit={unit} />,
				]}
				results={
					<RecordResults record={record} unit={unit} fills offers={next}>
						<SheetStatus record={record} />
					</RecordResults>
				}
				actions={
					<>
						<PrintSheetButton record={record} />
						<Button label={words.lastMinute.title} onPress={change} />
						{!isCramped && sendButtons}
					</>
				}
			/>
			{isChanging && canChange && (
				<LastMinuteDialog
					record={record}
					unit={unit}
					database={aircraftData.database}
					onClose={() => setChanging(false)}
				/>
			)}
		</>
	);
}
