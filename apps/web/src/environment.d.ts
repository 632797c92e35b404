interface ImportMetaEnv {
  /** Validated when Vite starts. */
  readonly VITE_API_BASE_URL: string;
}
