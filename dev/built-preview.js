import { once } from "node:events";

import express from "express";

import { inRepo, spawnExpo } from "./expo.js";

const BUILD_DIR = inRepo(".cache/preview");

export async function buildPreview() {
  const expo = spawnExpo("dev/preview", ["export", "--platform", "web", "--output-dir", BUILD_DIR]);
  const [exitCode] = await once(expo, "exit");
  if (exitCode !== 0) throw new Error("The preview did not build.");
}

/** The stack's `preview`, from the last build. */
export const builtPreview = () => [
  express.static(BUILD_DIR),
  (_req, res) => res.sendFile("index.html", { root: BUILD_DIR }),
];
