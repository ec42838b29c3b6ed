import type { CgLimits, Curve, Envelope, LoadingData, Position } from "@/contract/database";
import type { BlockReason, Cg, LoadPhase } from "@/contract/loadsheet";

import { exceeds, NOISE } from "../numbers";

import { heaviestKg, lightestKg, valueAt } from "./curve";

/** The two parts of a database that a loadsheet needs. */
export type Balance = { loading: LoadingData; envelope: Envelope };

export type CgBreach = Extract<BlockReason, { fuelKg: number }>;

/** The aircraft at one moment. */
export type Moment = { weightKg: number; index: number; fuelKg: number };

/** How far each kg at a place moves the index. Validation has seen to it that the place has one of the two figures. */
export const indexPerKg = ({ index }: LoadingData, position: Position) =>
	position.indexPerKg ?? (position.armM! - index.referenceArmM) / index.constant;

export function macPctOf({ index: scale, mac }: LoadingData, weightKg: number, index: number): number {
	const armM = (scale.constant * (index - scale.offset)) / weightKg + scale.referenceArmM;
	return ((armM - mac.leadingEdgeM) / mac.lengthM) * 100;
}

/** The table gives the index of the fuel on board, and is not monotonic: a difference of fuel means nothing in it. */
export function withFuel(fuelIndex: Curve, zeroFuel: Moment, fuelKg: number): Moment {
	return { weightKg: zeroFuel.weightKg + fuelKg, index: zeroFuel.index + valueAt(fuelIndex, fuelKg), fuelKg };
}

/** One edge of an envelope at a weight, in both spaces. */
export function edgeAt({ loading, envelope }: Balance, edge: CgLimits["aft"], weightKg: number): Cg {
	const value = valueAt(edge, weightKg);
	if (envelope.unit === "index") return { index: value, macPct: macPctOf(loading, weightKg, value) };
	const armM = loading.mac.leadingEdgeM + (value / 100) * loading.mac.lengthM;
	return { index: loading.index.offset + weightKg * indexPerKg(loading, { armM }), macPct: value };
}

export function limitsAt(balance: Balance, limits: CgLimits, weightKg: number): LoadPhase["limits"] {
	if (exceeds(weightKg, heaviestKg(limits)) || exceeds(lightestKg(limits), weightKg)) return null;
	return { forward: edgeAt(balance, limits.forward, weightKg), aft: edgeAt(balance, limits.aft, weightKg) };
}

/** How a moment lies outside an envelope, or `undefined` when it is inside. */
export function breachOf(
	balance: Balance,
	limits: CgLimits,
	code: CgBreach["code"],
	moment: Moment,
): CgBreach | undefined {
	const { weightKg, index, fuelKg } = moment;
	const edges = limitsAt(balance, limits, weightKg);
	if (!edges) {
		const side = weightKg > heaviestKg(limits) ? "above" : "below";
		const limitKg = side === "above" ? heaviestKg(limits) : lightestKg(limits);
		return { code, fuelKg, weightKg, side, limitKg, byKg: Math.abs(weightKg - limitKg) };
	}
	const { unit } = balance.envelope;
	const cg = { index, macPct: macPctOf(balance.loading, weightKg, index) };
	const side = cg[unit] < edges.forward[unit] ? "forward" : "aft";
	if (cg[unit] >= edges.forward[unit] - NOISE && cg[unit] <= edges.aft[unit] + NOISE) return undefined;
	const limit = edges[side];
	const by = { index: Math.abs(index - limit.index), macPct: Math.abs(cg.macPct - limit.macPct) };
	return { code, fuelKg, weightKg, side, limit, by };
}
