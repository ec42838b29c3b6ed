import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

// A browser may refuse, and the screen then locks as it otherwise would.
const ignore = () => {};

/** Stops the screen from locking, until the function that it returns is called. */
export function keepAwake(): () => void {
	const granted = activateKeepAwakeAsync();
	granted.catch(ignore);
	return () => void granted.then(() => deactivateKeepAwake()).catch(ignore);
}
