import type { PackageFile } from "@/contract/package";
import { groupBy } from "@/formats/entries";

import { currentPenalties } from "../packages/penalty-index";
import { readListing } from "../packages/queries";
import type { Db } from "../storage/tables";

const MOST_ITEMS_NAMED = 5;

/**
 * Names each MEL penalty that a database of the type lacks. That is no reason to refuse the file: such an item, once
 * deferred, stops the aircraft's calculations, which is safer than an admin deleting its code to get the MEL through.
 */
export async function missingPenalties(db: Db, operatorId: string, published: PackageFile): Promise<string[]> {
	if (published.kind !== "mel" && published.kind !== "database") return [];
	const { mels, databases } = await currentPenalties(db, operatorId);
	const items = mels.find(({ typeCode }) => typeCode === published.typeCode)?.items ?? [];
	const penalised = [...items].flatMap(([number, code]) => (code ? [{ number, code }] : []));
	const concerned = databases.filter(({ id, typeCode }) =>
		published.kind === "mel" ? typeCode === published.typeCode : id === published.id,
	);

	if (concerned.length === 0 && penalised.length > 0) {
		return [`No ${published.typeCode} database is published yet. The MEL's penalties will be checked against it then`];
	}
	return concerned.flatMap(({ listing, codes }) => {
		const { title } = readListing(listing);
		const missing = penalised.filter(({ code }) => !codes.has(code));
		return [...groupBy(missing, ({ code }) => code)].map(
			([code, group]) => `${title} has no penalty ${code}, so deferring ${nameItems(group)} will stop its calculations`,
		);
	});
}

function nameItems(items: { number: string }[]) {
	const numbers = items.map(({ number }) => number);
	const others = numbers.length - MOST_ITEMS_NAMED;
	return `item ${numbers.slice(0, MOST_ITEMS_NAMED).join(" or ")}${others > 0 ? ` or ${others} more` : ""}`;
}
