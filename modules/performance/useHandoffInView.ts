import { useIsFocused } from "expo-router";
import { useState } from "react";

import { useScopeKey } from "@/hooks/useAircraft";
import { type Handoff, useHandoff } from "@/store/useHandoff";

/** A scope in which nothing is ever handed over. */
const NO_SCOPE = "";

/** The loadsheet reports on each of its keystrokes. A screen out of view keeps what it last saw, and pays for none. */
export function useHandoffInView(): Handoff {
	const inView = useIsFocused();
	const scope = useScopeKey();
	const live = useHandoff(inView ? scope : NO_SCOPE);
	const [lastSeen, setLastSeen] = useState(live);
	if (inView && lastSeen !== live) setLastSeen(live);
	return inView ? live : lastSeen;
}
