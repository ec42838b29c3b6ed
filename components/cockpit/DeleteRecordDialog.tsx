import { describeFlight, describeRecord } from "@/hooks/flight/describe";
import { useLegOf, useSummary } from "@/hooks/flight/useLeg";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import { removeRecord } from "@/store/useRecords";

import { Banner } from "../Banner";
import { ConfirmDialog } from "../Dialog";
import { toast } from "../Toasts";

const words = text.cockpit.record;

type Props = { id: string; onClose: () => void; onDeleted?: () => void };

export function DeleteRecordDialog({ id, onClose, onDeleted }: Props) {
	const units = useUnits();
	const summary = useSummary(id);
	const { file, sheets } = useLegOf(summary?.flightId ?? "", summary?.aircraftId ?? null);
	const name = summary
		? [describeRecord(summary, units), summary.registration, file.plan && describeFlight(file.plan.flight)]
		: [words.damaged.title];

	function remove() {
		onClose();
		removeRecord(id).then(onDeleted, () => toast("danger", words.notDeleted));
	}
	return (
		<ConfirmDialog
			destructive
			title={words.deleteTitle}
			message={words.deleteMessage(name.filter(Boolean).join(" · "))}
			confirmLabel={text.common.delete}
			onConfirm={remove}
			onClose={onClose}
		>
			{file.plan && sheets.inForce?.id === id && <Banner signal="caution" title={words.deleteInForce} />}
		</ConfirmDialog>
	);
}
