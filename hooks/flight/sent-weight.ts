import { useEffectEvent, useLayoutEffect } from "react";
import { z } from "zod";

import { type SheetFigures, sheetFiguresSchema } from "@/contract/flight";
import { createDraft, useDraft } from "@/store/drafts";

export { sheetFigures } from "@/engine/flight/summarise";

type Screen = "takeoff" | "landing";

/** A screen may not have been opened yet, so a weight waits here until that screen puts it in its form. */
const sent = createDraft<Partial<Record<Screen, SheetFigures>>>({
	name: "sent-weight",
	schema: z.object({ takeoff: sheetFiguresSchema.optional(), landing: sheetFiguresSchema.optional() }),
	blank: () => ({}),
	shortLived: true,
});

export const sendWeight = (to: Screen, figures: SheetFigures) => sent.edit(() => ({ [to]: figures }));

/** Calls `take` once for each sending. */
export function useSentWeight(screen: Screen, take: (figures: SheetFigures) => void): void {
	const figures = useDraft(sent)[screen];
	const onSent = useEffectEvent(take);
	useLayoutEffect(() => {
		if (!figures) return;
		onSent(figures);
		sent.edit(() => ({ [screen]: undefined }));
	}, [figures, screen]);
}
