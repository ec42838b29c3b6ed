import { INFANT, type LoadsheetResult, type ZonePassengers } from "@/contract/loadsheet";

import { sum } from "../numbers";

import { byCategory } from "./payload";

/** Whether a passenger of this category can hold an infant. */
export const isGrownUp = (category: string) => category !== INFANT && category !== "child";

export const grownUps = (zone: ZonePassengers) =>
	sum(Object.entries(byCategory(zone)).map(([category, count]) => (isGrownUp(category) ? count : 0)));

export const infants = (zone: ZonePassengers) => byCategory(zone)[INFANT] ?? 0;

/** The zones with more infants than laps. That is no matter of weight or balance, so it is not among the `blocks`. */
export const lapShortages = ({ zones, input }: LoadsheetResult) =>
	input.paxByZone
		.map((zone, at) => ({ zone: zones[at]!.id, infants: infants(zone), adults: grownUps(zone) }))
		.filter(({ infants, adults }) => infants > adults);

/** Whether anything stops the sheet from being finalised. */
export const isBlocked = (sheet: LoadsheetResult) => sheet.reasons.length > 0 || lapShortages(sheet).length > 0;
