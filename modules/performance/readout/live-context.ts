import { text } from "@/i18n";

import type { CheckedForm } from "../useCheckedForm";

import type { ReadoutContext } from "./readout";

/** A result on its own screen is amber, not green, while a caution is open. */
export const liveContext = ({ remarks, deferrals, cautions, aircraftData }: CheckedForm): ReadoutContext => ({
	remarks,
	deferrals,
	databaseChecksum: aircraftData.entry.checksum,
	doubt: cautions.length > 0 ? { label: text.results.verdicts.caution, signal: "caution" } : undefined,
});
