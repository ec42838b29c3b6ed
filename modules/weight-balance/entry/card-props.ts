import type { LoadingData } from "@/contract/database";
import type { LoadsheetInput } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import type { Entries } from "@/hooks/loadsheet/entries";

import type { Markings } from "./markings";

/** What each card of fields is given. `input` is what could be read from `entries`. */
export type CardProps = {
	entries: Entries;
	input: LoadsheetInput;
	loading: LoadingData;
	unit: MassUnit;
	markings: Markings;
};
