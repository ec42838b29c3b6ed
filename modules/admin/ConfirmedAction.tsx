import { type ReactNode, useState } from "react";

import { IconButton } from "@/components/Button";
import { ConfirmDialog } from "@/components/Dialog";
import type { ApiOutcome } from "@/services/api";

import { FailureBanner } from "./FailureBanner";
import { useAdminCall } from "./useAdminForm";

type Question = { title: string; message: string; confirmLabel: string };

type Props = { question: Question; send: () => Promise<ApiOutcome<unknown>>; onChanged: () => void };

/** A call that cannot be undone, behind a question. `button` is given the function that asks it. */
export function ConfirmedAction({
	question,
	send,
	onChanged,
	button,
}: Props & { button: (ask: () => void) => ReactNode }) {
	const [asking, setAsking] = useState(false);
	const { busy, failure, run, clearFailure } = useAdminCall();
	function close() {
		setAsking(false);
		clearFailure();
	}
	function finish() {
		close();
		onChanged();
	}
	return (
		<>
			{button(() => setAsking(true))}
			{asking && (
				<ConfirmDialog {...question} destructive busy={busy} onConfirm={() => run(send, finish)} onClose={close}>
					<FailureBanner failure={failure} />
				</ConfirmDialog>
			)}
		</>
	);
}

type RemoveProps = Omit<Props, "question"> & { words: Question & { label: string }; disabled: boolean };

export function RemoveButton({ words: { label, ...question }, disabled, ...action }: RemoveProps) {
	return (
		<ConfirmedAction
			{...action}
			question={question}
			button={(ask) => <IconButton icon="trash-outline" tone="muted" {...{ label, disabled }} onPress={ask} />}
		/>
	);
}
