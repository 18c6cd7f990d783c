import { pathToFileURL } from "node:url";

import { blaming } from "./settings.js";

// Any one method of a nested list is enough.
const METHODS = {
  SMS_MODULE: ["send"],
  PROCESSOR_MODULE: [
    ["startCardEntry", "startHostedEntry"],
    ...["saveMethod", "removeMethod"],
    ...["authorize", "capture", "void", "lookup", "refund"],
    ...["startPayoutSetup", "lookupPayoutAccount", "payOut", "lookupPayout"],
  ],
};

/** Loads the port that the operator supplies as the module named by `env[setting]`. */
export async function loadOperatorModule(env, setting) {
  if (!env[setting]) throw new Error(`${setting} is required.`);

  return blaming(setting, async () => {
    const { default: create } = await import(pathToFileURL(env[setting]));
    if (typeof create !== "function") throw new Error("its default export is not a function");

    const port = await create(env);
    const missing = METHODS[setting]
      .map((entry) => [entry].flat())
      .filter((methods) => methods.every((method) => typeof port?.[method] !== "function"))
      .map((methods) => methods.join(" or "));
    if (missing.length > 0) throw new Error(`it lacks ${missing.join(", ")}`);
    return port;
  });
}
