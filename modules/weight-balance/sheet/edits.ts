import type { LoadingData } from "@/contract/database";
import { type Fix, spreadPassengers } from "@/engine";
import { readWholeNumber } from "@/formats/numbers";
import { type Change, type Entries, holdEntry, type HoldEntry, isTyped, zoneEntry } from "@/hooks/loadsheet/entries";

// The changes to a draft that touch more than the one field.

/** Totals give way to a seating made by hand. One that cannot be read stays, since its passengers have no seats yet. */
function seatByHand({ spread }: Entries, passengers: Entries["passengers"]) {
	const unread = Object.entries(spread?.totals ?? {}).filter(([, total]) => readWholeNumber(total).state === "wrong");
	return { passengers, spread: unread.length > 0 ? { totals: Object.fromEntries(unread), before: passengers } : null };
}

export const setSeats =
	(zone: string, category: string, count: string): Change =>
	(entries) => ({
		...seatByHand(entries, { ...entries.passengers, [zone]: { ...entries.passengers[zone], [category]: count } }),
		appliedFix: null,
	});

function readable(texts: Record<string, string> = {}) {
	const counts: Record<string, number> = {};
	for (const [category, typed] of Object.entries(texts)) {
		const parsed = readWholeNumber(typed);
		if (parsed.state === "ok") counts[category] = parsed.value;
	}
	return counts;
}

/** A total is spread as it is typed, so none ever waits outside the figures. Other categories keep their seats. */
export const setTotal =
	(loading: LoadingData, category: string, total: string): Change =>
	({ passengers, spread }) => {
		const before = spread?.before ?? passengers;
		const totals = { ...spread?.totals, [category]: total };
		const counts = readable(totals);
		const seated = spreadPassengers(
			loading,
			counts,
			loading.zones.map(({ id }) => readable(before[id])),
		);
		const zones = loading.zones.map(({ id }, at) => {
			const shares = Object.entries(zoneEntry(seated[at])).filter(([name]) => name in counts);
			return [id, { ...before[id], ...Object.fromEntries(shares) }] as const;
		});
		return {
			passengers: { ...before, ...Object.fromEntries(zones) },
			spread: Object.values(totals).some((each) => isTyped(each)) ? { totals, before } : null,
			appliedFix: null,
		};
	};

export const undoSpread: Change = ({ spread }) =>
	spread ? { passengers: spread.before, spread: null, appliedFix: null } : {};

export const setHold =
	(hold: string, parts: HoldEntry): Change =>
	({ holds }) => ({ holds: { ...holds, [hold]: { ...holds[hold], ...parts } }, appliedFix: null });

/** Only the places that it takes from and puts into are written anew. */
export const applyFix =
	(loading: LoadingData, { taken, to, input }: Fix): Change =>
	(entries) => {
		const { passengers, holds } = entries;
		const appliedFix = { taken, to, before: { passengers, holds } };
		const touched = [to, ...taken.map((line) => ("hold" in line ? line.hold : line.zone))];
		const rewritten = <Entry>(places: { id: string }[], entryAt: (at: number) => Entry) =>
			Object.fromEntries(places.flatMap(({ id }, at) => (touched.includes(id) ? [[id, entryAt(at)]] : [])));
		if (taken.some((line) => "hold" in line)) {
			return {
				holds: { ...holds, ...rewritten(loading.holds, (at) => holdEntry(input.cargoByHoldKg[at])) },
				appliedFix,
			};
		}
		const zones = rewritten(loading.zones, (at) => zoneEntry(input.paxByZone[at]));
		return { ...seatByHand(entries, { ...passengers, ...zones }), appliedFix };
	};

export const undoFix: Change = ({ appliedFix }) => ({ ...appliedFix?.before, appliedFix: null });
