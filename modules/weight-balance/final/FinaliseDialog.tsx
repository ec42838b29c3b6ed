import { useState } from "react";

import { Banner } from "@/components/Banner";
import { ConfirmDialog } from "@/components/Dialog";
import { Field } from "@/components/Field";
import { Text } from "@/components/Text";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { text } from "@/i18n";
import { useTakeoffLimit } from "@/store/useHandoff";

import { AboveLimitBanner } from "../results/AboveLimitBanner";
import { ledgerOf, withUnit } from "../sheet/ledger";
import { finalise } from "../sheet/records";
import { describeOverride, describePeople } from "../sheet/summary";
import type { Leg } from "../sheet/useDraft";

import { KeyFigures } from "./KeyFigures";
import { useSaveOnce } from "./useSaveOnce";

const words = text.weightBalance.actions;

type Props = { leg: Leg; record: LoadsheetRecord; unit: MassUnit; onClose: () => void };

/** Reads the sheet back before it is fixed, the load included, since an empty field counts as none. */
export function FinaliseDialog({ leg, record, unit, onClose }: Props) {
	const [commander, setCommander] = useState("");
	const [asked, setAsked] = useState(false);
	const { save, isSaving, hasFailed } = useSaveOnce();
	const takeoffLimit = useTakeoffLimit(leg.scope);
	const { result, edition } = record;
	const name = commander.trim();
	const override = describeOverride(result.input, record.standard, unit);
	const cargo = withUnit(ledgerOf(result, unit).cargo, unit);

	function confirm() {
		setAsked(true);
		if (name) save(() => finalise(leg, record, name));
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
				<Text look="strong">{[leg.registration, record.flightNo].filter(Boolean).join(" · ")}</Text>
				{`\n${words.readBack(result.input.crew, describePeople(result.input.paxByZone), cargo)}`}
			</Text>
			<KeyFigures result={result} unit={unit} />
			<AboveLimitBanner result={result} limit={takeoffLimit} unit={unit} signal="danger" />
			{override && <Banner signal="caution" title={override} />}
			<Field
				label={words.commander}
				autoCapitalize="words"
				maxLength={60}
				value={commander}
				onChange={setCommander}
				onSubmitEditing={confirm}
				problem={asked && !name ? text.fields.empty : undefined}
			/>
			<Text look="small" tone="muted">
				{edition > 1 ? `${words.finaliseMessage} ${words.supersedes(edition - 1)}` : words.finaliseMessage}
			</Text>
			{hasFailed && <Banner signal="danger" {...words.notSaved} />}
		</ConfirmDialog>
	);
}
