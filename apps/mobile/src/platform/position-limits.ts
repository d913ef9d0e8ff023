export const POSITION_TIMEOUT_MS = 10_000;

/** A position of this age is as good as a new one. */
export const RECENT_POSITION_MS = 60_000;
