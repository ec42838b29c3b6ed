import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/Badge";
import { Button, IconButton } from "@/components/Button";
import { Card } from "@/components/Card";
import { Dialog } from "@/components/Dialog";
import { Column, Row } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { LETTERING } from "@/constants/lettering";
import type { AircraftData } from "@/hooks/useDatabase";
import { text } from "@/i18n";

import type { Edit } from "../form/conditions-form";
import { addedTo } from "../form/read-conditions";
import { joined } from "../words/figures";
import { penaltyLabel } from "../words/penalty-label";

const words = text.performance.penalties;

type Props = {
	aircraftData: AircraftData;
	addedPenalties: string[];
	/** Those of `addedPenalties` that only Takeoff can remove. */
	takeoffPenalties?: string[];
	edit: Edit;
	/** What a penalty takes from the result on screen, where there is one. */
	costOf: ((code: string) => string | undefined) | null;
};

/** The deferred items, which only MEL / CDL can clear, and those that the crew has added here. */
export function PenaltiesCard({ aircraftData, addedPenalties, takeoffPenalties, edit, costOf }: Props) {
	const { database, deferrals, melPenalties } = aircraftData;
	const [adding, setAdding] = useState(false);
	const added = addedTo(melPenalties, addedPenalties);
	const applied = [...melPenalties, ...added];
	const addable = Object.keys(database.file.penalties ?? {}).filter((code) => !applied.includes(code));

	function add(code: string) {
		edit(() => ({ addedPenalties: [...added, code] }));
		setAdding(false);
	}

	return (
		<Card
			title={applied.length > 0 ? words.applied : words.title}
			signal={applied.length > 0 ? "caution" : undefined}
			action={addable.length > 0 && <Button kind="link" label={words.add} onPress={() => setAdding(true)} />}
		>
			{deferrals.length + added.length === 0 && (
				<Text look="small" tone="muted">
					{words.none}
				</Text>
			)}
			{deferrals.map(({ id, item, expired, delivery }) => (
				<Penalty
					key={id}
					title={`${item.number} ${item.title}`}
					detail={joined([
						item.perfPenalty ? penaltyLabel(database, item.perfPenalty) : words.noEffect,
						delivery === "refused" && words.unsent,
					])}
					cost={item.perfPenalty && (costOf?.(item.perfPenalty) ?? "")}
				>
					{expired && <Badge signal="danger" label={words.expired} />}
				</Penalty>
			))}
			{added.map((code) => (
				<Penalty
					key={code}
					title={penaltyLabel(database, code)}
					detail={takeoffPenalties?.includes(code) ? words.addedOnTakeoff : words.added}
					cost={costOf?.(code) ?? ""}
				>
					{!takeoffPenalties?.includes(code) && (
						<IconButton
							icon="close"
							label={words.remove(penaltyLabel(database, code))}
							onPress={() => edit(() => ({ addedPenalties: added.filter((each) => each !== code) }))}
						/>
					)}
				</Penalty>
			))}
			{adding && (
				<Dialog
					title={words.add}
					onClose={() => setAdding(false)}
					actions={<Button label={text.common.cancel} onPress={() => setAdding(false)} />}
				>
					<Text tone="muted">{words.addHint}</Text>
					{addable.map((code) => (
						<ListRow key={code} title={penaltyLabel(database, code)} onPress={() => add(code)} />
					))}
				</Dialog>
			)}
		</Card>
	);
}

type PenaltyProps = { title: string; detail: string; cost: string | undefined; children: ReactNode };

function Penalty({ title, detail, cost, children }: PenaltyProps) {
	return (
		<Row align="top">
			<Column grow gap="hair">
				<Text look="strong">{title}</Text>
				<Text look="small" tone="muted">
					{detail}
				</Text>
				{cost !== undefined && (
					<Text look="smallStrong" tone="caution" style={styles.cost}>
						{cost}
					</Text>
				)}
			</Column>
			{children}
		</Row>
	);
}

// The line keeps its place while it is blank, so that nothing below it jumps.
const styles = StyleSheet.create({ cost: { minHeight: LETTERING.smallStrong.lineHeight } });
