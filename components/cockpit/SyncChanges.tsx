import { useEffect } from "react";

import type { MassUnit } from "@/contract/units";
import { formatQuantity } from "@/formats/figures";
import type { AircraftData } from "@/hooks/useDatabase";
import { text } from "@/i18n";
import { type Fact, noteFacts, useSeenFacts } from "@/store/useSeenFacts";

import { Banner } from "../Banner";
import { Button } from "../Button";
import { Text } from "../Text";

const words = text.cockpit.changes;

export const databaseFact = ({ entry }: AircraftData): Fact => ({
	name: words.database,
	stamp: entry.checksum,
	shown: words.version(entry.version),
});

export const operatingFacts = ({ aircraft: { dow, doi } }: AircraftData, unit: MassUnit): Fact[] => [
	{ name: words.dow, stamp: String(dow), shown: formatQuantity(dow, unit, "up") },
	{ name: words.doi, stamp: String(doi), shown: String(doi) },
];

export const deferralsFact = ({ deferrals, melPenalties }: AircraftData): Fact => ({
	name: words.deferrals,
	stamp: [...deferrals.map(({ item }) => item.number), ...melPenalties].sort().join(),
	shown: deferrals.map(({ item }) => item.number).join(", ") || words.none,
});

type Props = {
	/** The screen's name and `useScopeKey`. */
	scope: string;
	/** What the figures rest on. A fact under a new name is the user's own choice, and no change. */
	facts: Fact[];
	/** Whether the screen has figures, which a change could alter. */
	inUse: boolean;
};

/** Names what has changed under a screen's figures, until the user has seen it; after a restart too. */
export function SyncChanges({ scope, facts, inUse }: Props) {
	const seen = useSeenFacts(({ byScope }) => byScope[scope]);
	const changes = facts.flatMap((fact) => {
		const before = seen?.find(({ name }) => name === fact.name);
		return inUse && before && before.stamp !== fact.stamp ? [words.line(fact.name, before.shown, fact.shown)] : [];
	});

	const unchanged = changes.length === 0;
	useEffect(() => {
		// A screen is also without figures while it loads, and while a field is being retyped.
		if (inUse && unchanged) noteFacts(scope, facts);
	}, [facts, inUse, scope, unchanged]);

	if (unchanged) return null;
	return (
		<Banner
			signal="caution"
			title={words.title}
			action={<Button kind="link" label={words.seen} onPress={() => noteFacts(scope, facts)} />}
		>
			{changes.map((change) => (
				<Text key={change} look="small">
					{change}
				</Text>
			))}
		</Banner>
	);
}
