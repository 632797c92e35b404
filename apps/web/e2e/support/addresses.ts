/** The browser tests use this port and the two after it, and a database named after it. */
const BASE_PORT = Number(process.env.E2E_PORT ?? 5180);

const databaseUrl = new URL(process.env.TEST_DATABASE_URL ?? "postgresql://127.0.0.1:5432");
databaseUrl.pathname = `inkfern_e2e_${BASE_PORT}`;

export const WEB_URL = `http://127.0.0.1:${BASE_PORT}`;
export const API_URL = `http://127.0.0.1:${BASE_PORT + 1}`;
export const MODEL_URL = `http://127.0.0.1:${BASE_PORT + 2}`;

export const WEB_ENVIRONMENT = { WEB_PORT: String(BASE_PORT), VITE_API_BASE_URL: API_URL };
export const SERVER_ENVIRONMENT = {
  API_PORT: String(BASE_PORT + 1),
  MODEL_PORT: String(BASE_PORT + 2),
  DATABASE_URL: databaseUrl.href,
  // Overrides a real model in server/.env.
  UPSTREAM_BASE_URL: `${MODEL_URL}/v1`
};
