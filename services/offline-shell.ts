/** False only in a browser on plain HTTP, which offers neither checksums nor a service worker. */
export const isSecurePlace = (): boolean => true;

/** A tablet has the app installed, so there is nothing to keep. */
export function keepAppOffline(): void {}
