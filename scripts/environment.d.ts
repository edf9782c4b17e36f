declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    E2E_BASE_URL?: string;
    E2E_PORT?: string;
    WEEKLEAF_CONTACT_NOTES?: string;
  }
}
