import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { Column } from "@/components/Layout";
import { RecordPage } from "@/components/cockpit/RecordPage";
import { GAP, WIDTH } from "@/constants/metrics";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import { useFormFactor } from "@/hooks/useFormFactor";
import { useUnits } from "@/hooks/useUnits";

import { RecordLoad, RecordResults, RecordWeights } from "./final/RecordViews";
import { PrintSheetButton } from "./print/PrintButtons";
import { startFrom } from "./sheet/records";

/** The copy is a draft for the current flight, so it leaves the old one's runway limits behind. */
function duplicate(record: LoadsheetRecord) {
	startFrom({ ...record, runwayLimit: null, landingLimit: null });
	router.dismissTo("/weight-balance");
}

export function SavedSheetScreen() {
	const unit = useUnits().mass;
	const sideBySide = useFormFactor() === "landscape";
	return (
		<RecordPage kind="loadsheet" onDuplicate={duplicate} actions={(record) => <PrintSheetButton record={record} />}>
			{(record) => (
				<Column style={sideBySide && styles.sideBySide}>
					<Column grow={sideBySide}>
						<RecordResults record={record} unit={unit} />
					</Column>
					<Column style={sideBySide && styles.details}>
						<RecordLoad record={record} unit={unit} />
						<RecordWeights record={record} unit={unit} />
					</Column>
				</Column>
			)}
		</RecordPage>
	);
}

const styles = StyleSheet.create({
	sideBySide: { flexDirection: "row-reverse", alignItems: "flex-start", gap: GAP.close },
	details: { width: WIDTH.inputs },
});
