import type { LogFilter } from "@/contract/log-search";

import { codeKey, nameKey } from "../names";

/** Longer than any real name, and short enough for an index. */
const LONGEST_KEY = 60;

/** The form in which an entry's names and a search's are compared. */
export const searchKeys = ({ registration = "", flight = "", user = "" }: LogFilter) => ({
	registrationKey: codeKey(registration).slice(0, LONGEST_KEY),
	flightKey: codeKey(flight).slice(0, LONGEST_KEY),
	userKey: nameKey(user).slice(0, LONGEST_KEY),
});
