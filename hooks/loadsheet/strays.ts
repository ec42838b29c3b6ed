import type { LoadingData } from "@/contract/database";
import { text } from "@/i18n";

import { type Change, type Entries, isSplit, type MassEntry, typedParts } from "./entries";
import { partLabel, seatLabel } from "./field-names";
import { readAmount } from "./read-entries";

const words = text.weightBalance;

/** Something typed for which a new database has no place. It must never vanish unseen. */
export type Stray = { label: string; typed: string | MassEntry; remove: Change };

const without = <Value>(all: Record<string, Value> = {}, key: string) =>
	Object.fromEntries(Object.entries(all).filter(([name]) => name !== key));

function isLoad(typed: Stray["typed"]) {
	const parsed = readAmount(typed);
	return parsed.state === "wrong" || (parsed.state === "ok" && parsed.value > 0);
}

const has = (places: { id: string }[] = [], wanted: string) => places.some(({ id }) => id === wanted);

function strayPassengers({ passengers }: Entries, { zones, passengerMassKg }: LoadingData): Stray[] {
	return Object.entries(passengers).flatMap(([zone, counts]) =>
		Object.entries(counts)
			.filter(([category, typed]) => typed && !(category in passengerMassKg && has(zones, zone)) && isLoad(typed))
			.map(([category, typed]) => ({
				label: seatLabel(zone, category),
				typed,
				remove: ({ passengers }) => ({ passengers: { ...passengers, [zone]: without(passengers[zone], category) } }),
			})),
	);
}

function strayParts(entries: Entries, loading: LoadingData): Stray[] {
	return Object.entries(entries.holds).flatMap(([hold, entry]) =>
		typedParts(entry)
			.filter((part) => (!has(loading.holds, hold) || (part === "bags" && !loading.bagMassKg)) && isLoad(entry[part]!))
			.map((part) => ({
				label: isSplit(entry) ? partLabel(hold, part) : words.hold(hold),
				typed: entry[part]!,
				remove: ({ holds }) => ({ holds: { ...holds, [hold]: { ...holds[hold], [part]: undefined } } }),
			})),
	);
}

function strayChoices(entries: Entries, kind: "crew" | "options", isKnown: (id: string, typed: string) => boolean) {
	return Object.entries(entries[kind])
		.filter(([id, typed]) => !isKnown(id, typed))
		.map(([id, typed]): Stray => ({
			label: words.entry.strayChoice[kind](id),
			typed,
			remove: (now) => ({ [kind]: without(now[kind], id) }),
		}));
}

export const findStrays = (entries: Entries, loading: LoadingData): Stray[] => [
	...strayChoices(entries, "crew", (station) => has(loading.crew, station)),
	...strayChoices(entries, "options", (option, value) => has(loading.options?.[option]?.values, value)),
	...strayPassengers(entries, loading),
	...strayParts(entries, loading),
];

/** An undo would bring them back, so there is none after this. */
export const removeStrays =
	(strays: Stray[]): Change =>
	(entries) =>
		strays.reduce((left, { remove }) => ({ ...left, ...remove(left) }), {
			...entries,
			spread: null,
			appliedFix: null,
		} as Entries);
