import { pathToFileURL } from "node:url";

import { invalid } from "./errors.js";

/** Loads the port that the operator supplies as the module named by `env[setting]`. */
export async function loadOperatorModule(env, setting) {
  if (!env[setting]) throw invalid({ [setting]: `${setting} is required.` });
  const { default: create } = await import(pathToFileURL(env[setting]));
  return create(env);
}
