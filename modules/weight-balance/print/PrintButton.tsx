import { PrintButton as PageButton } from "@/components/cockpit/PrintButton";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import { useUnits } from "@/hooks/useUnits";

import { sheetPage } from "./sheet-page";

type Props = { recordToPrint: () => LoadsheetRecord | undefined; superseded?: boolean };

export function PrintButton({ recordToPrint, superseded }: Props) {
	const unit = useUnits().mass;
	function html() {
		const record = recordToPrint();
		return record && sheetPage(record, unit, superseded);
	}
	return <PageButton html={html} />;
}
