import type { CgLimits, Curve } from "@/contract/database";

export const ENVELOPE_PHASES = ["zeroFuel", "takeoff", "landing", "inFlight"] as const;

/** Linear between the points. The caller keeps `kg` within the curve. */
export function valueAt(curve: Curve, kg: number): number {
	let at = 1;
	while (at < curve.length - 1 && curve[at]![0] < kg) at++;
	const from = curve[at - 1]!;
	const to = curve[at]!;
	return from[1] + ((to[1] - from[1]) * (kg - from[0])) / (to[0] - from[0]);
}

export const lastKg = (curve: Curve) => curve[curve.length - 1]![0];

/** An envelope covers the weights that both of its edges cover. */
export const lightestKg = ({ forward, aft }: CgLimits) => Math.max(forward[0]![0], aft[0]![0]);
export const heaviestKg = ({ forward, aft }: CgLimits) => Math.min(lastKg(forward), lastKg(aft));

/** Each of the values from `min` to `max` once, rising. */
export const risingWithin = (values: number[], min: number, max: number) =>
	[...new Set(values)].filter((value) => value >= min && value <= max).sort((a, b) => a - b);

/** The weights at which an envelope starts, bends or ends. */
export function cornersKg(limits: CgLimits): number[] {
	return risingWithin(
		[...limits.forward, ...limits.aft].map(([kg]) => kg),
		lightestKg(limits),
		heaviestKg(limits),
	);
}
