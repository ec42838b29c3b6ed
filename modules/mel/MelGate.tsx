import type { ReactNode } from "react";

import { Unavailable } from "@/components/cockpit/Unavailable";
import type { Aircraft } from "@/contract/aircraft";
import type { MelItem } from "@/contract/mel";
import { useAircraft } from "@/hooks/useAircraft";
import { type OpenDeferral, useOpenDeferrals } from "@/hooks/useOpenDeferrals";
import { useMelItems } from "@/hooks/usePublished";
import { text } from "@/i18n";

export interface AircraftMel {
	aircraft: Aircraft;
	items: MelItem[];
	deferrals: OpenDeferral[];
	/** Says why there are no items. The deferrals apply all the same, and can still be cleared. */
	unavailable: ReactNode;
}

const NO_ITEMS: MelItem[] = [];

/** Hands on the current aircraft's MEL and open deferrals, once both have been read. */
export function MelGate({ children }: { children: (mel: AircraftMel) => ReactNode }) {
	const aircraft = useAircraft();
	const mel = useMelItems(aircraft?.typeCode);
	const open = useOpenDeferrals(aircraft?.id);
	if (!aircraft) return <Unavailable status="noAircraft" />;
	if (mel.status === "loading" || open.status === "loading") return <Unavailable status="loading" />;

	return children({
		aircraft,
		items: mel.status === "ready" ? mel.value : NO_ITEMS,
		deferrals: open.value,
		unavailable: mel.status !== "ready" && <Unavailable status={mel.status} hint={text.mel.noMel(aircraft.typeCode)} />,
	});
}
