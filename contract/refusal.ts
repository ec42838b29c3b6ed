import type { Surface } from "./conditions";
import type { ChosenOption } from "./options";

/** An input that cannot be true. */
export type InputRefusal = {
	refused: "INPUT";
	/** The path in the input, such as `qnhHpa` or `cargoByHoldKg.2`. */
	field: string;
	reason:
		| "missing"
		/** The wrong type, or a list of the wrong length. */
		| "invalid"
		/** A key, option, flap, braking, intersection or passenger category that does not exist. */
		| "unknown"
		| "range"
		| "notWhole"
		| "gustBelowWind"
		/** Too deep for a dry or wet runway. */
		| "tooDeep"
		/** A contaminant on a runway that is called dry or wet. */
		| "notContaminated"
		/** A dry runway with a condition code below 6. */
		| "dryDowngraded"
		/** A condition code above `max`, the best that the surface can have. */
		| "aboveSurface"
		/** The intersection, or the whole runway, lies in the closed part. */
		| "closed";
	value?: number | string;
	/** With a missing depth, these are the depths that the tables cover. */
	min?: number;
	max?: number;
};

/** Why a penalty or an option is not allowed on a runway: its surface, or a reported code below `leastCode`. */
export type RunwayBar = { reason: "surface" | "runwayCode"; allowed: Surface[]; leastCode: number };

export type PenaltyRefusal = { refused: "PENALTY"; code: string } & ({ reason: "unknown" | "twice" } | RunwayBar);

export type OptionRefusal = { refused: "OPTION"; option: ChosenOption } & RunwayBar;

export type NilBrakingRefusal = { refused: "NIL_BRAKING" };

export type WindRefusal = { refused: "TAILWIND" | "CROSSWIND"; componentKt: number; limitKt: number };

/** So light that VR comes before the lowest V1. */
export type VmcgRefusal = { refused: "VMCG"; flap: string; v1MinKt: number; vrKt: number };

export type OutsideDataRefusal = {
	refused: "OUTSIDE_DATA";
	/** The part of the database that has no answer, such as `todM`, `CLIMB` or `loading`. */
	table: string;
} & (
	| {
			reason: "range";
			/** A table's variable (`windKt` is after credit), a derived formula, `v1Sel` or `fuelDensity`. */
			variable: string;
			value: number;
			/** What all the tables in use cover, which may be less than this one does. `null` where it is open. */
			min: number | null;
			max: number | null;
	  }
	| {
			reason:
				/** A blank cell. */
				| "blank"
				/** No table for this flap, surface, phase or other choice. */
				| "configuration"
				/** The reported code is below the surface's, and the table does not allow for that. */
				| "downgrade"
				/** The crew's additive is above the usual one, and the distances do not allow for that. */
				| "additive"
				/** A table reads the CG, and the input has none. */
				| "cg"
				/** The runway has obstacles, and no weight limit reads them. */
				| "obstacles"
				/** The database lacks the whole section. */
				| "section";
	  }
);

export type Refusal =
	InputRefusal | PenaltyRefusal | OptionRefusal | NilBrakingRefusal | WindRefusal | VmcgRefusal | OutsideDataRefusal;

export const isRefusal = (answer: object): answer is Refusal => "refused" in answer;
