import { useState } from "react";

import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/Dialog";
import { sheetDraft } from "@/hooks/loadsheet/draft";
import { BLANK } from "@/hooks/loadsheet/entries";
import { text } from "@/i18n";

const words = text.weightBalance.entry;

export function ClearButton() {
	const [isAsking, setAsking] = useState(false);
	function clear() {
		setAsking(false);
		sheetDraft.edit(() => BLANK);
	}
	return (
		<>
			<Button kind="link" label={words.clear} onPress={() => setAsking(true)} />
			{isAsking && (
				<ConfirmDialog
					title={words.clearTitle}
					message={words.clearMessage}
					destructive
					confirmLabel={words.discard}
					onConfirm={clear}
					onClose={() => setAsking(false)}
				/>
			)}
		</>
	);
}
