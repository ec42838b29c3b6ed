import { text } from "@/i18n";
import { removeRecord } from "@/store/useRecords";

import { ConfirmDialog } from "../Dialog";
import { toast } from "../Toasts";

const words = text.cockpit.record;

type Props = { id: string; /** Which record it is. */ name: string; onClose: () => void; onDeleted?: () => void };

export function DeleteRecordDialog({ id, name, onClose, onDeleted }: Props) {
	function remove() {
		onClose();
		removeRecord(id).then(onDeleted, () => toast("danger", words.notDeleted));
	}
	return (
		<ConfirmDialog
			destructive
			title={words.deleteTitle}
			message={words.deleteMessage(name)}
			confirmLabel={text.common.delete}
			onConfirm={remove}
			onClose={onClose}
		/>
	);
}
