export interface PermissionState {
  status: 'granted' | 'denied' | 'undetermined';
  /** False if only the system settings can change `status`. */
  canAskAgain: boolean;
  /** The user granted access to a subset of the records. */
  isLimited?: boolean;
}

export interface PermissionGuardedService {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
}
