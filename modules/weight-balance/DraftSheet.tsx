import { useRef, useState } from "react";
import { Keyboard } from "react-native";

import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { SheetNotices } from "@/components/cockpit/SheetNotices";
import { databaseFact, operatingFacts, SyncChanges } from "@/components/cockpit/SyncChanges";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import { sendWeight, sheetFigures } from "@/hooks/flight/sent-weight";
import { useLeg } from "@/hooks/flight/useLeg";
import { balanceOf } from "@/hooks/loadsheet/calculate-draft";
import { sheetDraft } from "@/hooks/loadsheet/draft";
import { type Entries, isStarted } from "@/hooks/loadsheet/entries";
import type { FieldFault } from "@/hooks/loadsheet/read-entries";
import { logCalculation, useCalculationLog } from "@/hooks/useCalculationLog";
import type { AircraftData } from "@/hooks/useDatabase";
import { useFormFactor } from "@/hooks/useFormFactor";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import { haptics } from "@/services/haptics";
import { useDraft } from "@/store/drafts";

import { SheetLayout, type SheetLayoutHandle } from "./SheetLayout";
import { AircraftOutline } from "./chart/AircraftOutline";
import { AircraftCard } from "./entry/AircraftCard";
import { ClearButton } from "./entry/ClearButton";
import { FuelCard } from "./entry/FuelCard";
import { HoldsCard } from "./entry/HoldsCard";
import { PassengersCard, useCounting } from "./entry/PassengersCard";
import { StrayNotice } from "./entry/StrayNotice";
import { markFields } from "./entry/markings";
import { FinaliseDialog } from "./final/FinaliseDialog";
import { PrintDraftButton } from "./print/PrintButtons";
import { AppliedFixCard, FixCard } from "./results/FixCard";
import { LimitCard } from "./results/LimitCard";
import { SendButtons } from "./results/SendButtons";
import { SheetResults } from "./results/SheetResults";
import { Verdict } from "./results/Verdict";
import { fieldsToEase } from "./sheet/fix";
import { LIMIT_KEYS, LIMIT_KINDS, type LimitKind } from "./sheet/limits";
import { fieldsAtFault } from "./sheet/reasons";
import { draftRecord, isCurrent, startFrom } from "./sheet/records";
import { useCalculation } from "./sheet/useCalculation";
import { useIsCramped } from "./useTextScale";

const words = text.weightBalance;

export function DraftSheet({ aircraftData }: { aircraftData: AircraftData }) {
	const unit = useUnits().mass;
	const formFactor = useFormFactor();
	const isPhone = formFactor === "phone";
	const isCramped = useIsCramped();
	const { key, sheets } = useLeg();
	const entries = useDraft(sheetDraft);
	const layout = useRef<SheetLayoutHandle>(null);
	const [pointer, setPointer] = useState<FieldFault>();
	const [signing, setSigning] = useState<LoadsheetRecord>();
	const [refused, setRefused] = useState<Entries>();

	const { aircraft, database } = aircraftData;
	const balance = balanceOf(database);
	const { loading } = balance;
	const counting = useCounting(entries, loading);
	const { calculation, blocked, offer } = useCalculation(entries, aircraftData, unit);
	const { input, result, soFar, faults, strays } = calculation;

	function showResults() {
		Keyboard.dismiss();
		layout.current?.showResults();
	}
	useCalculationLog("loadsheet", aircraftData, result && { input, answer: result });

	/** The sheet as it stands. Without one, it takes the user to what is missing. */
	function demandResult() {
		if (faults[0]) setPointer({ ...faults[0] });
		else if (!result) showResults();
		return result ?? undefined;
	}

	function demandRecord() {
		const sheet = demandResult();
		return sheet && draftRecord(aircraftData, entries, sheet);
	}

	function tryToFinalise() {
		if (!blocked) return setSigning(demandRecord());
		haptics.refused();
		setRefused(entries);
		showResults();
	}

	function send(to: LimitKind) {
		const sheet = demandResult();
		if (!sheet) return false;
		sendWeight(to, sheetFigures(sheet, { edition: sheets.nextEdition }));
		logCalculation("sent", "loadsheet", aircraftData, { input, answer: sheet });
		return true;
	}

	// A sync that changes the figures under the dialog closes it, so that nothing is signed unseen.
	if (signing && !isCurrent(signing, aircraftData)) setSigning(undefined);

	const blamed = [...(blocked ? fieldsAtFault(blocked) : []), ...(offer?.fix ? fieldsToEase(offer.fix) : [])];
	const cards = { entries, input, loading, unit, markings: markFields(faults, blamed, pointer) };
	const facts = [databaseFact(aircraftData), ...operatingFacts(aircraftData, unit)];
	const notices = (
		<>
			<SheetNotices onTakeLoad={startFrom} />
			<SyncChanges scope={`weight-balance/${key}`} facts={facts} inUse={isStarted(entries)} />
			{strays.length > 0 && <StrayNotice strays={strays} unit={unit} />}
		</>
	);
	const sendButtons = <SendButtons send={send} />;
	// The table of categories takes its room below the cards.
	const isOutlineAside = formFactor === "landscape" && counting.mode === "categories";
	const outline = <AircraftOutline loading={loading} input={input} />;
	const offers = (
		<>
			{LIMIT_KINDS.map((kind) => (
				<LimitCard key={kind} kind={kind} accepted={entries[LIMIT_KEYS[kind]]} unit={unit} />
			))}
			{isCramped && sendButtons}
			{isOutlineAside && outline}
		</>
	);
	return (
		<>
			<SheetLayout
				ref={layout}
				cards={[
					<>
						{isPhone && notices}
						<AircraftCard {...cards} aircraft={aircraft} soFar={soFar} />
						<PassengersCard {...cards} {...counting} />
					</>,
					<>
						<HoldsCard {...cards} />
						<FuelCard {...cards} result={result} />
						{!isOutlineAside && outline}
					</>,
				]}
				results={
					<>
						{!isPhone && notices}
						<SheetResults
							{...{ balance, result, soFar, unit }}
							fills
							forFlight={database.file.forFlight}
							caption={words.results.draft(sheets.nextEdition, database.file.version)}
							link={<ClearButton />}
							offers={offers}
						>
							<Verdict calculation={calculation} unit={unit} />
							{blocked && <FixCard offer={offer} loading={loading} unit={unit} />}
							{entries.appliedFix && <AppliedFixCard fix={entries.appliedFix} unit={unit} />}
						</SheetResults>
					</>
				}
				actions={
					<>
						{blocked && refused === entries && (
							<Text look="smallStrong" tone="danger" role="alert">
								{words.results.refused}
							</Text>
						)}
						<PrintDraftButton recordToPrint={demandRecord} />
						{!isCramped && sendButtons}
						<Button label={words.actions.calculate} onPress={() => demandResult() && showResults()} />
						<Button kind="primary" label={words.actions.finalise} onPress={tryToFinalise} />
					</>
				}
			/>
			{signing && <FinaliseDialog record={signing} unit={unit} onClose={() => setSigning(undefined)} />}
		</>
	);
}
