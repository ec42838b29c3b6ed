import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/Dialog";
import { toast } from "@/components/Toasts";
import { ShareButton } from "@/components/cockpit/ShareButton";
import type { LandingRecord } from "@/contract/records/landing";
import type { TakeoffRecord } from "@/contract/records/takeoff";
import { newRecordHeader } from "@/hooks/record-header";
import { useScopeKey } from "@/hooks/useAircraft";
import { text } from "@/i18n";
import { haptics } from "@/services/haptics";
import { saveRecord, useRecords } from "@/store/useRecords";

import { fingerprint } from "./fingerprint";
import type { CheckedForm } from "./useCheckedForm";

const words = text.results.actions;

export type PerformanceRecord = TakeoffRecord | LandingRecord;

type Props = {
	checkedForm: CheckedForm;
	/** `null` while there is no result. */
	content: Pick<TakeoffRecord, "kind" | "result"> | Pick<LandingRecord, "kind" | "result" | "worstCode"> | null;
	onCalculate: () => void;
	onSaved?: (record: PerformanceRecord) => void;
	/** Buttons of the screen's own. */
	children?: ReactNode;
};

/** Calculate, Share and Save. Save stays tappable when it cannot save, and shows why. */
export function SaveActions({ checkedForm, content, onCalculate, onSaved, children }: Props) {
	const { aircraftData, airport, parsed, remarks, cautions } = checkedForm;
	const [last, setLast] = useState<{ key: string; record: PerformanceRecord }>();
	const [step, setStep] = useState<"idle" | "confirming" | "saving">("idle");
	const deferralIds = aircraftData.deferrals.map(({ id }) => id);
	const subject = [useScopeKey(), aircraftData.entry.checksum, deferralIds, content, remarks, cautions];
	const stillKept = useRecords(({ summaries }) => !!last && summaries.some(({ id }) => id === last.record.id));
	const saved = stillKept && last?.key === fingerprint(subject) ? last.record : null;

	function refuse(reason: string) {
		setStep("idle");
		haptics.refused();
		toast("caution", reason);
		onCalculate();
	}

	async function save(confirmed: boolean) {
		if (!content || !airport || !parsed.runway) return refuse(words.nothingToSave);
		if (cautions.length > 0) return refuse(words.cautionFirst);
		if (!content.result.valid && !confirmed) return setStep("confirming");

		setStep("saving");
		const header = newRecordHeader(aircraftData, content.result.valid);
		const record = { ...header, ...content, airport: airport.icao, runway: parsed.runway.ident, remarks };
		await saveRecord(record).then(
			() => {
				setLast({ key: fingerprint(subject), record });
				onSaved?.(record);
				haptics.done();
				toast("good", words.savedToHistory);
			},
			() => toast("danger", words.notSaved, words.notSavedHint),
		);
		setStep("idle");
	}

	return (
		<>
			<Button label={words.calculate} onPress={onCalculate} style={styles.calculate} />
			<ShareButton record={saved} />
			{children}
			<Button
				kind="primary"
				icon={saved ? "checkmark" : undefined}
				label={saved ? words.saved : text.common.save}
				disabled={!!saved}
				busy={step === "saving"}
				onPress={() => save(false)}
			/>
			{step === "confirming" && (
				<ConfirmDialog
					destructive
					title={words.invalidTitle}
					message={words.invalidHint}
					confirmLabel={words.saveInvalid}
					onConfirm={() => save(true)}
					onClose={() => setStep("idle")}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({ calculate: { marginRight: "auto" } });
