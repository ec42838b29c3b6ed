import { useState } from "react";

import { Badge } from "@/components/Badge";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { ListPage } from "@/components/Page";
import { SearchField } from "@/components/SearchField";
import { Text } from "@/components/Text";
import { Unavailable } from "@/components/cockpit/Unavailable";
import { useAircraftChoice } from "@/components/cockpit/useAircraftChoice";
import { goBack } from "@/components/go-back";
import type { Aircraft } from "@/contract/aircraft";
import { useAircraft, useFleetAircraft, useTypeName } from "@/hooks/useAircraft";
import { useOpenDeferrals } from "@/hooks/useOpenDeferrals";
import { useSearch } from "@/hooks/useSearch";
import { text } from "@/i18n";

const words = text.aircraftSelect;

export function AircraftSelectScreen() {
	const fleet = useFleetAircraft();
	const currentId = useAircraft()?.id;
	const [query, setQuery] = useState("");
	const found = useSearch(fleet, text.common.aircraft, query);
	const { choose, dialog } = useAircraftChoice(goBack);
	if (fleet.length === 0) return <Unavailable status="noAircraft" />;

	return (
		<>
			<ListPage
				toolbar={<SearchField label={words.search} value={query} onChange={setQuery} />}
				topOn={query}
				data={found}
				renderItem={({ item }) => (
					<AircraftRow aircraft={item} selected={item.id === currentId} onPress={() => choose(item.id)} />
				)}
				ListEmptyComponent={<EmptyState icon="search-outline" title={text.common.noMatch} />}
			/>
			{dialog}
		</>
	);
}

function AircraftRow({ aircraft, selected, onPress }: { aircraft: Aircraft; selected: boolean; onPress: () => void }) {
	const open = useOpenDeferrals(aircraft.id);
	const deferrals = open.status === "ready" ? open.value : null;
	const typeCode = useTypeName(aircraft);

	return (
		<ListRow
			icon="airplane-outline"
			title={text.common.aircraft({ ...aircraft, typeCode })}
			detail={[aircraft.engine, aircraft.notes].filter(Boolean).join(" · ")}
			badges={deferrals && <Badge label={words.active(deferrals.length)} signal={deferrals[0] && "caution"} />}
			selected={selected}
			onPress={onPress}
		>
			{deferrals?.map(({ id, melItemNumber, item, expired }) => (
				<Text key={id} look="small" tone={expired ? "danger" : "caution"}>
					{words.item(melItemNumber, item?.title, expired)}
				</Text>
			))}
		</ListRow>
	);
}
