import type { Notam, RunwayEffect } from "@/contract/weather";

import { closesAirport, closuresAt, isAboutSomethingElse } from "./closures";
import { readConditions, slipperyAt } from "./conditions";
import { readDistances } from "./distances";
import { mentionsIn, normalise } from "./wording";

/** What a notice does to the runways of the airport that it is filed under. */
export function readRunwayNotice(
	raw: string,
	icao: string,
): Pick<Notam, "closesAirport"> & { runways: RunwayEffect[] } {
	const whole = normalise(raw);
	if (/^[^)]{0,30}\bNOTAMC\b/.test(whole)) return { runways: [] };
	// A SNOWTAM's own items are lettered too.
	const text = whole.includes("SNOWTAM") ? whole : whole.replace(/^(?:.*?\bA\).*? E\) ?|! ?\w+ [\d/]+ )/, "");

	const mentions = mentionsIn(text).filter((mention) => !isAboutSomethingElse(mention));
	const effects: RunwayEffect[] = [
		...mentions.flatMap(({ idents }) => idents.map((ident) => ({ ident }))),
		...mentions.flatMap(closuresAt),
		...mentions.flatMap(slipperyAt),
		...readDistances(text, icao),
		...readConditions(text),
	];
	// The Q code says "runway closed" in any language and wording.
	const isCodedClosed = whole.includes("/QMRLC/") && !effects.some(({ closed, shortened }) => closed || shortened);
	if (isCodedClosed) effects.push(...effects.map(({ ident }) => ({ ident, closed: true as const })));

	// Metres closed at an end would pass for the whole of a notice that also shortens in a way that was not read.
	const inDoubt = effects.filter(({ shortened, closedEnds, declared }) => shortened && !closedEnds && !declared);
	for (const effect of effects) if (inDoubt.some(({ ident }) => ident === effect.ident)) delete effect.closedEnds;

	const byIdent = new Map<string, RunwayEffect>();
	for (const effect of effects) byIdent.set(effect.ident, merge(byIdent.get(effect.ident), effect));
	return { runways: [...byIdent.values()], closesAirport: closesAirport(text) || undefined };
}

const worstCode = ({ rwycc }: RunwayEffect) => Math.min(...(rwycc ?? []));

/** Where a notice says two things of one direction, the worse holds. */
function merge(earlier: RunwayEffect | undefined, later: RunwayEffect): RunwayEffect {
	if (!earlier) return later;
	const both = [earlier, later];
	const closures = both.filter(({ closed }) => closed);
	const ends = both.flatMap(({ closedEnds }) => closedEnds ?? []);
	const [report] = both.filter(({ contaminants }) => contaminants).sort((a, b) => worstCode(a) - worstCode(b));
	const longest = (end: "startM" | "endM") => Math.max(...ends.map((each) => each[end]));
	return {
		ident: later.ident,
		closed: earlier.closed ?? later.closed,
		closedTo: closures[0]?.closedTo === closures.at(-1)?.closedTo ? closures[0]?.closedTo : undefined,
		shortened: earlier.shortened ?? later.shortened,
		closedEnds: ends.length > 0 ? { startM: longest("startM"), endM: longest("endM") } : undefined,
		declared: earlier.declared ?? later.declared,
		slipperyWhenWet: earlier.slipperyWhenWet ?? later.slipperyWhenWet,
		rwycc: report?.rwycc,
		contaminants: report?.contaminants,
	};
}
