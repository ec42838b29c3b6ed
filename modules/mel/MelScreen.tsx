import { useDeferredValue, useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Column } from "@/components/Layout";
import { byPosition, ListPage } from "@/components/Page";
import { SearchField } from "@/components/SearchField";
import { Text } from "@/components/Text";
import type { MelItem } from "@/contract/mel";
import { useSearch } from "@/hooks/useSearch";
import { text } from "@/i18n";

import { DeferralCard } from "./DeferralCard";
import { ItemRow } from "./ItemRow";
import { type AircraftMel, MelGate } from "./MelGate";
import { SharedPenalties } from "./SharedPenalties";

const words = text.mel;

const describe = ({ number, title, isCdl }: MelItem) => `${number} ${title} ${words.item.list(isCdl)}`;

export function MelScreen() {
	return <MelGate>{(mel) => <MelList key={mel.aircraft.id} {...mel} />}</MelGate>;
}

function MelList({ aircraft, items, deferrals, unavailable }: AircraftMel) {
	const [query, setQuery] = useState("");
	const settledQuery = useDeferredValue(query.trim());
	const found = useSearch(items, describe, settledQuery);
	const deferralOf = ({ number }: MelItem) => deferrals.find(({ melItemNumber }) => melItemNumber === number);

	if (unavailable && deferrals.length === 0) return unavailable;
	return (
		<ListPage
			keyExtractor={byPosition}
			topOn={settledQuery}
			toolbar={<SearchField label={words.search} value={query} onChange={setQuery} />}
			data={found}
			renderItem={({ item }) => <ItemRow item={item} deferral={deferralOf(item)} />}
			ListHeaderComponent={settledQuery === "" ? <OpenDeferrals {...{ aircraft, deferrals }} /> : null}
			ListEmptyComponent={<>{unavailable || <EmptyState icon="search-outline" title={text.common.noMatch} />}</>}
		/>
	);
}

function OpenDeferrals({ aircraft, deferrals }: Pick<AircraftMel, "aircraft" | "deferrals">) {
	const title = words.deferredOn(aircraft.registration);
	const soonestFirst = [...deferrals].sort((a, b) => a.expiresAt.localeCompare(b.expiresAt));
	return (
		<Column gap="wide">
			<Column role="region" aria-label={title}>
				<Text look="eyebrow" role="heading" aria-level={2}>
					{title}
				</Text>
				<SharedPenalties items={deferrals.flatMap(({ item }) => item ?? [])} />
				{deferrals.length === 0 && <Text tone="muted">{words.noneDeferred}</Text>}
				{soonestFirst.map((deferral) => (
					<DeferralCard key={deferral.melItemNumber} linked deferral={deferral} registration={aircraft.registration} />
				))}
			</Column>
			<Text look="eyebrow" role="heading" aria-level={2}>
				{words.allItems(aircraft.typeCode)}
			</Text>
		</Column>
	);
}
