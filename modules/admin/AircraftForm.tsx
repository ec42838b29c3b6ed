import { Field } from "@/components/Field";
import { Row } from "@/components/Layout";
import { Select } from "@/components/Select";
import { UnitField } from "@/components/UnitField";
import { aircraftRequestSchema } from "@/contract/admin";
import type { Aircraft } from "@/contract/aircraft";
import type { MassUnit } from "@/contract/units";
import { type ParsedField, readQuantity, type Typed, writeTyped } from "@/formats/fields";
import { EMPTY, ok, readDecimal } from "@/formats/numbers";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import { adminApi } from "@/services/admin-api";

import { FormDialog, type FormProps } from "./FormDialog";
import { useAdminForm } from "./useAdminForm";
import type { OperatorData } from "./useOperatorData";

const words = text.admin.aircraft;

const NO_DATABASE = "none";

type Entry = Pick<Aircraft, "registration" | "typeCode" | "engine" | "notes"> & {
	fleetId: string | null;
	perfDbId: string;
	/** `null` until it is typed, so that a weight shown in lb is not rounded by being saved again. */
	dow: Typed<MassUnit> | null;
	doi: string;
};

const valueOf = (reading: ParsedField<number>) => (reading.state === "ok" ? reading.value : undefined);
const problemOf = (reading: ParsedField<number>) =>
	reading.state === "wrong" && { problem: text.fields[reading.problem] };

type Props = FormProps & { aircraft: Aircraft | undefined; data: OperatorData };

export function AircraftForm({ aircraft, data, ...dialog }: Props) {
	const { mass } = useUnits();
	const databases = data.files.filter((file) => file.kind === "database");
	const readDow = ({ dow }: Entry) => (dow ? readQuantity(dow) : aircraft ? ok(aircraft.dow) : EMPTY);

	const initial: Entry = {
		registration: aircraft?.registration ?? "",
		typeCode: aircraft?.typeCode ?? "",
		fleetId: aircraft?.fleetId ?? null,
		perfDbId: aircraft?.perfDbId ?? NO_DATABASE,
		dow: null,
		doi: String(aircraft?.doi ?? ""),
		engine: aircraft?.engine ?? "",
		notes: aircraft?.notes ?? "",
	};
	const form = useAdminForm(aircraftRequestSchema, initial, (entry) => ({
		...entry,
		perfDbId: entry.perfDbId === NO_DATABASE ? null : entry.perfDbId,
		dow: valueOf(readDow(entry)),
		doi: valueOf(readDecimal(entry.doi)),
	}));
	const { entry } = form;

	const chooseDatabase = (perfDbId: string) =>
		form.change({ perfDbId, typeCode: databases.find(({ id }) => id === perfDbId)?.typeCode ?? entry.typeCode });

	return (
		<FormDialog
			{...dialog}
			title={aircraft?.registration ?? words.add}
			form={form}
			send={(request) => adminApi.saveAircraft(request, aircraft?.id)}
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
					...databases.map(({ id, title }) => ({ value: id, label: title })),
				]}
			/>
			<Row align="top">
				<Field {...form.field("typeCode")} grow label={words.type} keypad="code" />
				<Field {...form.field("engine")} grow label={words.engine} />
			</Row>
			<Row align="top">
				<UnitField
					{...form.field("dow")}
					{...problemOf(readDow(entry))}
					grow
					label={words.dow}
					unit={mass}
					value={entry.dow ?? (aircraft ? writeTyped(aircraft.dow, mass) : { text: "", unit: mass })}
				/>
				<Field {...form.field("doi")} {...problemOf(readDecimal(entry.doi))} grow label={words.doi} keypad="signed" />
			</Row>
			<Field {...form.field("notes")} label={words.notes} autoCapitalize="sentences" />
		</FormDialog>
	);
}
