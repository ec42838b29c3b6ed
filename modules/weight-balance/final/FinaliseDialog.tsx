import { useState } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/Dialog";
import { Field } from "@/components/Field";
import { Text } from "@/components/Text";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { text } from "@/i18n";
import { useCommanderName } from "@/store/useCockpit";

import { LimitBanners } from "../results/LimitBanners";
import { ledgerOf, withUnit } from "../sheet/ledger";
import { finalise } from "../sheet/records";
import { choiceLines, describeDensity, describeOverride, describePeople } from "../sheet/summary";

import { KeyFigures } from "./KeyFigures";
import { useSaveOnce } from "./useSaveOnce";

const words = text.weightBalance.actions;

type Props = { record: LoadsheetRecord; unit: MassUnit; onClose: () => void };

/** The load and what was left at its default, since an empty field counts as none and a folded one is easily missed. */
function readBack({ result }: LoadsheetRecord, unit: MassUnit) {
	const { paxByZone, fuelDensity } = result.input;
	const choices = choiceLines(result).map((line) => line.join(" "));
	if (fuelDensity) choices.push(`${text.weightBalance.entry.fuel} ${describeDensity(fuelDensity)}`);
	const load = words.readBack(describePeople(paxByZone), withUnit(ledgerOf(result, unit).inHolds, unit));
	return `\n${load}\n${choices.join(" · ")}`;
}

/** Reads the sheet back before it is fixed. */
export function FinaliseDialog({ record, unit, onClose }: Props) {
	const { result, edition } = record;
	const lastName = useCommanderName();
	const [commander, setCommander] = useState(lastName);
	const [isFuelSure, setFuelSure] = useState(result.input.tripFuelKg > 0);
	const [asked, setAsked] = useState(false);
	const { save, isSaving, hasFailed } = useSaveOnce();
	const name = commander.trim();
	const override = describeOverride(result.input, record.standard, unit);

	function confirm() {
		setAsked(true);
		if (name && isFuelSure) save(() => finalise(record, name));
	}

	return (
		<ConfirmDialog
			title={words.finaliseTitle(edition)}
			confirmLabel={words.confirm}
			busy={isSaving}
			onConfirm={confirm}
			onClose={onClose}
		>
			<Text>
				<Text look="strong">{[record.aircraft.registration, record.flightNo].filter(Boolean).join(" · ")}</Text>
				{readBack(record, unit)}
			</Text>
			<KeyFigures result={result} unit={unit} />
			<LimitBanners result={result} unit={unit} />
			{override && <Banner signal="caution" title={override} />}
			{!isFuelSure && (
				<Banner
					signal={asked ? "danger" : "caution"}
					title={text.weightBalance.results.noTripFuel}
					detail={words.noTripFuelHint}
					action={<Button label={words.noTripFuel} onPress={() => setFuelSure(true)} />}
				/>
			)}
			<Field
				label={words.commander}
				autoCapitalize="words"
				autoFocus={!lastName}
				maxLength={60}
				value={commander}
				onChange={setCommander}
				onSubmitEditing={confirm}
				problem={asked && !name ? text.fields.empty : undefined}
			/>
			<Text look="small" tone="muted">
				{edition > 1 ? `${words.finaliseMessage} ${words.supersedes}` : words.finaliseMessage}
			</Text>
			{hasFailed && <Banner signal="danger" {...words.notSaved} />}
		</ConfirmDialog>
	);
}
