const { existsSync, readdirSync, readFileSync } = require("node:fs");
const { isIP } = require("node:net");
const path = require("node:path");

const NO_KEY = "none";
const LOCAL_DOMAIN = /\.(local|localhost|localdomain|lan|internal|test|home|home\.arpa)\.?$/;
const MODE_ENV_FILE = /^\.env\.(development|production)(\.local)?$/;

/** The generated file into which `expo prebuild` writes each key. */
const MAPS_KEY_FILES = {
  GOOGLE_MAPS_IOS_KEY: "ios/Fourways/AppDelegate.swift",
  GOOGLE_MAPS_ANDROID_KEY: "android/app/src/main/AndroidManifest.xml",
};

function parseMapsKey(value = "") {
  const key = value.trim();
  return key === "" || key.toLowerCase() === NO_KEY ? undefined : key;
}

function readBuildSettings(env) {
  const apiUrl = env.API_URL?.trim().replace(/\/+$/, "");
  if (!/^https?:\/\/\S+$/.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error("Set API_URL to the server's address, like https://api.example.com.");
  }
  return {
    apiUrl,
    appId: env.APP_ID || "com.fourways.roadside",
    buildNumber: env.BUILD_NUMBER || "1",
    iosGoogleMapsApiKey: parseMapsKey(env.GOOGLE_MAPS_IOS_KEY),
    androidGoogleMapsApiKey: parseMapsKey(env.GOOGLE_MAPS_ANDROID_KEY),
  };
}

function findApiUrlError(apiUrl) {
  const { protocol, hostname } = new URL(apiUrl);
  const isPublicName = hostname.includes(".") && !isIP(hostname) && !LOCAL_DOMAIN.test(hostname);
  if (protocol === "https:" && isPublicName) return null;
  return `API_URL must be https:// with a public domain name, but is ${apiUrl}.`;
}

function findMapsKeyError(name, value, projectRoot) {
  if (!value?.trim()) return `${name} must be a key, or "${NO_KEY}" to ship without Google's map.`;

  // The Maps SDK crashes if the JavaScript selects it and the native project has no key.
  const key = parseMapsKey(value);
  const file = path.join(projectRoot, MAPS_KEY_FILES[name]);
  if (!key || !existsSync(file) || readFileSync(file, "utf8").includes(`"${key}"`)) return null;
  return `${name} is not in ${MAPS_KEY_FILES[name]}. Run "npx expo prebuild --clean".`;
}

// The native build embeds the config in a step with no NODE_ENV, which skips these files.
const findEnvFileErrors = (projectRoot) =>
  readdirSync(projectRoot)
    .filter((name) => MODE_ENV_FILE.test(name))
    .map((name) => `${name} is read by only some build steps. Move its settings to .env.`);

/** Throws an error that lists each setting in `env` that a release must not be built with. */
function assertReleaseSettings(env, projectRoot) {
  const errors = [
    findApiUrlError(env.API_URL),
    ...Object.keys(MAPS_KEY_FILES).map((name) => findMapsKeyError(name, env[name], projectRoot)),
    ...findEnvFileErrors(projectRoot),
  ].filter(Boolean);
  if (errors.length > 0) throw new Error(["Invalid release settings:", ...errors].join("\n"));
}

module.exports = { assertReleaseSettings, readBuildSettings };
