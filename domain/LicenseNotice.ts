/** A licence text and the bundled packages that carry it. */
export interface LicenseNotice {
  packageNames: string[];
  /** An SPDX expression. */
  license: string;
  text: string;
}
