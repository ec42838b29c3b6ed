import type { LoadingData } from "@/contract/database";
import type { LoadsheetInput } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import type { Edit, Entries } from "@/hooks/loadsheet/entries";

import type { MarkingOf } from "./fields";

/** What each card of fields is given. `input` is what could be read from `entries`. */
export type CardProps = {
	entries: Entries;
	input: LoadsheetInput;
	loading: LoadingData;
	unit: MassUnit;
	edit: Edit;
	markingOf: MarkingOf;
};
