import type { LoadingData, Position } from "@/contract/database";
import { indexPerKg } from "@/engine/loadsheet/balance";

/** Shares of the drawing's width. */
const CABIN = { from: 0.1, to: 0.86 };
/** A share of the distance from the first arm to the last. */
const WIDEST_HOLD = 0.25;
const WALL = 1;

export const SHAPE_HEIGHT = 78;
export const DECK = { cabinTop: 28, holdTop: 52, height: 21 };

/** A side view, nose to the left. */
export function fuselagePath(width: number) {
	const x = (share: number) => (share * width).toFixed(1);
	const nose = `M1 58C${x(0.01)} 46 ${x(0.045)} 24 ${x(0.11)} 24`;
	const fin = `H${x(0.85)}L${x(0.94)} 1H${x(0.985)}L${x(0.965)} 26L${x(0.997)} 32V40`;
	const belly = `C${x(0.95)} 62 ${x(0.91)} 77 ${x(0.84)} 77H${x(0.11)}C${x(0.05)} 77 1 69 1 58Z`;
	return nose + fin + belly;
}

/** Each reaches from its arm halfway to its nearest neighbour's, and is no longer than `mostM`. */
function extents<Station extends { armM: number }>(stations: Station[], mostM: number) {
	return stations.map((station) => {
		const others = stations.filter((other) => other !== station);
		const lengthM = Math.min(mostM, ...others.map(({ armM }) => Math.abs(armM - station.armM)));
		return { ...station, fromM: station.armM - lengthM / 2, lengthM };
	});
}

/** Each zone and hold as a box centred on its arm. A database gives no lengths, so they come from the spacing. */
export function compartments(loading: LoadingData, width: number) {
	const { index, mac } = loading;
	const withArm = <Place extends Position>(place: Place) => ({
		...place,
		armM: index.referenceArmM + indexPerKg(loading, place) * index.constant,
	});
	const [zones, holds] = [loading.zones.map(withArm), loading.holds.map(withArm)];
	const armsM = [...zones, ...holds].map(({ armM }) => armM);
	const spanM = Math.max(mac.lengthM, Math.max(...armsM) - Math.min(...armsM));
	const cabin = extents(zones, spanM);
	const belly = extents(holds, spanM * WIDEST_HOLD);

	const endsM = [...cabin, ...belly].flatMap(({ fromM, lengthM }) => [fromM, fromM + lengthM]);
	const frontM = Math.min(...endsM);
	const perM = (width * (CABIN.to - CABIN.from)) / (Math.max(...endsM) - frontM || 1);
	const boxed = <Extent extends { fromM: number; lengthM: number }>(extent: Extent) => ({
		...extent,
		x: width * CABIN.from + (extent.fromM - frontM) * perM + WALL,
		width: Math.max(2, extent.lengthM * perM - 2 * WALL),
	});
	return { zones: cabin.map(boxed), holds: belly.map(boxed) };
}
