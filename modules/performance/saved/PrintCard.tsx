import { PrintButton } from "@/components/cockpit/PrintButton";
import type { RecordOf } from "@/contract/records";

import { cardPage } from "./card-page";
import { useCard } from "./useCard";

export function PrintCard({ record }: { record: RecordOf<"takeoff" | "landing"> }) {
	const card = useCard(record);
	return <PrintButton html={() => cardPage(card)} />;
}
