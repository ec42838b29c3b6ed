import { z } from "zod";

import type { Runway } from "@/contract/airport";
import type { Shortening } from "@/contract/conditions";
import { type LengthUnit, unitsSchema } from "@/contract/units";
import { reciprocal } from "@/formats/airports/ident";
import { readQuantity, type Typed } from "@/formats/fields";
import { figureIn } from "@/formats/figures";
import { ok, wrong } from "@/formats/numbers";

import { type Gap, gapsIn, type ParsedInput, valueOf } from "./gaps";

export const DISTANCES = ["toraM", "todaM", "asdaM", "ldaM"] as const;
export type Distance = (typeof DISTANCES)[number];

export type Screen = "takeoff" | "landing";

/** The declared distances that each screen calculates with. */
export const DISTANCES_OF: Record<Screen, Distance[]> = { takeoff: ["toraM", "todaM", "asdaM"], landing: ["ldaM"] };

/** A published distance that was converted from feet has lost up to this. */
export const CONVERSION_M = 1;

const unit = unitsSchema.shape.length;
const closedSchema = z.object({ text: z.string(), unit });

/** A temporary shortening of one direction, as typed. */
export const closureSchema = z.object({
	start: closedSchema,
	end: closedSchema,
	/** In the notice's unit, which need not be the display's. */
	declared: z.object({ unit, toraM: z.string(), todaM: z.string(), asdaM: z.string(), ldaM: z.string() }).optional(),
});

export type Closure = z.infer<typeof closureSchema>;
export type Closures = Record<string, Closure>;

export const NOTHING_CLOSED: Closure = { start: { text: "", unit: "m" }, end: { text: "", unit: "m" } };

export const blankDeclared = (unit: LengthUnit) => ({ unit, toraM: "", todaM: "", asdaM: "", ldaM: "" });

export const hasDeclared = (closure: Closure | undefined) =>
	DISTANCES.some((distance) => closure?.declared?.[distance].trim());

/**
 * Works close the pavement for both directions, so the opposite runway gets the mirror image. Declared distances
 * cannot be mirrored: it is asked for its own.
 */
export function withClosure(closures: Closures, ident: string, closure: Closure | null): Closures {
	const opposite = reciprocal(ident);
	const { [ident]: _own, [opposite]: mirrored, ...others } = closures;
	if (!closure) return others;
	const declared = hasDeclared(mirrored)
		? mirrored?.declared
		: closure.declared && blankDeclared(closure.declared.unit);
	return { ...others, [opposite]: { start: closure.end, end: closure.start, declared }, [ident]: closure };
}

function readClosed(typed: Typed<LengthUnit>) {
	const parsed = readQuantity(typed);
	return parsed.state === "empty" ? ok(0) : parsed;
}

function readDeclared(typed: NonNullable<Closure["declared"]>, runway: Runway, required: Distance[]) {
	const metres = (distance: Distance) => readQuantity({ text: typed[distance], unit: typed.unit });
	function read(distance: Distance): ParsedInput<number | undefined> {
		const parsed = metres(distance);
		if (parsed.state !== "ok") return parsed.state === "empty" && !required.includes(distance) ? ok(undefined) : parsed;
		if (parsed.value === 0) return wrong("zero");
		if (parsed.value > runway[distance] + CONVERSION_M) return wrong("abovePublished");
		return distance === "todaM" && parsed.value < (valueOf(metres("toraM")) ?? 0) ? wrong("underTora") : parsed;
	}
	return DISTANCES.map((distance) => [distance, read(distance)] as const);
}

/** `shortening` is `null` where nothing is shortened, and `undefined` where there are gaps. `legible` passes over those. */
export function readShortening(
	closure: Closure = NOTHING_CLOSED,
	runway: Runway,
	screen: Screen,
): { gaps: Gap[]; legible: Shortening; shortening?: Shortening | null } {
	const [start, end] = [readClosed(closure.start), readClosed(closure.end)];
	const closed = { startM: valueOf(start) ?? 0, endM: valueOf(end) ?? 0 };
	// A distance left blank would pass for the published one.
	const distances = closure.declared ? readDeclared(closure.declared, runway, DISTANCES_OF[screen]) : [];
	const given = distances.flatMap(([distance, parsed]) => (valueOf(parsed) ? [[distance, valueOf(parsed)]] : []));
	const legible = closure.declared ? { ...closed, declared: Object.fromEntries(given) } : closed;

	const gaps = gapsIn([["closedStart", start], ["closedEnd", end], ...distances]);
	if (gaps.length > 0) return { gaps, legible };
	return { gaps, legible, shortening: closure.declared || closed.startM + closed.endM > 0 ? legible : null };
}

/** As if typed, with no more runway than `shortening` leaves. */
export function writeClosure({ startM, endM, declared }: Shortening, unit: LengthUnit): Closure {
	const closed = (metres: number) => ({ text: metres > 0 ? figureIn(metres, unit, "up") : "", unit });
	const typed = blankDeclared(unit);
	for (const distance of DISTANCES) {
		const metres = declared?.[distance];
		if (metres) typed[distance] = figureIn(metres, unit, "down");
	}
	return { start: closed(startM), end: closed(endM), declared: declared && typed };
}
