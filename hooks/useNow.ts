import { useEffect, useState } from "react";

import { onForeground } from "@/services/device";

/** Also ticks on return to the foreground, since timers stop in the background. Returns the function that stops it. */
export function everyInterval(intervalMs: number, tick: () => void): () => void {
	const timer = setInterval(tick, intervalMs);
	const stopListening = onForeground(tick);
	return () => {
		clearInterval(timer);
		stopListening();
	};
}

export function useNow(intervalMs: number): Date {
	const [now, setNow] = useState(() => new Date());
	useEffect(() => everyInterval(intervalMs, () => setNow(new Date())), [intervalMs]);
	return now;
}
