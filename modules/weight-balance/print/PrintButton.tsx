import { Button } from "@/components/Button";
import { toast } from "@/components/Toasts";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import { printHtml } from "@/services/printing";

import { sheetPage } from "./sheet-page";

const words = text.weightBalance.actions;

type Props = { recordToPrint: () => LoadsheetRecord | undefined; superseded?: boolean };

export function PrintButton({ recordToPrint, superseded }: Props) {
	const unit = useUnits().mass;
	function print() {
		const record = recordToPrint();
		if (record) printHtml(sheetPage(record, unit, superseded)).catch(() => toast("danger", words.printFailed));
	}
	return <Button icon="print-outline" label={words.print} onPress={print} />;
}
