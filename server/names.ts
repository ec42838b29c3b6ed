/** The form in which two names are the same name: case, spacing and Unicode composition aside. */
export const nameKey = (name: string) => name.normalize("NFKC").toLowerCase().replace(/\s+/g, " ").trim();

/** The same for a registration or a flight number, in which hyphens and spaces mean nothing. */
export const codeKey = (code: string) => nameKey(code).replace(/[ -]/g, "");

const collator = new Intl.Collator("en", { numeric: true });

/** Lists are sorted here, since each database has its own idea of alphabetical order. */
export const sortedBy = <T>(items: T[], name: (item: T) => string) =>
	[...items].sort((a, b) => collator.compare(name(a), name(b)));
