import type { ReactNode } from "react";

import { Unavailable } from "@/components/cockpit/Unavailable";
import type { Checklist } from "@/contract/checklist";
import { useAircraft } from "@/hooks/useAircraft";
import { useChecklists, usePackageFiles } from "@/hooks/usePublished";
import { text } from "@/i18n";

/** Hands over the checklists of the chosen aircraft's type, or says why there are none. */
export function ChecklistsGate({ children }: { children: (checklists: Checklist[]) => ReactNode }) {
	const aircraft = useAircraft();
	const anyPublished = usePackageFiles("checklists").length > 0;
	const checklists = useChecklists(aircraft?.typeCode);
	if (!aircraft && anyPublished) return <Unavailable status="noAircraft" />;
	if (checklists.status !== "ready") return <Unavailable status={checklists.status} hint={text.checklists.none} />;
	return children(checklists.value);
}
