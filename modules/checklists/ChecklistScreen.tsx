import { router, useLocalSearchParams } from "expo-router";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { useScopeKey } from "@/hooks/useAircraft";
import { text } from "@/i18n";

import { ChecklistRun } from "./ChecklistRun";
import { ChecklistsGate } from "./ChecklistsGate";
import { checklistId } from "./checklist-id";

const words = text.checklists;

export function ChecklistScreen() {
	const { id } = useLocalSearchParams<{ id: string }>();
	const scope = useScopeKey();
	return (
		<ChecklistsGate>
			{(checklists) => {
				const checklist = checklists.find((each) => checklistId(each) === id);
				return checklist ? <ChecklistRun key={scope} checklist={checklist} scope={scope} /> : <Gone />;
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
