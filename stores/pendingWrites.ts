import { registerReloadGuard } from './reloadGuards';

/**
 * Postpones a reload of the app until `write` settles, and returns `write`. A rejection refuses that
 * reload, so that the user can read the error.
 */
export function trackWrite<Result>(write: Promise<Result>): Promise<Result> {
  const unregisterGuard = registerReloadGuard(() => write.then(() => true));
  return write.finally(unregisterGuard);
}
