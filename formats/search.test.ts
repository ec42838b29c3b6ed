import { matcher, searchable } from "./search";

test.each([
	["", true],
	["fdema", true],
	["  skid   ANTI ", true],
	["32 42", true],
	["equipe", true],
	["anti brake", false],
])("%j finds an entry: %s", (query, found) => {
	expect(matcher(query)(searchable("F-DEMA 32-42-01 Anti-skid, équipé"))).toBe(found);
});
