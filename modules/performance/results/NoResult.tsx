import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { GAP } from "@/constants/metrics";
import { isRefusal, type Refusal } from "@/contract/refusal";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import type { Edit } from "../form/conditions-form";
import type { Gap } from "../form/gaps";
import { penaltiesReminder } from "../readout/reminders";
import type { CheckedForm } from "../useCheckedForm";
import { describeGaps } from "../words/gaps";
import { refusalDetail, refusalTitle } from "../words/refusal";

const words = text.results;

/** A deeper layer is no longer a wet runway. */
const WET_MAX_DEPTH_MM = 3;

type Props = { checkedForm: CheckedForm; gaps: Gap[]; answer: object | null; children?: ReactNode };

/** The engine works in whole kg, which in pounds is not the figure that was typed. */
function asTyped(refusal: Refusal, weightKg: number | undefined): Refusal {
	const isWeight = refusal.refused === "OUTSIDE_DATA" && refusal.reason === "range" && refusal.variable === "weightKg";
	return isWeight && weightKg !== undefined ? { ...refusal, value: weightKg } : refusal;
}

/** Stands in the result's place, and says what is missing or why there is no answer. */
export function NoResult({ checkedForm, gaps, answer, children }: Props) {
	const { aircraftData, edit, parsed, remarks, deferrals } = checkedForm;
	const refusal = answer && isRefusal(answer) ? answer : null;
	const units = useUnits();
	const penalties = penaltiesReminder({ remarks, deferrals });
	const lines = refusal
		? [refusalDetail(asTyped(refusal, parsed.weightKg), aircraftData.database, units)]
		: describeGaps(gaps);
	return (
		<Card role="region" aria-label={words.title} signal={refusal ? "danger" : undefined} style={styles.card}>
			<Row wrap gap="wide">
				<Row align="top" gap="normal" style={styles.cause}>
					<Icon name={refusal ? "close-circle" : "create-outline"} tone={refusal ? "danger" : "muted"} size={26} />
					<Column grow gap="tight">
						<Text look="title" tone={refusal ? "danger" : "text"} role="heading" aria-level={2}>
							{refusal ? refusalTitle(refusal) : words.missing}
						</Text>
						{lines.map((line) => (
							<Text key={line}>{line}</Text>
						))}
						{refusal && <ThinLayerAdvice refusal={refusal} edit={edit} />}
						{penalties && (
							<Row>
								<Badge {...penalties} />
							</Row>
						)}
					</Column>
				</Row>
				{children}
			</Row>
		</Card>
	);
}

/** For a depth under the tables. The choice stays the crew's. */
function ThinLayerAdvice({ refusal, edit }: { refusal: Refusal; edit: Edit }) {
	if (refusal.refused !== "OUTSIDE_DATA" || refusal.reason !== "range" || refusal.variable !== "depthMm") return null;
	const { value, min } = refusal;
	if (min === null || value >= min) return null;
	const { countsAsWet, chooseWet, tooDeepForWet, chooseDepth } = words.refusals;
	const isWet = value <= WET_MAX_DEPTH_MM;
	return (
		<Row wrap gap="normal">
			<Text style={styles.advice}>{isWet ? countsAsWet : tooDeepForWet}</Text>
			<Button
				kind="soft"
				label={isWet ? chooseWet : chooseDepth(`${min} mm`)}
				onPress={() => edit(() => (isWet ? { condition: "wet" } : { depth: String(min) }))}
			/>
		</Row>
	);
}

const styles = StyleSheet.create({
	card: { flexGrow: 1, justifyContent: "center", paddingHorizontal: GAP.section },
	cause: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
	advice: { flexShrink: 1 },
});
