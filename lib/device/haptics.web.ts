/** Browsers refuse to vibrate without a tap, and most cannot. */
export function lightHaptic(): void {}
