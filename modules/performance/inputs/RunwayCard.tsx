import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Row } from "@/components/Layout";
import { Select } from "@/components/Select";
import { Text } from "@/components/Text";
import { UnitField } from "@/components/UnitField";
import type { Runway } from "@/contract/airport";
import { useFormFactor } from "@/hooks/useFormFactor";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { chooseRunway, closeRunway } from "../form/changes";
import type { Closure, Edit } from "../form/conditions-form";
import type { CheckedForm } from "../useCheckedForm";
import type { Problems } from "../words/gaps";

import { AirportField, AirportSuggestions } from "./AirportField";
import { ConditionSelect, ContaminantFields } from "./SurfaceFields";

const words = text.performance;

const NOTHING_CLOSED: Closure = { start: { text: "", unit: "m" }, end: { text: "", unit: "m" } };

/** No intersection has an empty name. */
const FULL_LENGTH = "";

type Props = { checkedForm: CheckedForm; problems: Problems; withIntersection?: boolean };

export function RunwayCard({ checkedForm, problems, withIntersection }: Props) {
	const { form, edit, airport } = checkedForm;
	const { runway } = checkedForm.parsed;
	const closure = runway && form.closures[runway.ident];
	const conditionFits = useFormFactor() !== "phone" && !withIntersection;
	const condition = { condition: form.condition, problem: problems.condition, edit };
	return (
		<Card
			title={airport?.name ?? words.cards.runway}
			action={
				runway && (
					<Button
						kind="link"
						label={closure ? words.shortening.remove : words.shortening.open}
						onPress={() => edit(closeRunway(runway.ident, closure ? null : NOTHING_CLOSED))}
					/>
				)
			}
		>
			<Row align="top">
				<AirportField typed={form.airport} problem={problems.airport} edit={edit} />
				<RunwaySelect runways={airport?.runways} ident={form.runway} problem={problems.runway} edit={edit} />
				{withIntersection && <IntersectionSelect runway={runway} name={form.intersection} edit={edit} />}
				{conditionFits && <ConditionSelect {...condition} style={styles.wide} />}
			</Row>
			{!airport && <AirportSuggestions typed={form.airport} edit={edit} />}
			{!conditionFits && <ConditionSelect {...condition} />}
			{form.condition === "contaminated" && (
				<ContaminantFields
					labels={words.fields}
					contaminant={form.contaminant}
					depth={form.depth}
					contaminantProblem={problems.contaminant}
					depthProblem={problems.depth}
					edit={edit}
				/>
			)}
			{runway && closure && <ClosureFields ident={runway.ident} closure={closure} problems={problems} edit={edit} />}
		</Card>
	);
}

type RunwayProps = { runways: Runway[] | undefined; ident: string | null; problem?: string; edit: Edit };

function RunwaySelect({ runways, ident, problem, edit }: RunwayProps) {
	return (
		<Select
			grow
			label={words.fields.runway}
			options={(runways ?? []).map((runway) => ({ value: runway.ident, label: runway.ident }))}
			value={ident}
			disabled={!runways}
			problem={problem}
			onChange={(chosen) => edit(chooseRunway(chosen))}
		/>
	);
}

function IntersectionSelect({ runway, name, edit }: { runway: Runway | undefined; name: string | null; edit: Edit }) {
	const entries = (runway?.intersections ?? []).map((entry) => ({ value: entry.name, label: entry.name }));
	return (
		<Select
			grow
			label={words.fields.intersection}
			options={[{ value: FULL_LENGTH, label: text.takeoff.fullLength }, ...entries]}
			value={runway ? (name ?? FULL_LENGTH) : null}
			disabled={!runway}
			onChange={(chosen) => edit(() => ({ intersection: chosen === FULL_LENGTH ? null : chosen }))}
		/>
	);
}

const ENDS = [
	["start", "closedStart"],
	["end", "closedEnd"],
] as const;

type ClosureProps = { ident: string; closure: Closure; problems: Problems; edit: Edit };

function ClosureFields({ ident, closure, problems, edit }: ClosureProps) {
	const { length } = useUnits();
	return (
		<>
			<Row align="top">
				{ENDS.map(([end, field]) => (
					<UnitField
						key={end}
						grow
						label={words.fields[field]}
						unit={length}
						value={closure[end]}
						problem={problems[field]}
						onChange={(typed) => edit(closeRunway(ident, { ...closure, [end]: typed }))}
					/>
				))}
			</Row>
			<Text look="small" tone="muted">
				{words.shortening.bothWays}
			</Text>
		</>
	);
}

const styles = StyleSheet.create({ wide: { flex: 1.7 } });
