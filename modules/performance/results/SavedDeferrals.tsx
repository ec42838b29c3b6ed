import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import type { RecordHeader } from "@/contract/records/header";
import { text } from "@/i18n";

import { joined } from "../words/figures";

const words = text.performance.penalties;

export function SavedDeferrals({ deferrals }: Pick<RecordHeader, "deferrals">) {
	if (deferrals.length === 0) return null;
	return (
		<Card title={words.whenSaved}>
			{deferrals.map(({ number, title, perfPenalty }) => (
				<Text key={number}>{joined([`${number} ${title}`, !perfPenalty && words.noEffect])}</Text>
			))}
		</Card>
	);
}
