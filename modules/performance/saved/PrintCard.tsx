import { PrintButton } from "@/components/cockpit/PrintButton";
import type { RecordOf } from "@/contract/records";
import { logRecord } from "@/store/calculation-log";

import { cardPage } from "./card-page";
import { useCard } from "./useCard";

export function PrintCard({ record }: { record: RecordOf<"takeoff" | "landing"> }) {
	const card = useCard(record);
	function page() {
		logRecord("printed", record);
		return cardPage(card);
	}
	return <PrintButton html={page} />;
}
