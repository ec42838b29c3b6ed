import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/Badge";
import { SIGNAL_ICONS } from "@/components/Banner";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import type { Shortening } from "@/contract/conditions";
import type { LandingResult } from "@/contract/landing";
import type { RecordHeader } from "@/contract/records/header";
import type { Remarks } from "@/contract/records/remarks";
import type { TakeoffResult } from "@/contract/takeoff";
import type { LengthUnit } from "@/contract/units";
import { formatQuantity } from "@/formats/figures";
import { formatUtcTime } from "@/formats/utc";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { STANDING_SIGNALS } from "../inputs/AircraftCard";
import { describeCaution } from "../words/caution";
import { describeSurface, describeWeather, joined } from "../words/figures";

const words = text.performance;

type Result = TakeoffResult | LandingResult;

/** What a result is shown with, on its own screen and as a saved record alike. */
export type ResultContext = { remarks: Remarks; deferrals: RecordHeader["deferrals"] };

type Props = ResultContext & {
	result: Result;
	place: string;
	length: string;
	configuration: string;
	overweight: boolean;
	/** The screen's own reminder, which comes first. */
	note?: ComponentProps<typeof Badge>;
	children: ReactNode;
};

/** Every word here comes from the one result, so that figures can never stand under another runway's name. */
export function ResultCard({ result, place, length, configuration, overweight, children, ...context }: Props) {
	const units = useUnits();
	const { input, valid } = result;
	const signal = valid ? "good" : "danger";
	const verdict = overweight ? words.result.overweight : words.result.invalid;
	return (
		<Card role="region" aria-label={words.result.title} signal={valid ? undefined : signal}>
			<Column gap="hair">
				<Row align="top">
					{/* In parts, so that a narrow screen never breaks the line between a figure and its unit. */}
					<Row grow wrap accessible role="heading" aria-level={2} style={styles.heading}>
						<Text look="heading">{`${input.icao} ${place} · `}</Text>
						<Text look="heading">{`${length} · `}</Text>
						<Text look="heading">{`${describeSurface(input).toLowerCase()} · `}</Text>
						<Text look="heading">{formatQuantity(input.weightKg, units.mass, "up")}</Text>
					</Row>
					<Row gap="tight" style={styles.verdict}>
						<Icon name={SIGNAL_ICONS[signal]} tone={signal} size={18} />
						<Text look="strong" tone={signal}>
							{valid ? words.result.valid : verdict}
						</Text>
					</Row>
				</Row>
				<Text look="small" tone="muted">
					{joined([describeWeather(input, units), configuration, words.result.database(result.perfDbVersion)])}
				</Text>
			</Column>
			{children}
			<Reminders {...context} shortening={input.shortening} forFlight={result.forFlight} />
		</Card>
	);
}

function describeShortening({ startM, endM }: Shortening, unit: LengthUnit) {
	const { badge, start, end } = words.shortening;
	return badge([
		...(startM > 0 ? [start(formatQuantity(startM, unit, "up"))] : []),
		...(endM > 0 ? [end(formatQuantity(endM, unit, "up"))] : []),
	]);
}

type RemindersProps = ResultContext & Pick<Props, "note"> & { shortening?: Shortening | null; forFlight: boolean };

function Reminders({ remarks, deferrals, note, shortening, forFlight }: RemindersProps) {
	const units = useUnits();
	const { sheet, metar, acknowledged = [] } = remarks;
	return (
		<>
			<Row wrap gap="tight">
				{note && <Badge {...note} />}
				{sheet && (
					<Badge signal={STANDING_SIGNALS[sheet.standing]} label={words.weight.badge[sheet.standing](sheet.edition)} />
				)}
				<PenaltiesBadge remarks={remarks} deferrals={deferrals} />
				{shortening && <Badge signal="caution" label={describeShortening(shortening, units.length)} />}
				{metar && <Badge label={words.metar.badge(formatUtcTime(metar.observedAt), metar.sample)} />}
				{!forFlight && <Badge label={text.common.notForFlight} />}
			</Row>
			{acknowledged.map((caution) => (
				<Text key={caution.kind} look="small" tone="caution">
					{words.cautions.acknowledged(describeCaution(caution, units))}
				</Text>
			))}
		</>
	);
}

export function PenaltiesBadge({ remarks, deferrals }: ResultContext) {
	const deferred = deferrals.filter(({ perfPenalty }) => perfPenalty).map(({ number }) => number);
	const penalties = [...deferred, ...(remarks.addedPenalties ?? [])];
	return penalties.length > 0 && <Badge signal="caution" label={words.penalties.badge(penalties)} />;
}

const styles = StyleSheet.create({
	heading: { gap: 0 },
	// As wide valid as invalid, or the heading could wrap anew and move the V1 slider under the finger.
	verdict: { minWidth: 76, justifyContent: "flex-end" },
});
