import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import { lockOrientation } from '@/services/device/lockOrientation';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(),
}));

it.each([
  [390, 844, 'PORTRAIT_UP'],
  [956, 440, 'PORTRAIT_UP'],
  [599, 960, 'PORTRAIT_UP'],
  [600, 960, 'LANDSCAPE'],
  [744, 1133, 'LANDSCAPE'],
  [1180, 820, 'LANDSCAPE'],
] as const)('locks a %i × %i screen to %s', async (width, height, expectedLock) => {
  jest.mocked(lockAsync).mockClear();
  await lockOrientation({ width, height });
  expect(jest.mocked(lockAsync).mock.calls).toEqual([[OrientationLock[expectedLock]]]);
});

it('resolves if the OS refuses the lock', async () => {
  jest.mocked(lockAsync).mockRejectedValueOnce(new Error('Unsupported orientation lock'));
  await expect(lockOrientation({ width: 390, height: 844 })).resolves.toBeUndefined();
});
