import type { Config } from '../platform/config';
import { codeOf, HostError, reasonOf } from '../platform/errors';

const NOT_WRITABLE = /^(EACCES|EPERM|EROFS|ENOTDIR|EEXIST|ENOENT)$/;
const OUT_OF_SPACE = /^(ENOSPC|EDQUOT)$/;
/** The network's refusals, then PostgreSQL's: connection, password, database and load. */
const DATABASE_REFUSED = /^(E[A-Z_]+|\w*(CERT|SIGNATURE)\w*|08...|28...|3D000|53300|57P03)$/;
const TOO_FEW_RIGHTS = '42501';

/** Why the data could not be opened, as a HostError if the host can put it right. */
export function explainOpening(error: unknown, { dataDir, databaseUrl }: Config): unknown {
  if (!(error instanceof Error) || error instanceof HostError) return error;
  const code = codeOf(error) ?? '';

  if ('path' in error && OUT_OF_SPACE.test(code)) {
    return new HostError(`The disk that holds ${dataDir} is full: free some space.`);
  }
  if ('path' in error && NOT_WRITABLE.test(code)) {
    return new HostError(
      `Folds cannot write to ${dataDir} (${reasonOf(error)}): set FOLDS_DATA_DIR to a folder that it can.`
    );
  }
  if (databaseUrl && code === 'ERR_INVALID_URL') {
    return new HostError(
      'DATABASE_URL is not a valid address. In a password, write # as %23, / as %2F and ? as %3F.'
    );
  }
  if (databaseUrl && code === TOO_FEW_RIGHTS) {
    return new HostError(
      'The account in DATABASE_URL must own its database and be in the role folds_member, ' +
        `as docs/hosting.md shows (${error.message}).`
    );
  }
  // The driver gives no code to a time-out, a dropped connection or a failed TLS or password step.
  if (databaseUrl && (DATABASE_REFUSED.test(code) || /connect|SSL|SASL/i.test(error.message))) {
    return new HostError(
      `Folds cannot use the database in DATABASE_URL: ${error.message || code}.`
    );
  }
  return error;
}

/** Why the server could not listen, as a HostError if the host can put it right. */
export function explainListening(error: unknown, { host, port }: Config): unknown {
  switch (codeOf(error)) {
    case 'EADDRINUSE':
      return new HostError(
        `Port ${port} is in use: stop what is using it, or set PORT to another.`
      );
    case 'EACCES':
      return new HostError(`This account may not listen on port ${port}: set PORT to another.`);
    case 'EADDRNOTAVAIL':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
      return new HostError(`HOST must be an address of this machine, and ${host} is not.`);
    default:
      return error;
  }
}
