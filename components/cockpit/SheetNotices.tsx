import { useState } from "react";

import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import type { SheetSummary } from "@/contract/records/summary";
import { formatUtcDateTime } from "@/formats/utc";
import { describeFlight, describeWeights } from "@/hooks/flight/describe";
import { useLeg } from "@/hooks/flight/useLeg";
import { sheetDraft } from "@/hooks/loadsheet/draft";
import { isStarted } from "@/hooks/loadsheet/entries";
import { useRecord } from "@/hooks/useRecord";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import { moveDraft, useHasDraft, useOtherDraft } from "@/store/drafts";

import { Banner } from "../Banner";
import { Button } from "../Button";
import { ConfirmDialog } from "../Dialog";

const words = text.cockpit.sheet;

type Props = {
	/** Starts the draft from the load of a sheet for another aircraft. */ onTakeLoad: (record: LoadsheetRecord) => void;
};

/** Above a draft: what it will supersede, or a load that it could start from. */
export function SheetNotices({ onTakeLoad }: Props) {
	const { inForce, conflict, swapped, missingIds } = useLeg().sheets;
	const hasDraft = useHasDraft(sheetDraft);
	const { mass } = useUnits();
	if (inForce) {
		const detail = `${describeWeights(inForce.figures, mass)}\n${words.by(inForce.by, formatUtcDateTime(inForce.at))}`;
		const back = <BackButton label={words.back(inForce)} />;
		return <Banner signal="accent" title={words.staysInForce(inForce)} detail={detail} action={back} />;
	}
	if (conflict.length > 0) {
		return <Banner signal="caution" title={words.endsConflict} action={<BackButton label={words.backToConflict} />} />;
	}
	if (missingIds.length > 0) return <Banner signal="caution" {...words.missing} />;
	if (hasDraft) return null;
	return swapped ? <SwapNotice sheet={swapped} onTakeLoad={onTakeLoad} /> : <UnfinishedNotice />;
}

function BackButton({ label }: { label: string }) {
	const [asking, setAsking] = useState(false);
	return (
		<>
			<Button kind="link" label={label} onPress={() => setAsking(true)} />
			{asking && (
				<ConfirmDialog
					destructive
					title={`${label}?`}
					message={words.backMessage}
					confirmLabel={words.discard}
					onConfirm={sheetDraft.discard}
					onClose={() => setAsking(false)}
				/>
			)}
		</>
	);
}

function SwapNotice({ sheet, onTakeLoad }: Props & { sheet: SheetSummary }) {
	const state = useRecord(sheet.id, "loadsheet");
	const take = state.status === "ready" && <Button label={words.takeLoad} onPress={() => onTakeLoad(state.record)} />;
	return <Banner signal="caution" title={words.swapped(sheet.registration, sheet)} action={take} />;
}

/** They were calculated for the other flight. */
const NO_LIMITS = { runwayLimit: null, landingLimit: null };

function UnfinishedNotice() {
	const other = useOtherDraft(sheetDraft, isStarted);
	if (!other) return null;
	const move = () => moveDraft(sheetDraft, other, { ...other.form, ...NO_LIMITS });
	return (
		<Banner
			signal="accent"
			title={words.unfinished}
			detail={other.flight ? describeFlight(other.flight) : text.cockpit.flight.none}
			action={<Button kind="link" label={words.move} onPress={move} />}
		/>
	);
}
