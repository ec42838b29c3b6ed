import type { Runway } from "@/contract/airport";

import type { CheckedForm } from "../useCheckedForm";

import { readShortening } from "./read-conditions";

/** A runway of the airport as the form has changed it, or `undefined` where that cannot be read. */
export function runwayFor({ form }: Pick<CheckedForm, "form">, runway: Runway) {
	const shortening = readShortening(form.closures[runway.ident]);
	return shortening === undefined ? undefined : { runway, shortening };
}
