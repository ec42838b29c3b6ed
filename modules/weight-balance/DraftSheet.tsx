import { useMemo, useRef, useState } from "react";
import { Keyboard } from "react-native";

import { Button } from "@/components/Button";
import { toast } from "@/components/Toasts";
import { Worksheet, type WorksheetHandle } from "@/components/Worksheet";
import { databaseFact, operatingFacts, SyncChanges } from "@/components/cockpit/SyncChanges";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import { balanceOf, calculateDraft } from "@/hooks/loadsheet/calculate-draft";
import { BLANK, type Edit, isStarted } from "@/hooks/loadsheet/entries";
import type { FieldFault } from "@/hooks/loadsheet/read-entries";
import type { AircraftData } from "@/hooks/useDatabase";
import { useFormFactor } from "@/hooks/useFormFactor";
import { useStableCallback } from "@/hooks/useStableCallback";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import { haptics } from "@/services/haptics";
import { sendSheet, useTakeoffLimit } from "@/store/useHandoff";

import { AircraftOutline } from "./chart/AircraftOutline";
import { AircraftCard } from "./entry/AircraftCard";
import { CargoCard } from "./entry/CargoCard";
import { CarriedNotice, ClearButton, EarlierNotice, StrayNotice, UnfinishedNotice } from "./entry/DraftNotices";
import { FuelCard } from "./entry/FuelCard";
import { PassengersCard } from "./entry/PassengersCard";
import { markings } from "./entry/fields";
import { FinaliseDialog } from "./final/FinaliseDialog";
import { PrintButton } from "./print/PrintButton";
import { AboveLimitBanner } from "./results/AboveLimitBanner";
import { type AppliedFix, FixCard, UndoCard } from "./results/FixCard";
import { RunwayLimitCard } from "./results/RunwayLimitCard";
import { type Destination, SendButtons } from "./results/SendButtons";
import { SheetResults } from "./results/SheetResults";
import { Verdict } from "./results/Verdict";
import { useFix } from "./results/useFix";
import { fieldToEase } from "./sheet/fix";
import { describeReasons, fieldsAtFault } from "./sheet/reasons";
import { draftRecord, isCurrent } from "./sheet/records";
import { sheetState } from "./sheet/sheet-state";
import { type Draft, editDraft, type Leg } from "./sheet/useDraft";

const words = text.weightBalance;

/** `draft` is absent until the first keystroke. */
export function DraftSheet({ aircraftData, leg, draft }: { aircraftData: AircraftData; leg: Leg; draft?: Draft }) {
	const unit = useUnits().mass;
	const isPhone = useFormFactor() === "phone";
	const takeoffLimit = useTakeoffLimit(leg.scope);
	const worksheet = useRef<WorksheetHandle>(null);
	const [pointer, setPointer] = useState<FieldFault>();
	const [signing, setSigning] = useState<LoadsheetRecord>();
	// Kept here, since turning the tablet builds the cards anew.
	const [applied, setApplied] = useState<AppliedFix>();

	const { aircraft, database } = aircraftData;
	const entries = draft?.entries ?? BLANK;
	const balance = useMemo(() => balanceOf(database), [database]);
	const calculation = useMemo(() => calculateDraft(entries, aircraftData), [entries, aircraftData]);
	const { input, result, faults, strays } = calculation;
	const offer = useFix(database, result, unit);
	const sheet = useMemo(() => (draft && result ? sheetState(draft, result, false) : null), [draft, result]);

	const edit = useMemo((): Edit => (change) => editDraft(leg, change), [leg]);
	const { loading } = balance;
	const blamed = [...(result?.reasons.flatMap(fieldsAtFault) ?? []), ...(offer?.fix ? [fieldToEase(offer.fix)] : [])];
	const cards = { entries, input, loading, unit, edit, markingOf: markings(faults, blamed, pointer) };

	/** The sheet as it stands. Without one, it takes the user to what is missing. */
	const demandRecord = useStableCallback(() => {
		if (draft && result) return draftRecord(aircraftData, draft, result);
		if (faults[0]) setPointer({ ...faults[0] });
		else worksheet.current?.showInputs();
	});

	function showResults() {
		Keyboard.dismiss();
		worksheet.current?.showResults();
	}

	const tryToFinalise = useStableCallback(() => {
		const record = demandRecord();
		if (!record || record.valid) return setSigning(record);
		haptics.refused();
		showResults();
		toast("danger", words.results.blocked, describeReasons(record.result.reasons, unit).join("\n"));
	});

	const send = useStableCallback((to: Destination) => {
		if (sheet) sendSheet(leg.scope, sheet, to);
		else demandRecord();
		return sheet !== null;
	});

	const facts = [databaseFact(aircraftData), ...operatingFacts(aircraftData, unit)];
	const edition = draft?.edition ?? 1;
	const clear = <ClearButton leg={leg} label={words.entry.clear} />;
	const sendButtons = <SendButtons send={send} />;

	// A sync that changes the figures under the dialog closes it, so that nothing is signed unseen.
	if (signing && !isCurrent(signing, aircraftData)) setSigning(undefined);

	return (
		<>
			<Worksheet
				ref={worksheet}
				inputs={
					<>
						<UnfinishedNotice leg={leg} />
						{draft?.isCarried && <CarriedNotice leg={leg} />}
						{draft?.earlierId && <EarlierNotice leg={leg} edition={edition - 1} earlierId={draft.earlierId} />}
						{strays.length > 0 && <StrayNotice strays={strays} unit={unit} edit={edit} />}
						<AircraftCard {...cards} aircraft={aircraft} flight={leg.flight} action={clear} />
						<PassengersCard {...cards} />
						<AircraftOutline loading={loading} input={input} />
						<CargoCard {...cards} />
						<FuelCard {...cards} result={result} />
					</>
				}
				results={
					<>
						<SyncChanges scope={`weight-balance/${leg.scope}`} facts={facts} inUse={isStarted(entries)} />
						<AboveLimitBanner result={result} limit={takeoffLimit} unit={unit} signal="caution" />
						<SheetResults
							{...{ balance, result, unit }}
							soFar={calculation.soFar}
							forFlight={database.file.forFlight}
							caption={words.results.draft(edition, database.file.version)}
						>
							<Verdict calculation={calculation} unit={unit} />
							{offer?.isCurrent && (
								<FixCard fix={offer.fix} loading={loading} unit={unit} edit={edit} onApplied={setApplied} />
							)}
							{applied && sheet?.standing !== "blocked" && <UndoCard applied={applied} entries={entries} edit={edit} />}
							<RunwayLimitCard accepted={entries.runwayLimit} latest={takeoffLimit} unit={unit} edit={edit} />
						</SheetResults>
						{isPhone && sendButtons}
					</>
				}
				actions={
					<>
						<PrintButton recordToPrint={demandRecord} />
						{!isPhone && sendButtons}
						<Button label={words.actions.calculate} onPress={() => demandRecord() && showResults()} />
						<Button kind="primary" label={words.actions.finalise} onPress={tryToFinalise} />
					</>
				}
			/>
			{signing && <FinaliseDialog leg={leg} record={signing} unit={unit} onClose={() => setSigning(undefined)} />}
		</>
	);
}
