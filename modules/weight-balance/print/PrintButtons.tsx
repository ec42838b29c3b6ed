import { PrintButton } from "@/components/cockpit/PrintButton";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { useStanding } from "@/hooks/flight/useStanding";
import { useUnits } from "@/hooks/useUnits";
import { logRecord } from "@/store/calculation-log";

import { type PrintedStanding, sheetPage } from "./sheet-page";

function pageOf(record: LoadsheetRecord | undefined, unit: MassUnit, standing?: PrintedStanding) {
	if (!record) return undefined;
	logRecord("printed", record);
	return sheetPage(record, unit, standing);
}

export function PrintDraftButton({ recordToPrint }: { recordToPrint: () => LoadsheetRecord | undefined }) {
	const unit = useUnits().mass;
	return <PrintButton html={() => pageOf(recordToPrint(), unit)} />;
}

export function PrintSheetButton({ record }: { record: LoadsheetRecord }) {
	const unit = useUnits().mass;
	const standing = useStanding(record);
	return <PrintButton html={() => pageOf(record, unit, standing)} />;
}
