// Starts the API, Celery, the stand-in model, Metro and the web app, and stops them together.
import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";
import concurrently from "concurrently";

const rootDirectory = fileURLToPath(new URL("..", import.meta.url));
const serverDirectory = `${rootDirectory}server`;
const {
  API_PORT = "5050",
  MODEL_PORT = "5051",
  WEB_PORT = "5173",
  METRO_PORT = "8081"
} = process.env;
const apiUrl = `http://127.0.0.1:${API_PORT}`;

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function runPython(...pythonArguments) {
  const options = { cwd: serverDirectory, encoding: "utf8" };
  return spawnSync("poetry", ["run", "python", ...pythonArguments], options);
}

function checkPrerequisites() {
  const packages = runPython("-c", "import flask");
  if (packages.error) exitWithMessage("Poetry is missing: install it with `pipx install poetry`.");
  if (packages.status !== 0) {
    exitWithMessage("The server's packages are missing: run `poetry -C server install`.");
  }
  const services = runPython("-m", "dev.prerequisites");
  if (services.status !== 0) exitWithMessage(services.stderr.trim());
}

checkPrerequisites();

console.log(`Inkfern
  Web app         http://127.0.0.1:${WEB_PORT}
  API             ${apiUrl}
  Stand-in model  http://127.0.0.1:${MODEL_PORT}/v1
  Metro           http://127.0.0.1:${METRO_PORT} (then: npm run ios, or npm run android)

Sign in as free@inkfern.test, pro@inkfern.test or any address. The code appears below.
Ctrl+C stops everything.
`);

const serverOptions = {
  cwd: serverDirectory,
  env: { API_PORT, MODEL_PORT, PYTHONUNBUFFERED: "1" }
};
const { result } = concurrently(
  [
    { name: "api", command: "poetry run python -m dev", ...serverOptions },
    { name: "jobs", command: "poetry run python -m dev.worker", ...serverOptions },
    { name: "model", command: "poetry run python -m dev.model", ...serverOptions },
    {
      name: "metro",
      command: `npm start -s -w @inkfern/mobile -- --port ${Number(METRO_PORT)} --no-interactive`
    },
    {
      name: "web",
      command: "npm run -s dev -w @inkfern/web",
      env: { WEB_PORT, VITE_API_BASE_URL: apiUrl }
    }
  ],
  {
    cwd: rootDirectory,
    prefix: "name",
    prefixColors: ["auto"],
    killOthersOn: ["failure", "success"]
  }
);
await result.catch(() => {
  process.exitCode = 1;
});
