import { useState } from "react";

import { Column } from "@/components/Layout";
import { Select } from "@/components/Select";
import { Text } from "@/components/Text";
import type { Review } from "@/contract/review";
import { answerChangeLine, cellChangeLine, suspectLine } from "@/formats/review-lines";
import { text } from "@/i18n";

import { Findings } from "./Findings";
import { TablePlot } from "./TablePlot";

const words = text.review;

/** What to look at before a database is published. The worst suspect's table is plotted from the start. */
export function DatabaseReview({ review }: { review: Review }) {
	const { suspects, suspectCount, changes, unchecked, tables } = review;
	const [plotted, setPlotted] = useState(suspects[0]?.place);
	const table = tables.find(({ place }) => plotted?.startsWith(place));
	return (
		<Column gap="normal">
			<Findings
				title={words.suspects(suspectCount)}
				hint={words.holdAgainstManual}
				tone={suspectCount > 0 ? "caution" : "good"}
				count={suspectCount}
				lines={suspects.map(suspectLine)}
				shownAtFirst={5}
				onChoose={(at) => setPlotted(suspects[at]?.place)}
			/>
			{tables.length > 0 && (
				<Select
					label={words.table}
					options={tables.map(({ place, when }) => ({
						value: place,
						label: `${place.replace("tables.", "")}: ${when}`,
					}))}
					value={table?.place ?? null}
					onChange={setPlotted}
				/>
			)}
			{table && plotted && (
				<TablePlot key={plotted} table={table} focus={plotted} suspects={suspects.map(({ place }) => place)} />
			)}
			{!table && plotted && <Text tone="muted">{words.noPlot(plotted)}</Text>}
			{changes && (
				<>
					<Findings
						title={words.answers(changes.since, changes.answers.count, changes.answers.lessCautious)}
						tone={changes.answers.lessCautious > 0 ? "caution" : undefined}
						count={changes.answers.count}
						lines={changes.answers.first.map(answerChangeLine)}
						shownAtFirst={3}
					/>
					<Findings
						title={words.cells(changes.since, changes.cells.count)}
						count={changes.cells.count}
						lines={changes.cells.first.map(cellChangeLine)}
						shownAtFirst={3}
					/>
				</>
			)}
			<Findings
				title={words.unchecked(unchecked.count)}
				count={unchecked.count}
				lines={unchecked.first.map(({ place, when }) => ({ finding: place, where: when }))}
				shownAtFirst={0}
			/>
		</Column>
	);
}
