import { type ReactNode, useState } from "react";

import { DateField } from "@/components/DateField";
import { ConfirmDialog } from "@/components/Dialog";
import { Text } from "@/components/Text";
import type { Aircraft } from "@/contract/aircraft";
import type { MelItem } from "@/contract/mel";
import { type ExpiryProblem, expiryProblem, intervalOf, offeredExpiry } from "@/formats/repair-interval";
import { formatUtcDate } from "@/formats/utc";
import { text } from "@/i18n";
import { deferItem } from "@/store/useDeferrals";

import { warnUnstored } from "./warn-unstored";

const words = text.mel.defer;

type Props = { item: MelItem; aircraft: Aircraft; onClose: () => void; children: ReactNode };

export function DeferDialog({ item, aircraft, onClose, children }: Props) {
	const [expiresAt, setExpiresAt] = useState(() => offeredExpiry(item, new Date()) ?? "");
	const [problem, setProblem] = useState<ExpiryProblem>();
	const days = intervalOf(item);

	function choose(day: string) {
		setExpiresAt(day);
		setProblem(undefined);
	}

	function confirm() {
		const found = expiryProblem(item, expiresAt, new Date());
		if (found) return setProblem(found);
		onClose();
		deferItem({ aircraftId: aircraft.id, melItemNumber: item.number, expiresAt }).catch(warnUnstored);
	}

	return (
		<ConfirmDialog
			title={words.action(aircraft.registration)}
			message={text.mel.name(item.number, item.title)}
			confirmLabel={words.confirm}
			onConfirm={confirm}
			onClose={onClose}
		>
			<DateField label={words.expiry} value={expiresAt} onChange={choose} problem={problem && describe(problem)} />
			<Text look="small" tone="muted">
				{days === undefined ? words.choose : words.offered(days)}
			</Text>
			{children}
		</ConfirmDialog>
	);
}

const describe = (problem: ExpiryProblem) =>
	problem.cause === "beyond" ? words.beyond(problem.days, formatUtcDate(problem.latest)) : words[problem.cause];
