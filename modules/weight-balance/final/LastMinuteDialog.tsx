import { useState } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/Dialog";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import type { Database } from "@/engine";
import { useLeg } from "@/hooks/flight/useLeg";
import { useLimits } from "@/hooks/flight/useLimits";
import { text } from "@/i18n";
import { haptics } from "@/services/haptics";

import { LimitBanners } from "../results/LimitBanners";
import { Sentences } from "../results/Verdict";
import { allowanceOf, type ChangeVerdict, judgeChange } from "../sheet/last-minute";
import { limitWarnings } from "../sheet/limits";
import { describeReasons } from "../sheet/reasons";
import { recordChange, startFrom } from "../sheet/records";

import { ChangeLineFields } from "./ChangeLineFields";
import { KeyFigures } from "./KeyFigures";
import { blankLine, noShowLines, readLine } from "./change-lines";
import { useSaveOnce } from "./useSaveOnce";

const words = text.weightBalance.lastMinute;

type Props = { record: LoadsheetRecord; database: Database; unit: MassUnit; onClose: () => void };

/** The lines of one change are judged together, since half of a swap may be outside the limits. */
export function LastMinuteDialog({ record, database, unit, onClose }: Props) {
	const { nextEdition } = useLeg().sheets;
	const blank = blankLine(record);
	const [lines, setLines] = useState([blank]);
	const [asked, setAsked] = useState(false);
	const { save, isSaving, hasFailed } = useSaveOnce();

	const changes = lines
		.map((line) => readLine(line, record, unit))
		.flatMap((each) => (each.state === "ok" ? each.value : []));
	const verdict = changes.length === lines.length ? judgeChange(record, database, changes) : undefined;
	const noShow = noShowLines(record, unit);

	function confirm() {
		setAsked(true);
		if (verdict?.kind === "allowed") save(() => recordChange(record, changes, verdict.result).then(onClose));
		else if (verdict?.kind === "tooLarge") startFrom(record, verdict.input);
		else haptics.refused();
	}

	return (
		<ConfirmDialog
			title={words.title}
			confirmLabel={verdict?.kind === "tooLarge" ? words.makeEdition(nextEdition) : words.record}
			busy={isSaving}
			onConfirm={confirm}
			onClose={onClose}
		>
			{lines.map((line, at) => (
				<ChangeLineFields
					key={at}
					{...{ line, record, unit, asked }}
					onChange={(part) => setLines(lines.map((each, place) => (place === at ? { ...line, ...part } : each)))}
					onRemove={lines.length > 1 ? () => setLines(lines.filter((_, place) => place !== at)) : undefined}
				/>
			))}
			<Row wrap spread>
				<Button kind="link" icon="add" label={words.addLine} onPress={() => setLines([...lines, blank])} />
				<Button
					kind="link"
					icon="person-remove-outline"
					label={noShow.length > 1 ? words.noShowWithBag : words.noShow}
					onPress={() => setLines([...lines.filter(({ amount }) => amount !== ""), ...noShow])}
				/>
			</Row>
			{verdict && <Outcome verdict={verdict} unit={unit} />}
			<Text look="small" tone="muted">
				{`${allowanceOf(record, changes, unit).summary}. ${words.fuelHint}`}
			</Text>
			{hasFailed && <Banner signal="danger" {...text.weightBalance.actions.notSaved} />}
		</ConfirmDialog>
	);
}

function Outcome({ verdict, unit }: { verdict: ChangeVerdict; unit: MassUnit }) {
	switch (verdict.kind) {
		case "notAboard":
			return <Banner signal="danger" title={words.notAboard} />;
		case "tooLarge":
			return <Banner signal="caution" title={words.tooLarge} detail={words.tooLargeHint} />;
		case "blocked":
			return <Sentences signal="danger" title={words.blocked} sentences={describeReasons(verdict.result, unit)} />;
		case "allowed":
			return <Allowed result={verdict.result} unit={unit} />;
	}
}

function Allowed({ result, unit }: { result: LoadsheetResult; unit: MassUnit }) {
	const isClear = limitWarnings(result, useLimits(), unit).length === 0;
	return (
		<>
			{isClear && <Banner signal="good" title={text.weightBalance.results.within} />}
			<LimitBanners result={result} unit={unit} />
			<KeyFigures result={result} unit={unit} />
		</>
	);
}
