import { listAircraft } from "../aircraft/queries";
import type { Backend } from "../backend";
import { HttpError } from "../http-error";
import { changeOperator } from "../operators/queries";
import { currentPenalties } from "../packages/penalty-index";
import type { Db } from "../storage/tables";

import { listOpenDeferrals } from "./queries";

/** How far an open deferral can be followed: to its MEL item, to the item's code, and to that code's figures. */
interface Trail {
	name: string;
	hasItem: boolean;
	code: string | null;
	hasFigures: boolean;
}

/**
 * Refuses a change to aircraft or packages, inside its transaction, if an open deferral would lose its MEL item or its penalty.
 * Comparing before with after covers each way to do that: a new version, a withdrawal, an edit, a deletion.
 */
export async function keepingDeferrals<T>(db: Db, operatorId: string, change: () => Promise<T>): Promise<T> {
	const before = await followDeferrals(db, operatorId);
	const result = await change();
	const after = await followDeferrals(db, operatorId);

	const problems = [...before].flatMap(([id, trail]) => {
		const loss = describeLoss(trail, after.get(id));
		return loss ? [`${trail.name}: ${loss}`] : [];
	});
	if (problems.length > 0) throw new HttpError("CONFLICT", "Clear these open deferrals first", problems);
	return result;
}

export const changeKeepingDeferrals = <T>(backend: Backend, operatorId: string, change: (db: Db) => Promise<T>) =>
	changeOperator(backend, operatorId, (db) => keepingDeferrals(db, operatorId, () => change(db)));

function describeLoss(before: Trail, after: Trail | undefined): string | null {
	if (!after) return "it would be deleted with the aircraft";
	if (before.hasItem && !after.hasItem) return "the aircraft's MEL would no longer have the item";
	// A code that has no figures, such as a mistyped one, may be replaced with one that has.
	const isMended = !before.hasFigures && after.hasFigures;
	if (before.code && after.code !== before.code && !isMended) return `the item would lose its penalty ${before.code}`;
	if (before.hasFigures && !after.hasFigures)
		return `the aircraft would have no figures for the penalty ${before.code}`;
	return null;
}

async function followDeferrals(db: Db, operatorId: string): Promise<Map<string, Trail>> {
	const trails = new Map<string, Trail>();
	const deferrals = await listOpenDeferrals(db, operatorId);
	if (deferrals.length === 0) return trails;

	const { mels, databases } = await currentPenalties(db, operatorId);
	for (const aircraft of await listAircraft(db, operatorId)) {
		const mel = mels.find(({ typeCode }) => typeCode === aircraft.typeCode);
		const codes = databases.find(({ id }) => id === aircraft.perfDbId)?.codes;
		for (const { id, melItemNumber } of deferrals.filter(({ aircraftId }) => aircraftId === aircraft.id)) {
			const code = mel?.items.get(melItemNumber) ?? null;
			trails.set(id, {
				name: `${aircraft.registration}, item ${melItemNumber}`,
				hasItem: Boolean(mel?.hasItem(melItemNumber)),
				code,
				hasFigures: Boolean(code && codes?.has(code)),
			});
		}
	}
	return trails;
}
