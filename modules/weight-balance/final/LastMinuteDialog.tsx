import { useState } from "react";

import { Banner } from "@/components/Banner";
import { Button, IconButton } from "@/components/Button";
import { ChipChoice } from "@/components/Chip";
import { ConfirmDialog } from "@/components/Dialog";
import { Field } from "@/components/Field";
import { Column, Row } from "@/components/Layout";
import { Select } from "@/components/Select";
import { Text } from "@/components/Text";
import type { LoadingData } from "@/contract/database";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import type { Database } from "@/engine";
import { entriesOf } from "@/hooks/loadsheet/entries";
import { holdField, zoneField } from "@/hooks/loadsheet/read-entries";
import { text } from "@/i18n";
import { haptics } from "@/services/haptics";
import { useTakeoffLimit } from "@/store/useHandoff";

import { AboveLimitBanner } from "../results/AboveLimitBanner";
import { Reasons } from "../results/Verdict";
import { allowanceOf, type ChangeVerdict, judgeChange } from "../sheet/last-minute";
import { recordChange } from "../sheet/records";
import { type Leg, startDraft } from "../sheet/useDraft";

import { KeyFigures } from "./KeyFigures";
import { blankLine, type ChangeLine, readLine, zoneOf } from "./change-lines";
import { useSaveOnce } from "./useSaveOnce";

const words = text.weightBalance.lastMinute;

const DIRECTIONS = [
	{ value: "on", label: words.on },
	{ value: "off", label: words.off },
] as const;

type Props = { leg: Leg; record: LoadsheetRecord; database: Database; unit: MassUnit; onClose: () => void };

/** The lines of one change are judged together, since half of a swap may be outside the limits. */
export function LastMinuteDialog({ leg, record, database, unit, onClose }: Props) {
	const { loading } = record.balance;
	const [lines, setLines] = useState([blankLine(loading)]);
	const [asked, setAsked] = useState(false);
	const { save, isSaving, hasFailed } = useSaveOnce();

	const changes = lines
		.map((line) => readLine(line, loading, unit))
		.flatMap((each) => (each.state === "ok" ? each.value : []));
	const verdict = changes.length === lines.length ? judgeChange(record, database, changes) : undefined;

	function confirm() {
		setAsked(true);
		if (verdict?.kind === "allowed") save(() => recordChange(leg, record, changes, verdict.result));
		else if (verdict?.kind === "tooLarge") startDraft(leg, entriesOf(record, verdict.input));
		else haptics.refused();
	}

	return (
		<ConfirmDialog
			title={words.title}
			confirmLabel={verdict?.kind === "tooLarge" ? words.makeEdition(record.edition + 1) : words.record}
			busy={isSaving}
			onConfirm={confirm}
			onClose={onClose}
		>
			{lines.map((line, at) => (
				<LineFields
					key={at}
					{...{ line, loading, unit, asked }}
					onChange={(part) => setLines(lines.map((each) => (each === line ? { ...line, ...part } : each)))}
					onRemove={lines.length > 1 ? () => setLines(lines.filter((each) => each !== line)) : undefined}
				/>
			))}
			<Row>
				<Button kind="link" icon="add" label={words.addLine} onPress={() => setLines([...lines, blankLine(loading)])} />
			</Row>
			{verdict && <Outcome scope={leg.scope} verdict={verdict} unit={unit} />}
			<Text look="small" tone="muted">
				{`${allowanceOf(record, changes, unit).summary}. ${words.fuelHint}`}
			</Text>
			{hasFailed && <Banner signal="danger" {...text.weightBalance.actions.notSaved} />}
		</ConfirmDialog>
	);
}

function Outcome({ scope, verdict, unit }: { scope: string; verdict: ChangeVerdict; unit: MassUnit }) {
	const takeoffLimit = useTakeoffLimit(scope);
	switch (verdict.kind) {
		case "notAboard":
			return <Banner signal="danger" title={words.notAboard} />;
		case "tooLarge":
			return <Banner signal="caution" title={words.tooLarge} detail={words.tooLargeHint} />;
		case "blocked":
			return <Reasons title={words.blocked} reasons={verdict.result.reasons} unit={unit} />;
		case "allowed":
			return (
				<>
					<AboveLimitBanner
						result={verdict.result}
						limit={takeoffLimit}
						unit={unit}
						signal="danger"
						otherwise={<Banner signal="good" title={text.weightBalance.results.within} />}
					/>
					<KeyFigures result={verdict.result} unit={unit} />
				</>
			);
	}
}

type LineProps = {
	line: ChangeLine;
	loading: LoadingData;
	unit: MassUnit;
	asked: boolean;
	onChange: (part: Partial<ChangeLine>) => void;
	onRemove?: () => void;
};

function LineFields({ line, loading, unit, asked, onChange, onRemove }: LineProps) {
	const { zone, hold, category } = text.weightBalance;
	const places = [
		...loading.zones.map(({ id }) => ({ value: zoneField(id), label: zone(id) })),
		...loading.holds.map(({ id }) => ({ value: holdField(id), label: hold(id) })),
	];
	const categories = Object.keys(loading.passengerMassKg).map((value) => ({ value, label: category(value) }));
	const isZone = zoneOf(line, loading) !== undefined;
	const parsed = readLine(line, loading, unit);
	const missing = asked && parsed.state === "empty" ? text.fields.empty : undefined;
	return (
		<Column gap="tight">
			<Row align="top">
				<Select
					grow
					label={words.where}
					options={places}
					value={line.place}
					problem={line.place ? undefined : missing}
					// A number of passengers must not turn into a mass.
					onChange={(place) => onChange({ place, ...(line.place && { amount: "" }) })}
				/>
				{isZone && (
					<Select
						grow
						label={words.category}
						options={categories}
						value={line.category}
						onChange={(picked) => onChange({ category: picked })}
					/>
				)}
			</Row>
			<Row align="bottom">
				<Field
					grow
					label={isZone || !line.place ? words.count : words.mass}
					keypad="whole"
					suffix={line.place && !isZone ? unit : undefined}
					value={line.amount}
					problem={parsed.state === "wrong" ? text.fields[parsed.problem] : line.place ? missing : undefined}
					onChange={(amount) => onChange({ amount })}
				/>
				<ChipChoice
					label={words.direction}
					options={DIRECTIONS}
					value={line.direction}
					onChange={(direction) => onChange({ direction })}
				/>
				{onRemove && <IconButton icon="trash-outline" label={words.removeLine} onPress={onRemove} />}
			</Row>
		</Column>
	);
}
