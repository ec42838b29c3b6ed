import type { PackageFile } from "@/contract/package";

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
	const itemsByCode = groupByCode(mels.find(({ typeCode }) => typeCode === published.typeCode)?.items);
	const concerned = databases.filter(({ id, typeCode }) =>
		published.kind === "mel" ? typeCode === published.typeCode : id === published.id,
	);

	if (concerned.length === 0 && itemsByCode.size > 0) {
		return [`No ${published.typeCode} database is published yet. The MEL's penalties will be checked against it then`];
	}
	return concerned.flatMap(({ listing, codes }) => {
		const { title } = readListing(listing);
		const missing = [...itemsByCode].filter(([code]) => !codes.has(code));
		return missing.map(
			([code, items]) => `${title} has no penalty ${code}, so deferring ${nameItems(items)} will stop its calculations`,
		);
	});
}

function groupByCode(items = new Map<string, string | null>()) {
	const itemsByCode = new Map<string, string[]>();
	for (const [number, code] of items) {
		if (code) itemsByCode.set(code, [...(itemsByCode.get(code) ?? []), number]);
	}
	return itemsByCode;
}

function nameItems(numbers: string[]) {
	const others = numbers.length - MOST_ITEMS_NAMED;
	return `item ${numbers.slice(0, MOST_ITEMS_NAMED).join(" or ")}${others > 0 ? ` or ${others} more` : ""}`;
}
