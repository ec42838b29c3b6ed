import type { Surface } from "./conditions";

/** An input that cannot be true. */
export type InputRefusal = {
	refused: "INPUT";
	/** The path in the input, such as `qnhHpa` or `cargoByHoldKg.2`. */
	field: string;
	reason:
		| "missing"
		/** The wrong type, or a list of the wrong length. */
		| "invalid"
		/** A key, flap, braking, intersection or passenger category that does not exist. */
		| "unknown"
		| "range"
		| "notWhole"
		| "gustBelowWind"
		/** Too deep for a dry or wet runway. */
		| "tooDeep"
		/** A contaminant on a runway that is called dry or wet. */
		| "notContaminated"
		/** The intersection, or the whole runway, lies in the closed part. */
		| "closed";
	value?: number | string;
	min?: number;
	max?: number;
};

export type PenaltyRefusal = { refused: "PENALTY"; code: string } & (
	{ reason: "unknown" | "twice" } | { reason: "surface"; allowed: Surface[] }
);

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
			/** A table's variable (`windKt` is after credit), a derived formula, or `v1Sel`. */
			variable: string;
			value: number;
			/** `null` where the range is open. */
			min: number | null;
			max: number | null;
	  }
	| {
			reason:
				/** A blank cell. */
				| "blank"
				/** No table for this flap, surface, phase or other choice. */
				| "configuration"
				/** The runway has obstacles, and no weight limit reads them. */
				| "obstacles"
				/** The database lacks the whole section. */
				| "section";
	  }
);

export type Refusal = InputRefusal | PenaltyRefusal | WindRefusal | VmcgRefusal | OutsideDataRefusal;

export const isRefusal = (answer: object): answer is Refusal => "refused" in answer;
