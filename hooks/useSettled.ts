import { useEffect, useState } from "react";

/** With the time to draw them, side figures follow within 100 ms. */
const PAUSE_MS = 60;

/** Whether `key` has stood still for a moment. Side figures wait for that, so that they cost a keystroke nothing. */
export function useSettled(key: string | object | null, pauseMs = PAUSE_MS): boolean {
	const [settledKey, setSettledKey] = useState(key);
	useEffect(() => {
		const timer = setTimeout(() => setSettledKey(key), pauseMs);
		return () => clearTimeout(timer);
	}, [key, pauseMs]);
	return settledKey === key;
}
