import { consoleTransport, logger } from 'react-native-logs';

const log = logger.createLogger({ severity: 'warn', transport: consoleTransport });

/** Logs only the error's name and code: its message may quote diary text. */
export const logFailure = (operationName, error) => {
  log.warn(`${operationName} failed: ${[error.name, error.code].filter(Boolean).join(' ')}`);
};
