import { useDeferredValue, useMemo, useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Column } from "@/components/Layout";
import { ListPage } from "@/components/Page";
import { SearchField } from "@/components/SearchField";
import { Text } from "@/components/Text";
import type { MelItem } from "@/contract/mel";
import { matcher, searchable } from "@/formats/search";
import { text } from "@/i18n";

import { DeferralCard } from "./DeferralCard";
import { ItemRow } from "./ItemRow";
import { type AircraftMel, MelGate } from "./MelGate";
import { SharedPenalties } from "./SharedPenalties";

const words = text.mel;

/** Each keystroke redraws every row that is mounted, so few are kept beyond those in view. */
const FEW_ROWS = { initialNumToRender: 6, maxToRenderPerBatch: 3, windowSize: 2 };

export function MelScreen() {
	return <MelGate>{(mel) => <MelList key={mel.aircraft.id} {...mel} />}</MelGate>;
}

function MelList({ aircraft, items, deferrals, unavailable }: AircraftMel) {
	const [query, setQuery] = useState("");
	const settledQuery = useDeferredValue(query.trim());
	const found = useSearch(items, settledQuery);
	const deferralOf = ({ number }: MelItem) => deferrals.find(({ melItemNumber }) => melItemNumber === number);

	if (unavailable && deferrals.length === 0) return unavailable;
	return (
		<ListPage
			{...FEW_ROWS}
			topOn={settledQuery}
			toolbar={<SearchField label={words.search} value={query} onChange={setQuery} />}
			data={found}
			renderItem={({ item }) => <ItemRow item={item} deferral={deferralOf(item)} />}
			ListHeaderComponent={settledQuery === "" ? <OpenDeferrals {...{ aircraft, deferrals }} /> : null}
			ListEmptyComponent={<>{unavailable || <EmptyState icon="search-outline" title={text.common.noMatch} />}</>}
		/>
	);
}

function useSearch(items: MelItem[], query: string): MelItem[] {
	const index = useMemo(
		() => items.map(({ number, title, isCdl }) => searchable(`${number} ${title} ${words.item.list(isCdl)}`)),
		[items],
	);
	const matches = matcher(query);
	return items.filter((_, position) => matches(index[position] ?? ""));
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
