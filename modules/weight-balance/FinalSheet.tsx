import { useState } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState, Spinner } from "@/components/EmptyState";
import { toast } from "@/components/Toasts";
import { Worksheet } from "@/components/Worksheet";
import { ShareButton } from "@/components/cockpit/ShareButton";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import { BLANK, entriesOf } from "@/hooks/loadsheet/entries";
import type { AircraftData } from "@/hooks/useDatabase";
import { useFormFactor } from "@/hooks/useFormFactor";
import { useRecord } from "@/hooks/useRecord";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import { sendSheet, useTakeoffLimit } from "@/store/useHandoff";

import { LastMinuteDialog } from "./final/LastMinuteDialog";
import { RecordDetails, RecordResults } from "./final/RecordViews";
import { PrintButton } from "./print/PrintButton";
import { AboveLimitBanner } from "./results/AboveLimitBanner";
import { type Destination, SendButtons } from "./results/SendButtons";
import { isCurrent } from "./sheet/records";
import { sheetState } from "./sheet/sheet-state";
import { type Draft, type Leg, startAfresh, startDraft } from "./sheet/useDraft";

const words = text.weightBalance;

export function FinalSheet({ aircraftData, leg, draft }: { aircraftData: AircraftData; leg: Leg; draft: Draft }) {
	const state = useRecord(draft.recordId, "loadsheet");
	if (state.status === "loading") return <Spinner />;
	if (state.status !== "ready") return <LostSheet leg={leg} edition={draft.edition} />;
	return <SignedSheet aircraftData={aircraftData} leg={leg} record={state.record} />;
}

function LostSheet({ leg, edition }: { leg: Leg; edition: number }) {
	return (
		<EmptyState icon="document-outline" title={words.final.gone(edition)} hint={words.final.goneHint}>
			<Button kind="primary" label={words.final.newSheet} onPress={() => startAfresh(leg, BLANK)} />
		</EmptyState>
	);
}

function SignedSheet({ aircraftData, leg, record }: { aircraftData: AircraftData; leg: Leg; record: LoadsheetRecord }) {
	const unit = useUnits().mass;
	const formFactor = useFormFactor();
	const takeoffLimit = useTakeoffLimit(leg.scope);
	const [changing, setChanging] = useState(false);

	const current = isCurrent(record, aircraftData);

	function send(to: Destination) {
		sendSheet(leg.scope, sheetState(record, record.result, true), to);
		return true;
	}

	function change() {
		if (current) setChanging(true);
		else toast("caution", words.final.outdated, words.final.outdatedHint);
	}

	const isPhone = formFactor === "phone";
	const sendButtons = <SendButtons send={send} />;
	const details = <RecordDetails record={record} unit={unit} />;
	const figures = (
		<>
			<AboveLimitBanner result={record.result} limit={takeoffLimit} unit={unit} signal="danger" />
			{!current && <Banner signal="caution" title={words.final.outdated} detail={words.final.outdatedHint} />}
			<RecordResults record={record} unit={unit}>
				<Banner signal="good" title={words.final.state(record.edition)} />
				<Button
					icon="create-outline"
					label={words.final.nextEdition}
					onPress={() => startDraft(leg, entriesOf(record))}
				/>
				{!leg.flight && (
					<Button icon="document-outline" label={words.final.newSheet} onPress={() => startAfresh(leg, BLANK)} />
				)}
				<ShareButton record={record} />
			</RecordResults>
			{isPhone && sendButtons}
		</>
	);
	// With nothing left to type, the figures come first where the two are stacked.
	const [first, second] = formFactor === "landscape" ? [details, figures] : [figures, details];
	return (
		<>
			<Worksheet
				inputs={first}
				results={second}
				actions={
					<>
						<PrintButton recordToPrint={() => record} />
						<Button label={words.lastMinute.title} onPress={change} />
						{!isPhone && sendButtons}
					</>
				}
			/>
			{changing && current && (
				<LastMinuteDialog
					{...{ leg, record, unit }}
					database={aircraftData.database}
					onClose={() => setChanging(false)}
				/>
			)}
		</>
	);
}
