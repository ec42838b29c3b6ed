import { useEffect, useState } from "react";

/** With the time to draw them, side figures follow within 100 ms. */
const PAUSE_MS = 60;

/** Whether `key` has stood still for a moment. Side figures wait for that, so that they cost a keystroke nothing. */
export function useSettled(key: string | boolean): boolean {
	const [settledKey, setSettledKey] = useState(key);
	useEffect(() => {
		const timer = setTimeout(() => setSettledKey(key), PAUSE_MS);
		return () => clearTimeout(timer);
	}, [key]);
	return settledKey === key;
}

/**
 * The result, for what is drawn under its figures. Where there was none before, it comes a moment after them:
 * building all of it at once would cost that keystroke more than a frame.
 */
export function useDetailed<Result>(result: Result | null): Result | null {
	return useSettled(result !== null) ? result : null;
}
