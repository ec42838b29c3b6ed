import { useState } from "react";

import { Chip } from "@/components/Chip";
import { Text } from "@/components/Text";
import { toast } from "@/components/Toasts";
import { formatAge } from "@/formats/utc";
import { text } from "@/i18n";
import { tryWeather, useWeather, weatherFreshness } from "@/store/useWeather";

import { fillFromMetar } from "../form/changes";
import type { ConditionsForm } from "../form/conditions-form";
import { type LatestMetar, latestMetar } from "../latest-metar";
import type { CheckedForm } from "../useCheckedForm";
import { joined } from "../words/figures";

const words = text.performance.metar;

/** How long a slow link may keep the crew from a cached report. A later answer is announced, not filled in. */
const PATIENCE_MS = 2000;

const TONES = { fresh: "accent", amber: "caution", red: "danger" } as const;

/** Always asks the server. Gives the newest report at hand, and why the server gave none, if it did not. */
async function renewMetar(icao: string, magVarDeg: number | undefined) {
	const cached = () => latestMetar(useWeather.getState().reports[icao], magVarDeg);
	const renewal = tryWeather([icao]);
	const patience = () => new Promise<null>((resolve) => setTimeout(resolve, PATIENCE_MS, null));
	const failure = await (cached() ? Promise.race([renewal, patience()]) : renewal);
	return { failure, metar: cached() };
}

/** Shows the age of the observation, however recently it was fetched. */
export function MetarButton({ checkedForm }: { checkedForm: CheckedForm }) {
	const { form, edit, icao, published } = checkedForm;
	const { metar: shown, now } = checkedForm.reports;
	const [fetching, setFetching] = useState(false);

	async function fill() {
		if (!icao) return toast("caution", words.needsAirport);
		setFetching(true);
		const { failure, metar } = await renewMetar(icao, published?.magVarDeg);
		setFetching(false);
		if (!metar) return toast("caution", failure ? text.sync.causes[failure] : words.none(icao), words.noneHint);
		edit(fillFromMetar(metar, form));
		if (failure && failure !== "unreachable") toast("caution", text.sync.causes[failure], words.cachedUsed);
	}

	return (
		<Chip
			label={fetching ? words.fetching : joined([words.fill, shown && formatAge(shown.observedAt, now)])}
			tone={TONES[shown ? weatherFreshness(shown.observedAt, now) : "fresh"]}
			disabled={fetching}
			onPress={fill}
		/>
	);
}

type NotesProps = { filledFrom: NonNullable<ConditionsForm["filledFrom"]>; metar: LatestMetar | undefined; now: Date };

/** Why the values that were filled in may not be the ones to fly on. */
export function MetarNotes({ filledFrom: { source, observedAt }, metar, now }: NotesProps) {
	const notes = [
		weatherFreshness(observedAt, now) !== "fresh" && words.old[source](formatAge(observedAt, now)),
		metar && metar.observedAt > observedAt && words.newer,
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
