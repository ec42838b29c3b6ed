import { utc } from "@date-fns/utc";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";

/** An ISO instant, an ISO day, or milliseconds. */
type Moment = string | number | Date;

const inUtc = (moment: Moment, pattern: string) => format(new Date(moment), pattern, { in: utc });

/** `2027-01-06` */
export const utcDay = (moment: Moment) => inUtc(moment, "yyyy-MM-dd");

/** `6 Jan 2027` */
export const formatUtcDate = (moment: Moment) => inUtc(moment, "d MMM yyyy");

/** `14:05 UTC` */
export const formatUtcTime = (moment: Moment) => inUtc(moment, "HH:mm 'UTC'");

/** `6 Jan 2027 14:05 UTC` */
export const formatUtcDateTime = (moment: Moment) => `${formatUtcDate(moment)} ${formatUtcTime(moment)}`;

/** `12 min`, `4 h 05 min` or `3 days`. */
export function formatAge(moment: Moment, now: Moment) {
	const minutes = Math.max(0, differenceInMinutes(new Date(now), new Date(moment)));
	const hours = Math.floor(minutes / 60);
	if (hours === 0) return `${minutes} min`;
	if (hours < 48) return `${hours} h ${String(minutes % 60).padStart(2, "0")} min`;
	return `${Math.floor(hours / 24)} days`;
}
