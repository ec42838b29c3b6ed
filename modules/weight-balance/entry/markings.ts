import type { FieldFault } from "@/hooks/loadsheet/read-entries";
import { text } from "@/i18n";

/** How a field is marked. Each new `pointer` takes the focus to it. */
export type Marking = { problem?: string; atFault?: boolean; pointer?: FieldFault };

/** By field name. Most fields have none, so a keystroke leaves their props as they were. */
export type Markings = Record<string, Marking | undefined>;

const BLAMED: Marking = { atFault: true };

/** An empty field is only called a fault once the user has asked for figures. */
export function markFields(faults: FieldFault[], blamed: string[], pointer: FieldFault | undefined): Markings {
	const markings: Markings = Object.fromEntries(blamed.map((field) => [field, BLAMED]));
	for (const { field, message } of faults) {
		const problem = message ?? (pointer && text.fields.empty);
		if (problem) markings[field] = { problem, pointer: pointer?.field === field ? pointer : undefined };
	}
	return markings;
}
