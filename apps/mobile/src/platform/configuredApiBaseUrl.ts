/** Replaced with a string literal by babel.config.js. */
declare const INKFERN_API_BASE_URL: string;

/** Empty only in a debug build without the setting. */
export const configuredApiBaseUrl = INKFERN_API_BASE_URL;
