import { useState } from "react";

import { IconButton } from "@/components/Button";
import { ConfirmDialog } from "@/components/Dialog";
import type { ApiOutcome } from "@/services/api";

import { FailureBanner } from "./FailureBanner";
import { useAdminCall } from "./useAdminForm";

type Props = {
	words: { label: string; title: string; message: string; confirmLabel: string };
	remove: () => Promise<ApiOutcome<unknown>>;
	onChanged: () => void;
};

export function RemoveButton({ words: { label, ...question }, remove, onChanged }: Props) {
	const [asking, setAsking] = useState(false);
	const { busy, failure, run } = useAdminCall();
	function finish() {
		setAsking(false);
		onChanged();
	}
	return (
		<>
			<IconButton icon="trash-outline" tone="muted" label={label} onPress={() => setAsking(true)} />
			{asking && (
				<ConfirmDialog
					{...question}
					destructive
					busy={busy}
					onConfirm={() => run(remove, finish)}
					onClose={() => setAsking(false)}
				>
					<FailureBanner failure={failure} />
				</ConfirmDialog>
			)}
		</>
	);
}
