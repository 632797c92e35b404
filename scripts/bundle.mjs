// Builds the release JavaScript of all three hosts, and runs the native checks that need no SDK.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "..");
const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile");
const WEB_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/web");
const PLATFORMS = ["ios", "android"];
const UNREACHABLE_API_BASE_URL = "https://api.inkfern.invalid";
const HERMES_BINARIES = {
  linux: "linux64-bin/hermesc",
  darwin: "osx-bin/hermesc",
  win32: "win64-bin/hermesc.exe"
};
const DEVELOPMENT_MODULE = /^(apps|packages)\/[^/]+\/(.+\/)?(dev|test|e2e)\/|\.test\.tsx?$/;

const require = createRequire(path.join(MOBILE_DIRECTORY, "package.json"));

function resolveInPackage(packageName, relativePath) {
  const directory = require.resolve
    .paths(packageName)
    .map(modulesDirectory => path.join(modulesDirectory, packageName))
    .find(fs.existsSync);
  if (!directory) throw new Error(`The package ${packageName} is not installed; run npm ci`);
  return path.join(directory, relativePath);
}

/** Returns the standard output. A failure throws with the script's standard error. */
function runPackageScript(packageName, scriptPath, args, cwd = MOBILE_DIRECTORY) {
  const command = [resolveInPackage(packageName, scriptPath), ...args];
  return execFileSync(process.execPath, command, {
    cwd,
    encoding: "utf8",
    stdio: "pipe",
    maxBuffer: Infinity
  });
}

function configureApiBaseUrl(directory, variableName) {
  const envFile = path.join(directory, ".env");
  if (fs.existsSync(envFile)) process.loadEnvFile(envFile);
  if (process.env[variableName]) return;
  process.env[variableName] = UNREACHABLE_API_BASE_URL;
  console.log(`${variableName} is not set: this build reaches no server and is only a check.`);
}

function assertOnlyReleaseModules(sourceMapPath) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, "utf8"));
  const modules = sources
    .map(source => path.resolve(path.dirname(sourceMapPath), source))
    .map(source => path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, "/"))
    .filter(source => !source.includes("node_modules/"));
  const developmentModules = modules.filter(source => DEVELOPMENT_MODULE.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`${sourceMapPath} lists development modules: ${developmentModules.join(", ")}`);
  }
}

function reportOutput(filePath) {
  const kilobyteCount = Math.ceil(fs.statSync(filePath).size / 1000);
  console.log(`${path.relative(ROOT_DIRECTORY, filePath)}: ${kilobyteCount} kB`);
}

function checkAutolinking() {
  const { project, dependencies } = JSON.parse(
    runPackageScript("react-native", "cli.js", ["config"])
  );
  const nativePackages = Object.keys(require("./package.json").dependencies).filter(name =>
    fs
      .readdirSync(resolveInPackage(name, "."))
      .some(fileName => fileName.endsWith(".podspec") && name !== "react-native")
  );
  for (const platform of PLATFORMS) {
    if (!project[platform]) throw new Error(`Autolinking found no ${platform} project`);
    const unlinkedPackages = nativePackages.filter(
      name => !dependencies[name]?.platforms[platform]
    );
    if (unlinkedPackages.length > 0) {
      throw new Error(`Autolinking on ${platform} misses ${unlinkedPackages.join(", ")}`);
    }
  }
  console.log(`Autolinking: ${nativePackages.length} native libraries on both platforms`);
}

function buildMobile(platform) {
  const outputDirectory = path.join(MOBILE_DIRECTORY, "dist", platform);
  const bundlePath = path.join(outputDirectory, "index.js");
  const bytecodePath = path.join(outputDirectory, "index.hbc");
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  const codegenArguments = ["-p", ".", "-t", platform, "-o", path.join(outputDirectory, "codegen")];
  runPackageScript("react-native", "scripts/generate-codegen-artifacts.js", codegenArguments);
  runPackageScript("react-native", "cli.js", [
    "bundle",
    `--platform=${platform}`,
    "--entry-file=index.js",
    "--dev=false",
    "--minify=false",
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`
  ]);
  assertOnlyReleaseModules(`${bundlePath}.map`);

  const compilerPath = resolveInPackage(
    "hermes-compiler",
    `hermesc/${HERMES_BINARIES[process.platform]}`
  );
  execFileSync(compilerPath, ["-O", "-w", "-emit-binary", "-out", bytecodePath, bundlePath]);
  reportOutput(bytecodePath);
}

function buildWeb() {
  runPackageScript("vite", "bin/vite.js", ["build"], WEB_DIRECTORY);
  const assetDirectory = path.join(WEB_DIRECTORY, "dist/assets");
  for (const name of fs.readdirSync(assetDirectory).filter(name => name.endsWith(".js"))) {
    assertOnlyReleaseModules(path.join(assetDirectory, `${name}.map`));
    reportOutput(path.join(assetDirectory, name));
  }
}

configureApiBaseUrl(MOBILE_DIRECTORY, "INKFERN_API_BASE_URL");
configureApiBaseUrl(WEB_DIRECTORY, "VITE_API_BASE_URL");
checkAutolinking();
PLATFORMS.forEach(buildMobile);
buildWeb();
