import { HttpError } from "./http-error";

/** How each field of a thing reads to an admin, by its label. */
export type Wording<Thing> = Record<string, (thing: Thing) => string>;

/** Refuses an edit that was begun before someone else's, and names what that one changed. */
export function refuseStaleEdit<Thing>(name: string, wording: Wording<Thing>, expected: Thing, current: Thing) {
	const changes = Object.entries(wording).flatMap(([label, word]) => {
		const [was, is] = [word(expected), word(current)];
		return was === is ? [] : [`${label} is now ${is || "empty"} (it was ${was || "empty"})`];
	});
	if (changes.length > 0)
		throw new HttpError("CONFLICT", `${name} was changed while this form was open. Open it again`, changes);
}
