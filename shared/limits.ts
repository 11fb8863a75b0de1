/** Text lengths count code points. */
export const LIMITS = {
  nameLength: 100,
  addressLength: 300,
  directionsLength: 300,
  noteLength: 500,
  reasonLength: 500,
  commentLength: 1000,
  messageLength: 1000,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  minRadiusKm: 1,
  maxRadiusKm: 50,
  /** How far a correction may move a pin from where it was confirmed. */
  pinMoveKm: 2,
  approximatePinMoveKm: 30,
  maxAmountMinor: 1_000_000_000,
  requestBytes: 64 * 1024,
  photoBytes: 10 * 1024 * 1024,
  openBookings: 20,
  openNowBookings: 3,
} as const;

export const codePointCount = (text: string): number => Array.from(text).length;
