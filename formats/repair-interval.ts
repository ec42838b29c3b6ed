import { millisecondsInDay } from "date-fns/constants";

import { daySchema } from "@/contract/common";
import type { MelItem } from "@/contract/mel";

import { utcDay } from "./utc";

/** The longest repair interval of each category. A category A item states its own. */
export const CATEGORY_DAYS = { A: undefined, B: 3, C: 10, D: 120 };

/** The most days for which an item may be deferred, where there is a limit. */
export const longestDays = ({ intervalDays, category }: MelItem) => intervalDays ?? CATEGORY_DAYS[category];

/** A CDL item takes no interval from its category, which only caps the date that the crew chooses. */
export const intervalOf = (item: MelItem) => (item.isCdl ? item.intervalDays : longestDays(item));

/** The day of discovery does not count. */
const dayAfter = (days: number, now: Date) => utcDay(now.getTime() + days * millisecondsInDay);

/** The last UTC day of the interval of an item that is deferred now. */
export function offeredExpiry(item: MelItem, now: Date): string | undefined {
	const days = intervalOf(item);
	return days === undefined ? undefined : dayAfter(days, now);
}

export type ExpiryProblem = { cause: "missing" | "past" } | { cause: "beyond"; days: number; latest: string };

export function expiryProblem(item: MelItem, day: string, now: Date): ExpiryProblem | undefined {
	if (!daySchema.safeParse(day).success) return { cause: "missing" };
	if (day < utcDay(now)) return { cause: "past" };
	const days = longestDays(item);
	if (days === undefined) return undefined;
	const latest = dayAfter(days, now);
	return day > latest ? { cause: "beyond", days, latest } : undefined;
}
