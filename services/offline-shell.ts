/** A tablet has the app installed, so there is nothing to keep. */
export function keepAppOffline(): void {}
