import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { Row } from "@/components/Layout";
import { Select } from "@/components/Select";
import { GAP } from "@/constants/metrics";
import type { Runway } from "@/contract/airport";
import type { Shortening } from "@/contract/conditions";
import { isRefusal } from "@/contract/refusal";
import { takeoffRun } from "@/engine";
import { useDeepMemo } from "@/hooks/useDeepMemo";
import { text } from "@/i18n";

import { chooseRunway, closeRunway, startTypedRunway } from "../form/changes";
import type { Edit } from "../form/conditions-form";
import { NOTHING_CLOSED } from "../form/shortening";
import { RunwayNotices } from "../notices/RunwayNotices";
import type { CheckedForm } from "../useCheckedForm";
import type { Problems } from "../words/gaps";

import { AirportField, AirportSuggestions } from "./AirportField";
import { Cell, FieldRow } from "./FieldRow";
import { ObstaclesDialog } from "./ObstaclesDialog";
import { ShorteningFields } from "./ShorteningFields";
import { SurfaceFields } from "./SurfaceFields";
import { TypedRunwayFields } from "./TypedRunwayFields";

const words = text.performance;

/** No runway or intersection has an empty name. */
const UNLISTED = "";
const FULL_LENGTH = "";

/** More would push the other fields out of view. */
const MOST_RUNWAY_CHIPS = 12;

type Props = { checkedForm: CheckedForm; problems: Problems };

export function RunwayCard({ checkedForm, problems }: Props) {
	const { form, edit, role, screen, published, closedRunways } = checkedForm;
	const { runway, shortening } = checkedForm.parsed;
	const { typedRunway } = form;
	const closure = runway && form.closures[runway.ident];
	const idents = (published?.runways ?? []).map(({ ident }) => ident);
	const nameOf = (ident: string) => (closedRunways.includes(ident) ? words.notices.closedRunway(ident) : ident);
	const mayType = screen === "landing" && role !== "return";
	const choices = useDeepMemo(idents.map((ident) => ({ value: ident, label: nameOf(ident) })));
	// Until a runway is chosen, each is one tap away.
	const shortcuts = !runway && !typedRunway && idents.length > 0 && idents.length <= MOST_RUNWAY_CHIPS && (
		<Row wrap gap="tight" style={styles.shortcuts}>
			{choices.map(({ value, label }) => (
				<Chip
					key={value}
					label={label}
					aria-label={`${words.fields.runway} ${label}`}
					tone={closedRunways.includes(value) ? "danger" : undefined}
					onPress={() => edit(chooseRunway(value))}
				/>
			))}
		</Row>
	);

	return (
		<Card title={published?.name ?? words.cards.runway} action={<RunwayActions checkedForm={checkedForm} />}>
			<FieldRow>
				<Cell width={80}>
					<AirportField typed={form.airport} problem={problems.airport} edit={edit} fixed={role === "return"} />
				</Cell>
				{typedRunway ? (
					<TypedRunwayFields typed={typedRunway} needsElevation={!published} problems={problems} edit={edit} />
				) : (
					<Cell width={runway && closedRunways.includes(runway.ident) ? 140 : 92}>
						<Select
							label={words.fields.runway}
							options={mayType ? [...choices, { value: UNLISTED, label: words.typedRunway.start }] : choices}
							value={form.runway}
							disabled={!published}
							problem={problems.runway}
							onChange={(chosen) => edit(chosen === UNLISTED ? startTypedRunway : chooseRunway(chosen))}
						/>
					</Cell>
				)}
				{screen === "takeoff" && (
					<Cell width={92}>
						<IntersectionSelect runway={runway} shortening={shortening} name={form.intersection} edit={edit} />
					</Cell>
				)}
				{screen === "takeoff" && shortcuts}
				<SurfaceFields form={form} problems={problems} edit={edit} />
			</FieldRow>
			{!published && !typedRunway && role !== "return" && <AirportSuggestions typed={form.airport} edit={edit} />}
			{screen === "landing" && shortcuts}
			{runway && <RunwayNotices ident={runway.ident} checkedForm={checkedForm} />}
			{runway && closure && (
				<ShorteningFields screen={screen} ident={runway.ident} closure={closure} problems={problems} edit={edit} />
			)}
		</Card>
	);
}

function RunwayActions({ checkedForm }: Pick<Props, "checkedForm">) {
	const { form, edit, role, screen, airport } = checkedForm;
	const { runway } = checkedForm.parsed;
	const [listing, setListing] = useState(false);
	const added = (runway && form.obstacles[runway.ident]) ?? [];
	return (
		<>
			{screen === "takeoff" && runway && (
				<Button kind="link" label={words.obstacles.open(added.length)} onPress={() => setListing(true)} />
			)}
			{screen === "landing" && role !== "return" && (form.typedRunway || !runway) && (
				<Button
					kind="link"
					label={form.typedRunway ? words.typedRunway.stop : words.typedRunway.start}
					onPress={() => edit(form.typedRunway ? () => ({ typedRunway: null }) : startTypedRunway)}
				/>
			)}
			{runway && !form.typedRunway && !form.closures[runway.ident] && (
				<Button
					kind="link"
					label={words.shortening.open}
					onPress={() => edit(closeRunway(runway.ident, NOTHING_CLOSED))}
				/>
			)}
			{listing && airport && runway && (
				<ObstaclesDialog
					airport={airport}
					runway={runway}
					added={added}
					edit={edit}
					onClose={() => setListing(false)}
				/>
			)}
		</>
	);
}

type IntersectionProps = { runway?: Runway; shortening?: Shortening | null; name: string | null; edit: Edit };

/** One that a shortening has closed is not offered, but stays while it is chosen, so that the refusal can be read. */
function IntersectionSelect({ runway, shortening, name, edit }: IntersectionProps) {
	const open = (runway?.intersections ?? []).filter(
		(entry) => entry.name === name || (runway && !isRefusal(takeoffRun(runway, shortening, entry.name))),
	);
	return (
		<Select
			label={words.fields.intersection}
			options={[
				{ value: FULL_LENGTH, label: words.fullLength },
				...open.map((entry) => ({ value: entry.name, label: entry.name })),
			]}
			value={runway ? (name ?? FULL_LENGTH) : null}
			disabled={!runway}
			onChange={(chosen) => edit(() => ({ intersection: chosen === FULL_LENGTH ? null : chosen }))}
		/>
	);
}

const styles = StyleSheet.create({ shortcuts: { width: "100%", rowGap: 0, marginVertical: -GAP.tight } });
