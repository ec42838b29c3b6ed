import type { ClaimStorage } from "./platform";

let isHeld = false;

export const claimStorage: ClaimStorage = (onLost) => {
	if (isHeld) return;
	isHeld = true;
	// Plain HTTP has no locks, and no sign-in either. The request settles only when another tab steals the lock.
	navigator.locks
		?.request("storage", { steal: true }, () => new Promise(() => {}))
		.catch(() => {
			isHeld = false;
			onLost();
		});
};
