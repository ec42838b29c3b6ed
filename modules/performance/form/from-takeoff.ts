import type { Change, ConditionsForm } from "./conditions-form";
import type { LandingForm } from "./landing-form";

/** What a return takes from Takeoff. The crew may change a part, which holds until Takeoff's own changes. */
const PARTS = {
	runway: ["runway", "typedRunway"],
	shortening: ["closures"],
	surface: ["condition", "contaminant", "depth", "codes"],
	weather: ["wind", "oat", "qnh", "filledFrom"],
	weight: ["weight"],
} satisfies Record<string, (keyof ConditionsForm)[]>;

export type ReturnPart = keyof typeof PARTS;

const ALL_PARTS = Object.keys(PARTS) as ReturnPart[];

const fieldsOf = (form: ConditionsForm, parts: ReturnPart[]): Partial<ConditionsForm> =>
	Object.fromEntries(parts.flatMap((part) => PARTS[part].map((field) => [field, form[field]])));

const stampOf = (takeoff: ConditionsForm, part: ReturnPart) =>
	JSON.stringify([takeoff.enteredFor, fieldsOf(takeoff, [part])]);

/** The parts in which a return does not follow Takeoff. */
export const ownParts = ({ changedFrom }: LandingForm, takeoff: ConditionsForm) =>
	ALL_PARTS.filter((part) => changedFrom[part] === stampOf(takeoff, part));

/** A fault that the crew added for the takeoff is still there at every landing. */
export const withTakeoffPenalties = (landing: LandingForm, takeoff: ConditionsForm): LandingForm => ({
	...landing,
	addedPenalties: [...new Set([...takeoff.addedPenalties, ...landing.addedPenalties])],
});

/** The immediate return as it stands now, from its stored form and Takeoff's. */
export function returnForm(stored: LandingForm, takeoff: ConditionsForm): LandingForm {
	const own = ownParts(stored, takeoff);
	const followed = ALL_PARTS.filter((part) => !own.includes(part));
	const { airport, enteredFor, seenSheet } = takeoff;
	return { ...stored, ...fieldsOf(takeoff, followed), airport, enteredFor, seenSheet, phase: "inFlight" };
}

/** Makes a change to the return on screen, and notes which parts are now the crew's own. */
export const changeReturn =
	(change: Change<LandingForm>, takeoff: ConditionsForm): Change<LandingForm> =>
	(stored) => {
		const before = returnForm(stored, takeoff);
		const after = { ...before, ...change(before) };
		const own = ALL_PARTS.filter((part) => stampOf(after, part) !== stampOf(takeoff, part));
		return { ...after, changedFrom: Object.fromEntries(own.map((part) => [part, stampOf(takeoff, part)])) };
	};
