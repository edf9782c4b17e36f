import type { LicenseNotice } from '@/domain/LicenseNotice';

export type PackageLicense = Omit<LicenseNotice, 'packageNames'> & { packageName: string };

/** One entry per package, sorted by name. The table is not evaluated before the first call. */
export function loadPackageLicenses(): PackageLicense[] {
  return (require('@/assets/data/licenses.json') as LicenseNotice[])
    .flatMap(({ packageNames, ...notice }) =>
      packageNames.map((packageName) => ({ ...notice, packageName })),
    )
    .sort((a, b) => (a.packageName < b.packageName ? -1 : 1));
}
