// A quota or a limit on a file's size counts too. SQLite calls those a failed write, and PostgreSQL
// names them only in words.
const DISK_FULL = /^(SQLITE_FULL|SQLITE_IOERR_(SHMSIZE|WRITE)|ENOSPC|EDQUOT|EFBIG|53100)$/;
const NO_MORE_ALLOWED = /^could not .*: (File too large|Disk quota exceeded)$/;
// The network's codes, then PostgreSQL's for a lost connection, a restart and too many clients.
const OUT_OF_REACH =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|08\w+|57P0\d|53300|SQLITE_BUSY)$/;
// The driver's own errors have no code.
const CONNECTION_LOST = /Connection terminated|when trying to connect|is not queryable/;

export const isDiskFull = (error) =>
  DISK_FULL.test(error.code) || NO_MORE_ALLOWED.test(error.message);

export const isOutOfReach = (error) =>
  OUT_OF_REACH.test(error.code) || CONNECTION_LOST.test(error.message);

/** Why the database failed, in words for whoever runs the server. */
export const reasonFor = (error) => {
  if (isDiskFull(error)) return "the disk is full.";
  return isOutOfReach(error)
    ? `it does not answer (${error.code ?? error.message}).`
    : error.message;
};
