import type { MelItem } from "@/contract/mel";
import { intervalOf, longestDays } from "@/formats/repair-interval";
import { text } from "@/i18n";

const words = text.mel.item;

export function describeInterval(item: MelItem): string {
	const days = longestDays(item);
	if (days === undefined) return words.noInterval;
	return intervalOf(item) === undefined ? words.atMost(days) : words.days(days);
}

export const summarise = (item: MelItem) =>
	[
		item.isCdl && words.list(true),
		`${words.category} ${item.category}`,
		describeInterval(item),
		item.opsProc && words.opsMark,
		item.maintProc && words.maintMark,
	]
		.filter(Boolean)
		.join(" · ");
