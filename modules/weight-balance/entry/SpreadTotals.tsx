import { useState } from "react";

import { Button } from "@/components/Button";
import { Field } from "@/components/Field";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import type { LoadingData } from "@/contract/database";
import { spreadPassengers } from "@/engine";
import { readWholeNumber } from "@/formats/numbers";
import { type Edit, passengerEntries } from "@/hooks/loadsheet/entries";
import { text } from "@/i18n";

const words = text.weightBalance.entry;

/** The first column of the table of categories. */
export const ROW_HEAD = { width: 58 };

type Props = { loading: LoadingData; categories: string[]; edit: Edit };

/** Seats the totals evenly, in place of whoever was seated. */
export function SpreadTotals({ loading, categories, edit }: Props) {
	const [typed, setTyped] = useState<Record<string, string>>({});
	const [problem, setProblem] = useState<string>();

	function spread() {
		const totals: Record<string, number> = {};
		for (const category of categories) {
			const parsed = readWholeNumber(typed[category] ?? "");
			if (parsed.state === "wrong") return setProblem(text.fields[parsed.problem]);
			if (parsed.state === "ok") totals[category] = parsed.value;
		}
		if (Object.keys(totals).length === 0) return setProblem(words.spreadNothing);
		const seated = spreadPassengers(loading, totals);
		if (!seated) return setProblem(words.spreadTooMany(loading.zones.reduce((sum, { seats }) => sum + seats, 0)));
		edit(() => ({ passengers: passengerEntries(seated, loading) }));
		setTyped({});
	}

	const isSingle = categories.length === 1;
	const button = <Button kind="soft" label={words.spread} onPress={spread} />;
	return (
		<Column gap="tight">
			<Row gap="tight">
				<Text look="small" tone="muted" style={ROW_HEAD}>
					{words.total}
				</Text>
				{categories.map((category) => (
					<Field
						key={category}
						label={isSingle ? words.total : `${words.total} ${text.weightBalance.category(category)}`}
						hideLabel
						grow
						keypad="whole"
						atFault={problem !== undefined}
						value={typed[category] ?? ""}
						onChange={(total) => {
							setTyped({ ...typed, [category]: total });
							setProblem(undefined);
						}}
						onSubmitEditing={spread}
					/>
				))}
				{isSingle && button}
			</Row>
			{problem && (
				<Text look="small" tone="danger" role="alert">
					{problem}
				</Text>
			)}
			{!isSingle && button}
		</Column>
	);
}
