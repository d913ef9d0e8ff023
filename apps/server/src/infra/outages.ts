const CODES = [
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)$/,
  /^(ENOSPC|EDQUOT|EFBIG|EROFS|EIO)$/,
  /^SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN)/,
  // PostgreSQL: a lost connection, too few resources, a stop or start, an I/O error, a standby that takes no writes.
  /^(08...|53...|57P0.|58030|25006)$/,
  /^S3_/,
];
// node-postgres gives these no code.
const MESSAGES = /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Whether the database, the photo store or the disk failed, so that the same request may work later. */
export function isOutage({ code = '', message }: Error & { code?: string }): boolean {
  return CODES.some((pattern) => pattern.test(code)) || MESSAGES.test(message);
}
