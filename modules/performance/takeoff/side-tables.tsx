import { useState } from "react";

import type { Runway } from "@/contract/airport";
import { isRefusal } from "@/contract/refusal";
import type { TakeoffInput } from "@/contract/takeoff";
import { ratingOption, takeoffRun } from "@/engine";
import { formatQuantity } from "@/formats/figures";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { chooseOption } from "../form/changes";
import { runwayFor } from "../form/read-runway";
import type { SideTable } from "../layout/Details";
import { useDebouncedInput } from "../side-figures";
import type { CheckedForm } from "../useCheckedForm";

import { Alternative, Alternatives } from "./Alternatives";

const words = text.takeoff.tables;

type Props = {
	checkedForm: CheckedForm;
	/** `null` while the inputs are incomplete: the tables are then blank. */
	input: TakeoffInput | null;
};

/** `flapInUse` is the one that the result has, also when Auto chose it. */
export function takeoffSideTables(props: Props, flapInUse: string | null): SideTable[] {
	const { airport, aircraftData } = props.checkedForm;
	const section = aircraftData.database.file.tables?.takeoff;
	if (!airport || !section) return [];
	const ratingId = ratingOption(section);
	const rating = ratingId === null ? undefined : section.options?.[ratingId];
	const tables = [
		{
			id: "runways",
			label: words.runways,
			content: <EveryRunway key={airport.icao} {...props} runways={airport.runways} />,
		},
		{ id: "flaps", label: words.flaps, content: <EveryFlap {...props} flaps={section.flaps} inUse={flapInUse} /> },
	];
	if (ratingId === null || !rating) return tables;
	return [
		...tables,
		{ id: "ratings", label: rating.label, content: <EveryRating {...props} {...rating} id={ratingId} /> },
	];
}

function EveryFlap({ checkedForm, input: typed, flaps, inUse }: Props & { flaps: string[]; inUse: string | null }) {
	const input = useDebouncedInput(typed);
	return (
		<Alternatives label={words.everyFlap} changing={words.setting}>
			{flaps.map((flap) => (
				<Alternative
					key={flap}
					name={words.flapSetting(flap)}
					chosen={flap === inUse}
					onPress={() => checkedForm.edit(() => ({ flap }))}
					database={checkedForm.aircraftData.database}
					input={input && { ...input, flap }}
				/>
			))}
		</Alternatives>
	);
}

type Rating = { id: string; default?: string; values: { id: string; label: string }[] };

function EveryRating({ checkedForm, input: typed, id, values, ...rating }: Props & Rating) {
	const input = useDebouncedInput(typed);
	const inUse = checkedForm.form.options[id] ?? rating.default;
	return (
		<Alternatives label={words.everyRating} changing={words.rating}>
			{values.map((value) => (
				<Alternative
					key={value.id}
					name={value.label}
					chosen={value.id === inUse}
					onPress={() => checkedForm.edit(chooseOption(id, value.id))}
					database={checkedForm.aircraftData.database}
					input={input && { ...input, options: { ...input.options, [id]: value.id } }}
				/>
			))}
		</Alternatives>
	);
}

function EveryRunway({ checkedForm, input: typed, runways }: Props & { runways: Runway[] }) {
	const input = useDebouncedInput(typed);
	// The runway in use when the table opened comes first, and no row moves under a finger after that.
	const [first] = useState(checkedForm.form.runway);
	const ordered = [
		...runways.filter(({ ident }) => ident === first),
		...runways.filter(({ ident }) => ident !== first),
	];
	return (
		<Alternatives label={words.everyRunway} changing={words.runway}>
			{ordered.map((runway) => (
				<Entries key={runway.ident} checkedForm={checkedForm} input={input} runway={runway} />
			))}
		</Alternatives>
	);
}

/** One runway's full length, and each intersection that its shortening leaves. */
function Entries({ checkedForm, input, runway }: Props & { runway: Runway }) {
	const { length } = useUnits();
	const { form, edit, closedRunways, shortenedRunways, aircraftData } = checkedForm;
	const { ident } = runway;
	const asEntered = runwayFor(checkedForm, runway);
	const warning = [
		closedRunways.includes(ident) && words.closed,
		!asEntered && words.unreadable,
		shortenedRunways.includes(ident) && (asEntered?.shortening ? words.shortened : words.notShortened),
	].find(Boolean);
	return [null, ...(runway.intersections ?? []).map(({ name }) => name)].map((intersection) => {
		const run = asEntered && takeoffRun(asEntered.runway, asEntered.shortening, intersection);
		const chosen = ident === form.runway && intersection === form.intersection;
		if (intersection && !chosen && run && isRefusal(run)) return null;
		return (
			<Alternative
				key={intersection ?? ""}
				name={words.entry(ident, intersection, !!asEntered?.shortening)}
				detail={run && !isRefusal(run) ? formatQuantity(run.toraM, length, "down") : undefined}
				warning={warning || undefined}
				chosen={chosen}
				onPress={() => edit(() => ({ runway: ident, intersection }))}
				database={aircraftData.database}
				input={input && asEntered && { ...input, ...asEntered, intersection }}
			/>
		);
	});
}
