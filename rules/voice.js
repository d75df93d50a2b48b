/** The limit on a spoken purchase, which the phone keeps to and the server checks. */
export const MAX_RECORDING_SECONDS = 30;

export const RECORDINGS_PER_DAY = 100;
