import type { PermissionResponse } from 'expo';

import type { PermissionState } from '@/services/permission';

type Status = PermissionState['status'];

/** One permission of the simulated operating system. A fake Expo module reports and enforces it. */
export interface FakePermission {
  getResponse: () => PermissionResponse;
  /** Shows the prompt, which the OS does only while the status is `undetermined`. */
  requestAccess: () => PermissionResponse;
  /** Changes the status as the system settings do. */
  setStatus: (status: Status) => void;
}

interface FakePermissionOptions {
  promptResult?: Status;
  onChange?: (status: Status) => void;
}

export function createFakePermission(
  initialStatus: Status = 'granted',
  { promptResult = 'granted', onChange }: FakePermissionOptions = {},
): FakePermission {
  let status = initialStatus;

  function getResponse(): PermissionResponse {
    return {
      status: status as PermissionResponse['status'],
      granted: status === 'granted',
      canAskAgain: status !== 'denied',
      expires: 'never',
    };
  }

  function setStatus(newStatus: Status) {
    status = newStatus;
    onChange?.(status);
  }

  return {
    getResponse,
    setStatus,
    requestAccess() {
      if (status === 'undetermined') setStatus(promptResult);
      return getResponse();
    },
  };
}
