import type * as Native from './caches';

/** A page can't empty the browser's cache. The server's answer to a sign-out asks for that. */
export const clearCaches: typeof Native.clearCaches = async () => undefined;
