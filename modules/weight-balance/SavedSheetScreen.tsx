import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { Column } from "@/components/Layout";
import { RecordPage } from "@/components/cockpit/RecordPage";
import { GAP, WIDTH } from "@/constants/metrics";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import { entriesOf } from "@/hooks/loadsheet/entries";
import { useFormFactor } from "@/hooks/useFormFactor";
import { useUnits } from "@/hooks/useUnits";
import { scopeKey, useCockpit } from "@/store/useCockpit";
import { signedInUser } from "@/store/useSession";

import { RecordDetails, RecordResults } from "./final/RecordViews";
import { PrintButton } from "./print/PrintButton";
import { startAfresh } from "./sheet/useDraft";

/** The copy is a draft for the current flight, so it leaves the old one's number and takeoff limit behind. */
function duplicate(record: LoadsheetRecord) {
	const { flight } = useCockpit.getState();
	const { registration } = record.aircraft;
	const leg = { scope: scopeKey(signedInUser().id, registration, flight), registration, flight };
	startAfresh(leg, { ...entriesOf(record), flightNo: "", runwayLimit: null });
	router.dismissTo("/weight-balance");
}

export function SavedSheetScreen() {
	const unit = useUnits().mass;
	const sideBySide = useFormFactor() === "landscape";
	return (
		<RecordPage
			kind="loadsheet"
			onDuplicate={duplicate}
			actions={(record, superseded) => <PrintButton recordToPrint={() => record} superseded={superseded} />}
		>
			{(record) => (
				<Column style={sideBySide && styles.sideBySide}>
					<Column grow={sideBySide}>
						<RecordResults record={record} unit={unit} />
					</Column>
					<Column style={sideBySide && styles.details}>
						<RecordDetails record={record} unit={unit} />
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
