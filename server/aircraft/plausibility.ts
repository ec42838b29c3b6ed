import type { Aircraft } from "@/contract/aircraft";
import type { DatabaseFile } from "@/contract/database";
import { macPctOf } from "@/engine/loadsheet/balance";
import { formatNumber, formatQuantity } from "@/formats/figures";

/** An empty aircraft may weigh less than the least weight in flight, though never this much less. */
const LEAST_SHARE_OF_MINIMUM = 0.5;
/** Far wider than any envelope: with engines at the tail, an empty aircraft balances well aft of it. */
const EMPTY_CG_MAC_PCT = { least: -10, most: 80 };

export type WeightData = Pick<DatabaseFile, "limits" | "loading">;

export const weightDataOf = ({ limits, loading }: DatabaseFile): WeightData => ({ limits, loading });

const kg = (value: number) => formatQuantity(value, "kg", "nearest");

/** Why these figures cannot be those of an aircraft of the database's type: a lost digit, or pounds for kilograms. */
export function implausibilities({ dow, doi }: Pick<Aircraft, "dow" | "doi">, { limits, loading }: WeightData) {
	if (dow < limits.minKg * LEAST_SHARE_OF_MINIMUM) {
		return [`DOW ${kg(dow)} is far below the database's least weight, ${kg(limits.minKg)}`];
	}
	if (dow >= limits.maxZeroFuelKg) {
		return [`DOW ${kg(dow)} is not below the database's maximum zero-fuel weight, ${kg(limits.maxZeroFuelKg)}`];
	}
	const macPct = loading && macPctOf(loading, dow, doi);
	if (macPct === undefined || (macPct >= EMPTY_CG_MAC_PCT.least && macPct <= EMPTY_CG_MAC_PCT.most)) return [];
	return [`DOI ${doi} puts the empty aircraft's CG at ${formatNumber(macPct)} %MAC, by the database's index formula`];
}
