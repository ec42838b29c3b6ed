import { useState } from "react";

import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import type { SheetSummary } from "@/contract/records/summary";
import { type Receipt, receiptsOf } from "@/engine/flight/receipts";
import { formatUtcTime } from "@/formats/utc";
import { useLeg } from "@/hooks/flight/useLeg";
import { useSummaryStanding } from "@/hooks/flight/useStanding";
import { text } from "@/i18n";
import { useSession } from "@/store/useSession";

import { Banner } from "../Banner";
import { Button } from "../Button";
import { Card } from "../Card";
import { Text } from "../Text";
import { toast } from "../Toasts";

import { ShareDialog } from "./ShareDialog";
import { SignDialog } from "./SignDialog";
import { namesOf, sendToCrew } from "./send-to-crew";

const { sheet: sheetWords, signing, crew: words } = text.cockpit;

/** Above the sheet in force: how it stands, who has it, and what is still to be done with it. */
export function SheetStatus({ record }: { record: LoadsheetRecord }) {
	const role = useSession(({ session }) => session?.user.role);
	const { file, sheets } = useLeg();
	const sheet = sheets.inForce;
	const { status, label, signal, lines, changes, acceptance } = useSummaryStanding(sheet);
	// It names its sheet, so that one which arrives under the dialog is never accepted unseen.
	const [acceptingId, setAcceptingId] = useState<string>();
	if (sheet?.id !== record.id) return null;

	const isOnCrew = changes.every(({ kind }) => kind !== "offCrew");
	const needsAcceptance = isOnCrew && !acceptance && (sheet.senderName !== null || !!file.shared?.crew.length);
	const isWaiting =
		isOnCrew && role === "pilot" && file.shared && !file.shared.sheetIds.includes(sheet.id) && !file.refusal;
	const detail = [
		...lines,
		sheetWords.by(sheet.by, formatUtcTime(sheet.at)),
		acceptance && signing.accepted(acceptance.name, formatUtcTime(acceptance.at)),
		needsAcceptance && role !== "pilot" && signing.notAccepted,
		isWaiting && words.waiting,
	];
	const accept = <Button kind="primary" label={signing.accept} onPress={() => setAcceptingId(sheet.id)} />;
	return (
		<>
			<Banner
				signal={signal}
				title={status === "valid" ? sheetWords.final(sheet) : `${label}: ${sheetWords.name(sheet)}`}
				detail={detail.filter(Boolean).join("\n")}
				action={needsAcceptance && role === "pilot" && accept}
			/>
			{file.refusal && <Banner signal="danger" title={words.refused} detail={file.refusal} />}
			{role === "dispatcher" && <CrewCard record={record} sheet={sheet} holds={status === "valid"} />}
			{acceptingId === sheet.id && <SignDialog sheet={sheet} onClose={() => setAcceptingId(undefined)} />}
		</>
	);
}

const describeReceipt = ({ pilot, sheet, accepted }: Receipt) =>
	sheet ? words[accepted ? "accepted" : "received"](pilot.username, sheet) : words.nothing(pilot.username);

function CrewCard({ record, sheet, holds }: { record: LoadsheetRecord; sheet: SheetSummary; holds: boolean }) {
	const leg = useLeg();
	const [step, setStep] = useState<"idle" | "asking" | "sending">("idle");
	const { crew = [], sheetIds = [] } = leg.file.shared ?? {};
	if (crew.length === 0) return null;

	async function send() {
		if (!holds) return setStep("asking");
		setStep("sending");
		const failure = await sendToCrew(record, crew);
		if (failure) toast("danger", failure.title, failure.detail);
		setStep("idle");
	}

	const isSent = sheetIds.includes(sheet.id);
	return (
		<Card title={isSent ? words.title : words.notSent} signal={isSent ? undefined : "caution"}>
			{receiptsOf(leg).map((receipt) => (
				<Text key={receipt.pilot.id} look="small" tone={receipt.sheet?.id === sheet.id ? "text" : "caution"}>
					{describeReceipt(receipt)}
				</Text>
			))}
			{!isSent && (
				<Button
					kind="primary"
					icon="send-outline"
					label={words.sendTo(namesOf(crew))}
					busy={step === "sending"}
					onPress={send}
				/>
			)}
			{step === "asking" && <ShareDialog record={record} onClose={() => setStep("idle")} />}
		</Card>
	);
}
