import { useEffect } from "react";

import { useScopeKey } from "@/hooks/useAircraft";
import { type SheetState, useHandoff } from "@/store/useHandoff";

const figuresOf = (sheet: SheetState) => ({
	...sheet,
	recordId: sheet.standing === "final" ? sheet.sheetId : null,
	changes: 0,
	macPct: null as number | null,
});

export type SheetFigures = ReturnType<typeof figuresOf>;

export function useLegSheet(_aircraftData: unknown) {
	const { sheet } = useHandoff(useScopeKey());
	return { sheet: sheet && figuresOf(sheet), draft: null, problem: null };
}

const taken = new Set<string>();

export function useSentWeight(screen: "takeoff" | "landing", take: (sheet: SheetFigures) => void) {
	const sent = useHandoff(useScopeKey())[screen === "takeoff" ? "sheetForTakeoff" : "sheetForLanding"];
	useEffect(() => {
		if (!sent || taken.has(sent.sendId)) return;
		taken.add(sent.sendId);
		take(figuresOf(sent));
	}, [sent, take]);
}
