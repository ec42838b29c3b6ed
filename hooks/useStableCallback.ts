import { useCallback, useLayoutEffect, useRef } from "react";

/** A handler that stays the same function as the figures change, so that its button is not drawn on each keystroke. */
export function useStableCallback<Args extends unknown[], Result>(handler: (...args: Args) => Result) {
	const latest = useRef(handler);
	useLayoutEffect(() => {
		latest.current = handler;
	});
	return useCallback((...args: Args) => latest.current(...args), []);
}
