import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import type { RecordHeader } from "@/contract/records/header";
import { text } from "@/i18n";

import { joined } from "../words/figures";

const words = text.results.deferrals;

export const describeDeferral = ({ number, title, perfPenalty }: RecordHeader["deferrals"][number]) =>
	joined([`${number} ${title}`, !perfPenalty && words.noEffect]);

export function SavedDeferrals({ deferrals }: Pick<RecordHeader, "deferrals">) {
	if (deferrals.length === 0) return null;
	return (
		<Card title={words.whenSaved}>
			{deferrals.map((deferral) => (
				<Text key={deferral.number}>{describeDeferral(deferral)}</Text>
			))}
		</Card>
	);
}
