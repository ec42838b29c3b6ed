import { useEffect, useState } from "react";

/** With the time to render them, side figures follow within 100 ms. */
const DELAY_MS = 60;

/** The last value that stood unchanged for the delay. Expensive work waits for it, and so costs a keystroke nothing. */
export function useDebouncedValue<Value extends string | object | null>(value: Value, delayMs = DELAY_MS): Value {
	const [debounced, setDebounced] = useState(value);
	useEffect(() => {
		const timer = setTimeout(() => setDebounced(value), delayMs);
		return () => clearTimeout(timer);
	}, [value, delayMs]);
	return debounced;
}
