import { useIsFocused } from "expo-router";
import { useState } from "react";

import { useDraft } from "../form/draft";

import { takeoffDraft } from "./takeoff-form";

/** Takeoff's form. A screen out of view keeps what it last saw, so that it recalculates on none of its keystrokes. */
export function useTakeoffInView() {
	const inView = useIsFocused();
	const live = useDraft(takeoffDraft);
	const [lastSeen, setLastSeen] = useState(live);
	if (inView && lastSeen !== live) setLastSeen(live);
	return inView ? live : lastSeen;
}
