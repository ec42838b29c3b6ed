// Tables by surface alone must never answer for a runway that is reported worse than its surface.

import { Lookup } from "../tables/lookup";
import { isBase } from "../tables/terms";

/** A stopping formula answers only if its base is chosen by code, or a term corrects this surface for this code. */
export function stoppingIfDowngraded(lookup: Lookup): Lookup {
	const followsCode = lookup.terms.some((term) => term.when?.rwycc && (isBase(term) || term.when.surface));
	return followsCode || !lookup.hasBase ? lookup : Lookup.lacking(lookup.name, "downgrade");
}

/** A wind limit that depends on the surface must depend on the code too. */
export function windLimitIfDowngraded(lookup: Lookup): Lookup {
	const names = (choice: string) => lookup.terms.some(({ when }) => when?.[choice]);
	return names("surface") && !names("rwycc") ? Lookup.lacking(lookup.name, "downgrade") : lookup;
}
