import type { PermissionGuardedService } from '@/services/permission';

// TODO: implement.
export type ContactsSource = PermissionGuardedService;
