import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Figure } from "@/components/Figure";
import { Row } from "@/components/Layout";
import { Page } from "@/components/Page";
import { Text } from "@/components/Text";
import type { MelItem } from "@/contract/mel";
import { text } from "@/i18n";

import { DeferDialog } from "./DeferDialog";
import { DeferralCard } from "./DeferralCard";
import { type AircraftMel, MelGate } from "./MelGate";
import { PerformanceEffect } from "./PerformanceEffect";
import { SharedPenalties } from "./SharedPenalties";
import { describeInterval } from "./words";

const words = text.mel;

export function MelItemScreen() {
	const { id: number } = useLocalSearchParams<{ id: string }>();
	return (
		<MelGate>
			{({ items, unavailable, ...state }) => {
				const item = items.findLast((each) => each.number === number);
				if (item) return <ItemPage key={state.aircraft.id} item={item} {...state} />;
				return unavailable || <EmptyState icon="construct-outline" {...words.item.missing} />;
			}}
		</MelGate>
	);
}

function ItemPage({ item, aircraft, deferrals }: Pick<AircraftMel, "aircraft" | "deferrals"> & { item: MelItem }) {
	const [deferring, setDeferring] = useState(false);
	const deferral = deferrals.find(({ melItemNumber }) => melItemNumber === item.number);
	const others = deferrals.flatMap((other) => (other === deferral ? [] : (other.item ?? [])));
	const clash = <SharedPenalties items={[...others.filter((other) => other.perfPenalty === item.perfPenalty), item]} />;

	return (
		<Page>
			<Text look="title" role="heading" aria-level={2}>
				{words.name(item.number, item.title)}
			</Text>
			{deferral && <DeferralCard deferral={deferral} registration={aircraft.registration} />}
			{clash}
			<Card>
				<Row wrap gap="section">
					<Figure look="heading" label={words.item.kind} value={words.item.list(item.isCdl)} />
					<Figure look="heading" label={words.item.category} value={item.category} />
					<Figure look="heading" label={words.item.interval} value={describeInterval(item)} />
				</Row>
			</Card>
			{item.remarks && <Passage title={words.item.remarks} body={item.remarks} />}
			{item.limitations && <Passage title={words.item.limitations} body={item.limitations} />}
			<Passage title={words.item.ops} body={item.opsProc} />
			<Passage title={words.item.maint} body={item.maintProc} />
			<PerformanceEffect code={item.perfPenalty} />
			{!deferral && (
				<Button kind="primary" label={words.defer.action(aircraft.registration)} onPress={() => setDeferring(true)} />
			)}
			{deferring && (
				<DeferDialog item={item} aircraft={aircraft} onClose={() => setDeferring(false)}>
					{clash}
				</DeferDialog>
			)}
		</Page>
	);
}

function Passage({ title, body }: { title: string; body: string }) {
	return (
		<Card title={title}>
			<Text selectable tone={body ? "text" : "muted"}>
				{body || words.item.none}
			</Text>
		</Card>
	);
}
