import { useState } from "react";

import { Chip } from "@/components/Chip";
import { Text } from "@/components/Text";
import { toast } from "@/components/Toasts";
import type { Airport } from "@/contract/airport";
import { formatAge } from "@/formats/utc";
import { useNow } from "@/hooks/useNow";
import { useReportTime } from "@/hooks/useReportTime";
import { text } from "@/i18n";
import { useOnline } from "@/store/useSync";
import { tryWeather, useWeather, weatherFreshness } from "@/store/useWeather";

import { fillFromMetar } from "../form/changes";
import type { ConditionsForm, Edit } from "../form/conditions-form";
import { type LatestMetar, latestMetar } from "../latest-metar";
import { joined } from "../words/figures";

const words = text.performance.metar;

const CLOCK_MS = 30_000;

/** How long a slow link may keep the crew from a cached report. A later answer is announced, not filled in. */
const PATIENCE_MS = 2000;

const TONES = { fresh: "accent", amber: "caution", red: "danger" } as const;

const cachedMetar = (icao: string) => latestMetar(useWeather.getState().reports[icao]);

async function renewMetar(icao: string) {
	const renewal = tryWeather([icao]);
	if (!cachedMetar(icao)) return renewal;
	return Promise.race([renewal, new Promise((resolve) => setTimeout(resolve, PATIENCE_MS))]);
}

type Props = { airport: Airport | undefined; metar: LatestMetar | undefined; edit: Edit };

/** Shows the age of the observation, however recently it was fetched. */
export function MetarButton({ airport, metar, edit }: Props) {
	const now = useReportTime(useNow(CLOCK_MS));
	const online = useOnline();
	const [fetching, setFetching] = useState(false);

	async function fill() {
		if (!airport) return toast("caution", words.needsAirport);
		if (online) {
			setFetching(true);
			await renewMetar(airport.icao);
			setFetching(false);
		}
		const latest = cachedMetar(airport.icao);
		if (latest) edit(fillFromMetar(latest, airport));
		else toast("caution", words.none(airport.icao), online ? words.noneHint : text.common.requiresConnection);
	}

	return (
		<Chip
			label={fetching ? words.fetching : joined([words.fill, metar && formatAge(metar.observedAt, now)])}
			tone={TONES[metar ? weatherFreshness(metar.observedAt, now) : "fresh"]}
			disabled={fetching}
			onPress={fill}
		/>
	);
}

type NotesProps = { filledFrom: NonNullable<ConditionsForm["filledFrom"]>; metar: LatestMetar | undefined };

/** Why the values that were filled in may not be the ones to fly on. */
export function MetarNotes({ filledFrom, metar }: NotesProps) {
	const now = useReportTime(useNow(CLOCK_MS));
	const notes = [
		weatherFreshness(filledFrom.observedAt, now) !== "fresh" && words.old(formatAge(filledFrom.observedAt, now)),
		metar && metar.observedAt > filledFrom.observedAt && words.newer,
		filledFrom.sample && words.sample,
	];
	return notes.map(
		(note) =>
			note && (
				<Text key={note} look="small" tone="caution">
					{note}
				</Text>
			),
	);
}
