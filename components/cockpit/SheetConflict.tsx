import { router } from "expo-router";
import { useState } from "react";

import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import type { SheetSummary } from "@/contract/records/summary";
import type { Sheets } from "@/engine/flight/sheets";
import { formatUtcDateTime } from "@/formats/utc";
import { describeWeights } from "@/hooks/flight/describe";
import { useLeg } from "@/hooks/flight/useLeg";
import { useRecord } from "@/hooks/useRecord";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import { useSession } from "@/store/useSession";

import { Badge } from "../Badge";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Card } from "../Card";
import { Row } from "../Layout";
import { Page } from "../Page";
import { Text } from "../Text";

import { ShareButton } from "./ShareButton";
import { SignDialog } from "./SignDialog";

const { signing: words, sheet: sheetWords } = text.cockpit;

type Props = { /** Starts a new edition from this sheet's load. */ onEdit: (record: LoadsheetRecord) => void };

/** In place of the loadsheet, while two that were made apart both claim to be the flight's. */
export function SheetConflict({ onEdit }: Props) {
	const { sheets } = useLeg();
	const detail = [
		sheets.picks.length > 0 ? words.picksDiffer : words.conflictHint,
		sheets.contenderIds.length > sheets.conflict.length && words.deletedOne,
	];
	return (
		<Page>
			<Banner signal="danger" title={words.conflict} detail={detail.filter(Boolean).join(" ")} />
			{sheets.conflict.map((sheet) => (
				<Contender key={`${sheet.id}/${sheets.contenderIds.length}`} sheet={sheet} sheets={sheets} onEdit={onEdit} />
			))}
		</Page>
	);
}

function Contender({ sheet, sheets, onEdit }: Props & { sheet: SheetSummary; sheets: Sheets }) {
	const isPilot = useSession(({ session }) => session?.user.role === "pilot");
	const { mass } = useUnits();
	const state = useRecord(sheet.id, "loadsheet");
	const [picking, setPicking] = useState(false);
	const record = state.status === "ready" ? state.record : null;
	const pickers = sheets.picks.filter(({ recordId }) => recordId === sheet.id).map(({ name }) => name);
	const byline = sheetWords.by(sheet.by, formatUtcDateTime(sheet.at));
	return (
		<Card
			role="group"
			aria-label={byline}
			title={sheetWords.title(sheet)}
			action={pickers.length > 0 && <Badge signal="accent" label={words.pickedBy(pickers)} />}
		>
			<Text look="title">{describeWeights(sheet.figures, mass)}</Text>
			<Text tone="muted">{byline}</Text>
			<Row wrap>
				{isPilot && <Button kind="primary" label={words.pick} onPress={() => setPicking(true)} />}
				<Button label={words.view} onPress={() => router.push(`/loadsheet/${sheet.id}`)} />
				<Button label={words.newEdition} disabled={!record} onPress={() => record && onEdit(record)} />
				{sheet.senderName === null && <ShareButton record={record} />}
			</Row>
			{picking && <SignDialog sheet={sheet} among={sheets.contenderIds} onClose={() => setPicking(false)} />}
		</Card>
	);
}
