import { useState } from "react";

import { Column } from "@/components/Layout";
import { SearchField } from "@/components/SearchField";
import { SearchList } from "@/components/SearchList";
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
	const sought = query.trim();
	const found = useSearch(items, describe, sought);
	const deferralOf = ({ number }: MelItem) => deferrals.find(({ melItemNumber }) => melItemNumber === number);

	if (unavailable && deferrals.length === 0) return unavailable;
	return (
		<SearchList
			sought={sought}
			toolbar={<SearchField label={words.search} value={query} onChange={setQuery} />}
			found={found}
			row={(item) => <ItemRow item={item} deferral={deferralOf(item)} />}
			header={sought === "" && <OpenDeferrals {...{ aircraft, deferrals }} />}
			nothing={unavailable}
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
