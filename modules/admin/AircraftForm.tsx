import { useState } from "react";

import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { Row } from "@/components/Layout";
import { Select } from "@/components/Select";
import { Text } from "@/components/Text";
import { aircraftRequestSchema } from "@/contract/admin";
import { type Aircraft, type AircraftLimits, aircraftLimitsSchema } from "@/contract/aircraft";
import { readDecimal } from "@/formats/numbers";
import { text } from "@/i18n";
import { adminApi } from "@/services/admin-api";

import { FormDialog, type FormProps } from "./FormDialog";
import { kgOf, type MassEntry, MassField } from "./MassField";
import { useAdminForm } from "./useAdminForm";
import type { OperatorData } from "./useOperatorData";

const words = text.admin.aircraft;

const NO_DATABASE = "none";
const MAXIMA = aircraftLimitsSchema.keyof().options;

type Entry = Pick<Aircraft, "registration" | "typeCode" | "engine" | "notes"> &
	Partial<Record<"dow" | keyof AircraftLimits, MassEntry>> & { fleetId: string | null; perfDbId: string; doi: string };

const entryFor = (aircraft: Aircraft | undefined): Entry => ({
	registration: aircraft?.registration ?? "",
	typeCode: aircraft?.typeCode ?? "",
	fleetId: aircraft?.fleetId ?? null,
	perfDbId: aircraft?.perfDbId ?? NO_DATABASE,
	dow: aircraft?.dow,
	doi: String(aircraft?.doi ?? ""),
	engine: aircraft?.engine ?? "",
	notes: aircraft?.notes ?? "",
	...aircraft?.limits,
});

function requestFor(entry: Entry) {
	const doi = readDecimal(entry.doi);
	return {
		...entry,
		perfDbId: entry.perfDbId === NO_DATABASE ? null : entry.perfDbId,
		dow: kgOf(entry.dow),
		doi: doi.state === "ok" ? doi.value : undefined,
		limits: Object.fromEntries(MAXIMA.map((name) => [name, kgOf(entry[name])])),
	};
}

type Props = FormProps & { aircraft: Aircraft | undefined; data: OperatorData };

export function AircraftForm({ aircraft, data, ...dialog }: Props) {
	const form = useAdminForm(aircraftRequestSchema, entryFor(aircraft), requestFor);
	const [showsMaxima, setShowsMaxima] = useState(aircraft?.limits !== undefined);
	const { entry } = form;
	const doi = readDecimal(entry.doi);
	const databases = data.files.filter((file) => file.kind === "database");
	const outdatedUsers = data.users.filter(
		({ disabled, fleetIds, lastSync }) =>
			!disabled && fleetIds.includes(entry.fleetId ?? "") && lastSync?.readsFormat === 1,
	);

	const chooseDatabase = (perfDbId: string) =>
		form.change({ perfDbId, typeCode: databases.find(({ id }) => id === perfDbId)?.typeCode ?? entry.typeCode });

	return (
		<FormDialog
			{...dialog}
			title={aircraft?.registration ?? words.add}
			form={form}
			send={(request) => adminApi.saveAircraft({ ...request, expected: aircraft }, aircraft?.id)}
		>
			<Row align="top">
				<Field {...form.field("registration")} grow label={words.registration} keypad="code" />
				<Select
					{...form.field("fleetId")}
					grow
					label={words.fleet}
					note={data.fleets.length === 0 ? text.admin.fleets.none : undefined}
					options={data.fleets.map(({ id, name }) => ({ value: id, label: name }))}
				/>
			</Row>
			<Select
				label={words.database}
				value={entry.perfDbId}
				onChange={chooseDatabase}
				options={[
					{ value: NO_DATABASE, label: words.noDatabase },
					...databases.map((file) => ({ value: file.id, label: words.databaseName(file) })),
				]}
			/>
			<Row align="top">
				<Field {...form.field("typeCode")} grow label={words.type} keypad="code" />
				<Field {...form.field("engine")} grow label={words.engine} />
			</Row>
			<Row align="top">
				<MassField {...form.field("dow")} label={words.dow} />
				<Field
					{...form.field("doi")}
					{...(doi.state === "wrong" && { problem: text.fields[doi.problem] })}
					grow
					label={words.doi}
					keypad="signed"
				/>
			</Row>
			<Field {...form.field("notes")} label={words.notes} autoCapitalize="sentences" />
			{showsMaxima ? (
				<>
					<Text look="small" tone="muted">
						{words.maximaNote}
					</Text>
					{[MAXIMA.slice(0, 2), MAXIMA.slice(2)].map((pair) => (
						<Row key={pair[0]} align="top">
							{pair.map((name) => (
								<MassField key={name} {...form.field(name)} label={words.maxima[name]} />
							))}
						</Row>
					))}
					{outdatedUsers.length > 0 && (
						<Text look="small" tone="caution">
							{words.maximaTooNew(outdatedUsers.map(({ username }) => username))}
						</Text>
					)}
				</>
			) : (
				<Button kind="link" icon="add" label={words.addMaxima} onPress={() => setShowsMaxima(true)} />
			)}
		</FormDialog>
	);
}
