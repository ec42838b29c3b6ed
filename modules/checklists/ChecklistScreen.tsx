import { router, useLocalSearchParams } from "expo-router";

import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Column, Row } from "@/components/Layout";
import { Meter } from "@/components/Meter";
import { ListPage } from "@/components/Page";
import { Text } from "@/components/Text";
import type { Checklist } from "@/contract/checklist";
import { formatUtcDateTime } from "@/formats/utc";
import { useScopeKey } from "@/hooks/useAircraft";
import { text } from "@/i18n";
import { haptics } from "@/services/haptics";

import { ChecklistItem } from "./ChecklistItem";
import { ChecklistsGate } from "./ChecklistsGate";
import { checklistId } from "./checklist-id";
import { progressOf, setTicked, useRuns } from "./useRuns";

const words = text.checklists;

export function ChecklistScreen() {
	const { id } = useLocalSearchParams<{ id: string }>();
	return (
		<ChecklistsGate>
			{(checklists) => {
				const checklist = checklists.find((each) => checklistId(each) === id);
				return checklist ? <Runner checklist={checklist} /> : <Gone />;
			}}
		</ChecklistsGate>
	);
}

function Gone() {
	return (
		<EmptyState icon="checkbox-outline" {...words.gone}>
			<Button label={words.openList} onPress={() => router.dismissTo("/checklists")} />
		</EmptyState>
	);
}

function Runner({ checklist }: { checklist: Checklist }) {
	const scope = useScopeKey();
	const { ticked, completedAt, wasRevised } = progressOf(checklist, useRuns());
	const { kind, title, items } = checklist;
	const status = completedAt ? words.completedAt(formatUtcDateTime(completedAt)) : words.progress(ticked, items.length);

	function tickUpTo(count: number) {
		setTicked(scope, checklist, count);
		if (count === items.length) haptics.done();
		else haptics.step();
	}

	return (
		<ListPage
			toolbar={
				<Column>
					<Row>
						<Column grow gap="hair">
							<Row wrap>
								<Text look="title" role="heading" aria-level={2}>
									{title}
								</Text>
								{kind === "nonnormal" && <Badge signal="caution" label={words.kinds.nonnormal} />}
							</Row>
							<Text look="strong" role="status" tone={completedAt ? "good" : "muted"}>
								{status}
							</Text>
						</Column>
						<Button icon="refresh-outline" label={words.reset} disabled={ticked === 0} onPress={() => tickUpTo(0)} />
					</Row>
					<Meter label={title} share={ticked / items.length} signal={completedAt ? "good" : "accent"} />
					{wasRevised && <Banner signal="caution" {...words.revisedSince} />}
				</Column>
			}
			data={items}
			renderItem={({ item, index }) => (
				<ChecklistItem
					item={item}
					isTicked={index < ticked}
					isNext={index === ticked}
					isLocked={index !== ticked && index !== ticked - 1}
					onPress={() => tickUpTo(index === ticked ? index + 1 : index)}
				/>
			)}
		/>
	);
}
