import { Banner } from "@/components/Banner";
import type { MelItem } from "@/contract/mel";
import { text } from "@/i18n";

/** Warns of each penalty that more than one of these items carries, since the engine refuses that. */
export function SharedPenalties({ items }: { items: MelItem[] }) {
	const codes = new Set(items.flatMap(({ perfPenalty }) => perfPenalty ?? []));
	return [...codes].map((code) => {
		const numbers = items.filter(({ perfPenalty }) => perfPenalty === code).map(({ number }) => number);
		return numbers.length > 1 && <Banner key={code} signal="caution" {...text.mel.effect.shared(numbers)} />;
	});
}
