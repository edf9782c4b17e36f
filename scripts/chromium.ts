import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Uses the executable in CHROMIUM_PATH, or else `chromium` on PATH. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--disable-quic'],
  };
}
