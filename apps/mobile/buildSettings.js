const { existsSync } = require("node:fs");
const path = require("node:path");

const ENV_FILE = path.join(__dirname, ".env");

/** Returns INKFERN_API_BASE_URL from the environment or .env, without a trailing slash. */
function readApiBaseUrl({ isRelease }) {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  const value = process.env.INKFERN_API_BASE_URL ?? "";
  const protocols = isRelease ? ["https:"] : ["https:", "http:"];
  if ((isRelease || value) && !protocols.includes(URL.parse(value)?.protocol)) {
    throw new Error(
      `INKFERN_API_BASE_URL must be a URL with the protocol ${protocols.join(" or ")}; got "${value}"`
    );
  }
  return value.replace(/\/$/, "");
}

module.exports = { readApiBaseUrl };
