import { StyleSheet } from "react-native";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { GAP } from "@/constants/metrics";
import type { Notam } from "@/contract/weather";
import { formatUtcDateTime } from "@/formats/utc";
import { useReportTime } from "@/hooks/useReportTime";
import { text } from "@/i18n";

const words = text.tools.notams;

export function NotamCard({ icao, notam, now }: { icao: string; notam: Notam; now: Date }) {
	const validity = [notam.start && words.from(formatUtcDateTime(notam.start)), describeEnd(notam)];
	const status = statusOf(notam, useReportTime(now));
	return (
		<Card role="article" aria-label={`${icao} ${notam.id}`} style={styles.indented}>
			<Column gap="hair">
				<Row wrap>
					<Text look="strong">{`${icao} ${notam.id}`}</Text>
					{status && <Badge label={status} />}
				</Row>
				<Text look="small" tone="muted">
					{validity.filter(Boolean).join(" · ")}
				</Text>
			</Column>
			<Text selectable>{notam.text}</Text>
		</Card>
	);
}

function describeEnd({ end, endKind }: Notam): string {
	if (endKind === "permanent") return words.permanent;
	if (!end) return words.unknownEnd;
	return (endKind === "estimated" ? words.estimated : words.until)(formatUtcDateTime(end));
}

/** A NOTAM stays in force past an estimated end, until it is replaced or cancelled. */
function statusOf({ start, end, endKind }: Notam, now: Date): string | undefined {
	if (end && endKind === "fixed" && new Date(end) < now) return words.ended;
	return start && new Date(start) > now ? words.upcoming : undefined;
}

const styles = StyleSheet.create({ indented: { marginLeft: GAP.wide } });
