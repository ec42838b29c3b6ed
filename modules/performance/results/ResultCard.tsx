import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/Badge";
import { SIGNAL_ICONS } from "@/components/Banner";
import { Card } from "@/components/Card";
import { Figure } from "@/components/Figure";
import { Icon } from "@/components/Icon";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { GAP } from "@/constants/metrics";
import { useFormFactor } from "@/hooks/useFormFactor";
import { usePalette } from "@/hooks/usePalette";
import { text } from "@/i18n";

import type { ComparisonCodes } from "../readout/comparison-codes";
import type { Flag, Readout, ReadoutFigure, Verdict } from "../readout/readout";
import { joined } from "../words/figures";

const words = text.results;

export function ResultCard({ readout }: { readout: Readout }) {
	const { heading, verdict, weather, faults, settings, details, engineOut, reminders, acknowledged } = readout;
	// What is unusual stands above the figures, where it is in view however little room the card has.
	const unusual = reminders.filter(({ signal }) => signal);
	const firstSpeed = settings.findIndex(({ size }) => size === "hero");
	const usual = reminders.filter(({ signal }) => !signal);
	return (
		<Card
			role="region"
			aria-label={words.title}
			signal={verdict.signal === "good" ? undefined : verdict.signal}
			style={styles.card}
		>
			<Column gap="hair">
				<Row align="top">
					{/* In parts, so that a narrow screen never breaks the line between a figure and its unit. */}
					<Row grow wrap accessible role="heading" aria-level={2} style={styles.heading}>
						{heading.map((part, at) => (
							<Text key={at} look="heading">
								{at < heading.length - 1 ? `${part} · ` : part}
							</Text>
						))}
					</Row>
					<VerdictMark {...verdict} />
				</Row>
				<Text look="small" tone="muted">
					{joined(weather)}
				</Text>
			</Column>
			{faults.map(({ title, detail }, at) => (
				<Text key={at} role="alert" look="strong" tone="danger">
					{title}
					{detail && <Text look="small">{`  ${detail}`}</Text>}
				</Text>
			))}
			{unusual.length > 0 && (
				<Row wrap gap="tight">
					{unusual.map(toBadge)}
				</Row>
			)}
			<Row wrap align="top" style={styles.figures}>
				{settings.map((figure, at) => (
					<Setting key={at} {...figure} ruled={at === firstSpeed} />
				))}
			</Row>
			<Row wrap align="top" style={styles.figures}>
				{details.map(({ size: _, ...figure }, at) => (
					<Figure key={at} {...figure} look="heading" style={styles.cell} />
				))}
			</Row>
			{engineOut && (
				<Text look="small">
					<Text look="smallStrong">{`${text.takeoff.engineOut}: `}</Text>
					{engineOut}
				</Text>
			)}
			{acknowledged.length > 0 && (
				<Text look="small" tone="caution">
					{acknowledged.join("\n")}
				</Text>
			)}
			<Row wrap gap="tight">
				{usual.map(toBadge)}
				<Text look="small" tone="muted" style={styles.defaults}>
					{joined(readout.defaults)}
				</Text>
				<Codes {...readout.codes} />
			</Row>
		</Card>
	);
}

const toBadge = (reminder: Flag) => (
	<View key={reminder.label} style={styles.badge}>
		<Badge {...reminder} />
	</View>
);

function VerdictMark({ label, signal }: Verdict) {
	return (
		<Row gap="tight" style={styles.verdict}>
			<Icon name={SIGNAL_ICONS[signal]} tone={signal} size={18} />
			<Text look="strong" tone={signal}>
				{label}
			</Text>
		</Row>
	);
}

/** A rule keeps the flap setting from reading as the first digits of a speed. */
export function Setting({ size, ruled, ...figure }: ReadoutFigure & { ruled?: boolean }) {
	const rule = { borderLeftWidth: 1, borderColor: usePalette().line, paddingLeft: GAP.normal };
	const look = size === "words" ? "heading" : (size ?? "figure");
	const inOneRow = useFormFactor() !== "phone";
	return (
		<Figure
			{...figure}
			look={look}
			style={[styles.cell, inOneRow && !figure.note && lowered[look], inOneRow && ruled && rule]}
		/>
	);
}

function Codes({ runway, weather, aircraft }: ComparisonCodes) {
	return (
		<Row wrap gap="tight" role="group" aria-label={words.codes.title} style={styles.codes}>
			<Code label={words.codes.runway} code={runway} />
			<Code label={words.codes.weather} code={weather} />
			<Code label={words.codes.aircraft} code={aircraft} />
		</Row>
	);
}

function Code({ label, code }: { label: string; code: string }) {
	return (
		<Row gap="tight">
			<Text look="small" tone="muted">
				{label}
			</Text>
			<Text look="smallStrong" style={styles.code}>
				{code}
			</Text>
		</Row>
	);
}

// These set a smaller figure on the speeds' baseline.
const lowered = StyleSheet.create({ hero: {}, figure: { gap: 12 }, heading: { gap: 22 } });

const styles = StyleSheet.create({
	card: { gap: GAP.tight + GAP.hair, paddingVertical: GAP.close },
	heading: { gap: 0 },
	// As wide valid as invalid, or the heading could wrap anew and move the V1 slider under the finger.
	verdict: { minWidth: 76, justifyContent: "flex-end" },
	figures: { rowGap: GAP.tight },
	cell: { flexGrow: 1, maxWidth: "100%" },
	// As wide whatever its letters, so that a new code never wraps the line anew.
	code: { minWidth: 46 },
	codes: { rowGap: 0, flexShrink: 1, marginLeft: "auto" },
	badge: { maxWidth: "100%" },
	defaults: { flexShrink: 1, marginRight: GAP.tight },
});
