import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/Dialog";
import { toast } from "@/components/Toasts";
import { ShareButton } from "@/components/cockpit/ShareButton";
import type { LandingRecord } from "@/contract/records/landing";
import type { TakeoffRecord } from "@/contract/records/takeoff";
import { useSavedCopy } from "@/hooks/flight/useSavedCopy";
import { newRunwayHeader } from "@/hooks/record-header";
import { text } from "@/i18n";
import { haptics } from "@/services/haptics";
import { saveRecord } from "@/store/useRecords";

import { PrintCard } from "./saved/PrintCard";
import type { CheckedForm } from "./useCheckedForm";

const words = text.results.actions;

type Props = {
	checkedForm: CheckedForm;
	/** `null` while there is no result. */
	content: Pick<TakeoffRecord, "kind" | "result"> | Pick<LandingRecord, "kind" | "result" | "worstCode"> | null;
	onCalculate: () => void;
	onSaved?: () => void;
	/** Buttons of the screen's own. */
	children?: ReactNode;
};

/** Calculate and Save, then Print and Share. Save stays tappable when it cannot save, and shows why. */
export function SaveActions({ checkedForm, content, onCalculate, onSaved, children }: Props) {
	const { aircraftData, icao, published, parsed, sheet, remarks, cautions } = checkedForm;
	const role = checkedForm.role === "takeoff" ? undefined : checkedForm.role;
	const [step, setStep] = useState<"idle" | "confirming" | "saving">("idle");
	const saved = useSavedCopy(content && cautions.length === 0 ? { ...content, remarks } : null, role);

	function refuse(reason: string) {
		setStep("idle");
		haptics.refused();
		toast("caution", reason);
		onCalculate();
	}

	async function save(confirmed: boolean) {
		if (!content || !icao || !parsed.runway) return refuse(words.nothingToSave);
		if (cautions.length > 0) return refuse(words.cautionFirst);
		if (!content.result.valid && !confirmed) return setStep("confirming");

		setStep("saving");
		const runway = parsed.runway.ident;
		const airport = remarks.typedRunway ? undefined : published;
		const header = newRunwayHeader(aircraftData, { content: { ...content, remarks }, airport, runway, sheet, role });
		await saveRecord({ ...header, ...content, airport: icao, runway, remarks }).then(
			() => {
				onSaved?.();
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
			{saved && <PrintCard record={saved} />}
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
