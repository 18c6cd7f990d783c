import { once } from "node:events";
import { cp, mkdir, mkdtemp, readFile, rm } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { text } from "node:stream/consumers";
import { after } from "node:test";

import { inRepo, spawnExpo } from "@fourways/dev/expo";

const EXPO_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve("expo/package.json"));
const PREBUILD_INPUTS = ["app.config.js", "assets", "config", "index.js", "package.json"];

/** Copies mobile/'s config to a directory that is inside the repo, so that packages resolve. */
async function copyProject() {
  await mkdir(inRepo(".cache"), { recursive: true });
  const directory = await mkdtemp(inRepo(".cache/native-"));
  after(() => rm(directory, { recursive: true }));
  for (const name of PREBUILD_INPUTS) {
    await cp(inRepo(`mobile/${name}`), path.join(directory, name), { recursive: true });
  }
  return directory;
}

/** Rejects with the command's stderr if it fails. */
export async function runExpo(directory, args, env) {
  const expo = spawnExpo("mobile", args, {
    cwd: directory,
    env,
    stdio: ["ignore", "ignore", "pipe"],
  });
  const [stderr, [exitCode]] = await Promise.all([text(expo.stderr), once(expo, "exit")]);
  if (exitCode !== 0) throw new Error(stderr);
}

/** Runs `expo prebuild` for `platform` ("ios", "android" or "all") in a temporary copy. */
export async function generateNativeProject(platform, env) {
  const directory = await copyProject();
  const template = path.join(EXPO_DIRECTORY, "template.tgz");
  await runExpo(
    directory,
    ["prebuild", "-p", platform, "--no-install", "--template", template],
    env,
  );
  return { directory, readFile: (file) => readFile(path.join(directory, file), "utf8") };
}
