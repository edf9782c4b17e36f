import { spawnSync } from 'node:child_process';

const TIME_ZONES = [
  'America/Los_Angeles',
  'America/Santiago', // Daylight saving time starts and ends at midnight.
  'Asia/Kathmandu', // UTC+05:45.
  'Australia/Brisbane',
];

// Node reads TZ once, so each time zone needs its own process.
for (const timeZone of TIME_ZONES) {
  console.log(`TZ=${timeZone}`);
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('jest/bin/jest'), '\\.zones\\.test\\.', '--selectProjects', 'android'],
    { stdio: 'inherit', env: { ...process.env, TZ: timeZone } },
  );
  if (status !== 0) process.exit(status ?? 1);
}
