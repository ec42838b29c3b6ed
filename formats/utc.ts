import { differenceInMinutes } from "date-fns/differenceInMinutes";

/** An ISO instant, an ISO day, or milliseconds. */
type Moment = string | number | Date;

// date-fns formats local time, whereas the language defines these two layouts in UTC.
const iso = (moment: Moment) => new Date(moment).toISOString();
const spelt = (moment: Moment) => new Date(moment).toUTCString();

/** `2027-01-06` */
export const utcDay = (moment: Moment) => iso(moment).slice(0, 10);

/** `6 Jan 2027` */
export const formatUtcDate = (moment: Moment) => spelt(moment).slice(5, 16).replace(/^0/, "");

/** `14:05 UTC` */
export const formatUtcTime = (moment: Moment) => `${iso(moment).slice(11, 16)} UTC`;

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
