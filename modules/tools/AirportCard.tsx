import { Badge } from "@/components/Badge";
import { Button, IconButton } from "@/components/Button";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import type { Signal } from "@/constants/palettes";
import type { Flight } from "@/contract/flight";
import type { AirportWeather } from "@/contract/weather";
import { formatAge, formatUtcTime } from "@/formats/utc";
import { tafEnd } from "@/formats/weather/taf";
import { useReportTime } from "@/hooks/useReportTime";
import { text } from "@/i18n";
import { useWeather, watchAirports, weatherFreshness } from "@/store/useWeather";

const words = text.tools;

const SIGNALS = { fresh: undefined, amber: "caution", red: "danger" } as const;

/** The screen's `now` moves in steps, so it may lag this far behind a fetch. */
const CLOCK_LAG_MS = 60_000;

type Props = {
	icao: string;
	flight: Flight | null;
	report: AirportWeather | undefined;
	now: Date;
	/** Whether its NOTAMs follow the card. */
	unfolded: boolean;
	onFold: (unfolded: boolean) => void;
};

export function AirportCard({ icao, flight, report, now, ...folding }: Props) {
	const reportTime = useReportTime(now);
	const roles = (["departure", "destination"] as const).filter((role) => flight?.[role] === icao);
	const freshness = report ? weatherFreshness(report.fetchedAt, now) : "fresh";
	const signal = SIGNALS[freshness];
	const remove = () => watchAirports(useWeather.getState().watched.filter((each) => each !== icao));

	return (
		<Card role="region" aria-label={icao} signal={signal}>
			<Row align="top">
				<Column grow gap="hair">
					<Row wrap>
						<Text look="title" role="heading" aria-level={2}>
							{icao}
						</Text>
						{roles.map((role) => (
							<Badge key={role} signal="accent" label={words.roles[role]} />
						))}
						{freshness !== "fresh" && <Badge signal={signal} label={words.stale[freshness]} />}
						{report?.sample && <Badge signal="caution" label={text.common.notForFlight} />}
					</Row>
					<Text look={signal ? "smallStrong" : "small"} tone={signal ?? "muted"}>
						{report ? withAge(words.lastFetched, report.fetchedAt, now) : words.notFetched}
					</Text>
				</Column>
				{roles.length === 0 && <IconButton icon="close" tone="muted" label={words.remove(icao)} onPress={remove} />}
			</Row>
			{report && <Reports report={report} now={reportTime} signal={signal} {...folding} />}
		</Card>
	);
}

function withAge(stamp: (time: string) => string, moment: string, now: Date): string {
	const isAhead = Date.parse(moment) - now.getTime() > CLOCK_LAG_MS;
	return `${stamp(formatUtcTime(moment))} · ${isAhead ? words.ahead : words.ago(formatAge(moment, now))}`;
}

type ReportsProps = Pick<Props, "now" | "unfolded" | "onFold"> & { report: AirportWeather; signal: Signal | undefined };

function Reports({ report, now, signal, unfolded, onFold }: ReportsProps) {
	const { icao, metarRaw, metarTime, tafRaw, tafTime, notams } = report;
	if (!metarRaw && !tafRaw && notams.length === 0) return <Text tone="muted">{words.noReports(icao)}</Text>;

	// An old observation is marked however recently it was fetched. A TAF is meant to last for hours.
	const metarAgeSignal = metarTime ? SIGNALS[weatherFreshness(metarTime, now)] : undefined;
	const tafEndsAt = tafRaw && tafTime ? tafEnd(tafRaw, tafTime) : undefined;
	const expired = tafEndsAt !== undefined && tafEndsAt <= now;
	return (
		<>
			<RawReport kind="metar" raw={metarRaw} time={metarTime} now={now} signal={signal} ageSignal={metarAgeSignal} />
			<RawReport kind="taf" raw={tafRaw} time={tafTime} now={now} signal={signal} expired={expired} />
			{notams.length === 0 ? (
				<Text tone="muted">{words.notams.none}</Text>
			) : (
				<Row>
					<Button
						kind="link"
						icon={unfolded ? "chevron-up" : "chevron-down"}
						label={words.notams.toggle(unfolded, notams.length)}
						aria-expanded={unfolded}
						onPress={() => onFold(!unfolded)}
					/>
				</Row>
			)}
		</>
	);
}

type RawReportProps = Pick<ReportsProps, "now" | "signal"> & {
	kind: "metar" | "taf";
	raw: string | null;
	time: string | null;
	ageSignal?: Signal;
	expired?: boolean;
};

function RawReport({ kind, raw, time, now, signal, ageSignal, expired }: RawReportProps) {
	const { title, stamp, none } = words[kind];
	if (!raw) return <Text tone="muted">{none}</Text>;
	return (
		<Column gap="hair">
			<Row wrap align="baseline">
				<Text look="eyebrow">{title}</Text>
				{time && (
					<Text look={ageSignal ? "smallStrong" : "small"} tone={ageSignal ?? "muted"}>
						{withAge(stamp, time, now)}
					</Text>
				)}
				{expired && <Badge signal="danger" label={words.expired} />}
			</Row>
			<Text selectable look={kind === "metar" ? "strong" : "body"} tone={signal}>
				{raw}
			</Text>
		</Column>
	);
}
