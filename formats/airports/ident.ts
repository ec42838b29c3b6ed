const IDENT = /^(?:RWY|RW)?\s*(0?[1-9]|[12]\d|3[0-6])\s*([LCR]?T?)$/;

/** `9l` as `09L`: spreadsheets and American sources drop the zero. A final T marks a runway numbered from true north. */
export function readIdent(text: string) {
	const [, number, letters] = IDENT.exec(text.trim().toUpperCase()) ?? [];
	return number && `${number.padStart(2, "0")}${letters}`;
}

export const IDENT_EXPECTED = "must be one runway direction, such as 09 or 27L";

export const identDeg = (ident: string) => Number(ident.slice(0, 2)) * 10;

/** The same pavement from its other end. */
export function reciprocal(ident: string) {
	const number = String(((identDeg(ident) / 10 + 17) % 36) + 1).padStart(2, "0");
	return number + ident.slice(2).replace(/[LR]/, (side) => (side === "L" ? "R" : "L"));
}
