import { Banner } from "@/components/Banner";
import type { LoadsheetResult } from "@/contract/loadsheet";
import type { MassUnit } from "@/contract/units";
import { useLimits } from "@/hooks/flight/useLimits";

import { limitWarnings } from "../sheet/limits";

/** For a sheet that is about to be put on record, and is above the limit of the flight's takeoff or landing. */
export function LimitBanners({ result, unit }: { result: LoadsheetResult; unit: MassUnit }) {
	return limitWarnings(result, useLimits(), unit).map((warning) => (
		<Banner key={warning.title} signal="danger" {...warning} />
	));
}
