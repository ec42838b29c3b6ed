import { icaoSchema } from "@/contract/common";

import { acceptUnless, quote, type ParseResult } from "../read";

/** Codes typed in any case with any separator, each once and in the order typed. */
export function readIcaoList(text: string): ParseResult<string[]> {
	const codes = [...new Set(text.toUpperCase().match(/[A-Z0-9À-ÖØ-ӿ]+/g))];
	const problems = codes
		.filter((code) => !icaoSchema.safeParse(code).success)
		.map((code) => `${quote(code)} is not a four-character ICAO code`);
	return acceptUnless(problems, codes);
}
