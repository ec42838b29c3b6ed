import type { ClaimStorage } from "./platform";

/** A tablet runs one copy of the app. */
export const claimStorage: ClaimStorage = () => {};
