import { useState } from "react";

import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/Dialog";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import type { Tone } from "@/constants/palettes";
import { formatUtcDate, formatUtcDateTime } from "@/formats/utc";
import type { OpenDeferral } from "@/hooks/useOpenDeferrals";
import { text } from "@/i18n";
import { clearDeferral } from "@/store/useDeferrals";

import { openItem } from "./open-item";
import { warnUnstored } from "./warn-unstored";

const words = text.mel;

type Props = { deferral: OpenDeferral; registration: string };

/** In the list it is `linked`: it names its item and leads to it. On the item's page it names the aircraft. */
export function DeferralCard({ deferral, registration, linked }: Props & { linked?: boolean }) {
	const { item, melItemNumber, enteredByName, enteredAt } = deferral;
	return (
		<ListRow
			title={linked || !item ? words.name(melItemNumber, item?.title) : words.deferredOn(registration)}
			detail={words.deferral.entered(enteredByName, formatUtcDateTime(enteredAt))}
			actions={<ClearButton deferral={deferral} registration={registration} />}
			onPress={linked && item ? () => openItem(melItemNumber) : undefined}
		>
			{statusLines(deferral).map(([tone, line]) => (
				<Text key={line} look="smallStrong" tone={tone}>
					{line}
				</Text>
			))}
		</ListRow>
	);
}

function statusLines({ item, expired, expiresAt, delivery, refusal }: OpenDeferral): [Tone, string][] {
	const lastDay = formatUtcDate(expiresAt);
	const lines: [Tone, string][] = [
		expired ? ["danger", words.deferral.expiredOn(lastDay)] : ["text", words.deferral.until(lastDay)],
	];
	if (delivery === "waiting") lines.push(["caution", words.deferral.waiting]);
	if (delivery === "refused") lines.push(["danger", words.deferral.refused(refusal)]);
	if (!item) lines.push(["danger", words.deferral.unlisted]);
	return lines;
}

function ClearButton({ deferral, registration }: Props) {
	const [asking, setAsking] = useState(false);

	function clear() {
		setAsking(false);
		clearDeferral(deferral).catch(warnUnstored);
	}

	return (
		<>
			<Button
				label={words.clear.action}
				aria-label={words.clear.named(deferral.melItemNumber)}
				onPress={() => setAsking(true)}
			/>
			{asking && (
				<ConfirmDialog
					destructive
					title={words.clear.title(registration)}
					message={words.clear.message(words.name(deferral.melItemNumber, deferral.item?.title))}
					confirmLabel={words.clear.confirm}
					onConfirm={clear}
					onClose={() => setAsking(false)}
				/>
			)}
		</>
	);
}
