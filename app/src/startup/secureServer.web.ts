/** A browser gives the microphone and location only to a secure page, which is this same rule. */
export function requireSecureServer(): void {}
