import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";

import { createClient } from "@fourways/dev/client";
import { inRepo } from "@fourways/dev/expo";
import { lastCodeIn } from "@fourways/dev/stand-ins/outbox";

import { createResponseChecker } from "./response-check.js";

/**
 * Starts the production entry point as a process of its own, on a migrated database. `env` adds to
 * its settings or replaces them. If it stops before it listens, this rejects with an error whose
 * message is what it wrote to stderr.
 */
export async function startServerProcess({
  databaseUrl,
  env,
  command: [program, ...args] = [process.execPath, "backend/src/main.js"],
}) {
  const scratch = await mkdtemp(path.join(os.tmpdir(), "fourways-server-"));
  const smsFile = path.join(scratch, "texts.jsonl");
  await writeFile(smsFile, "");

  const child = spawn(program, args, {
    cwd: inRepo(""),
    stdio: ["ignore", "pipe", "pipe"],
    env: {
      PATH: process.env.PATH,
      DATABASE_URL: databaseUrl,
      APP_SECRET: "a secret for the tests, and for nothing else",
      PHOTO_DIR: path.join(scratch, "photos"),
      PROCESSOR_MODULE: "dev/stand-ins/processor/index.js",
      SMS_MODULE: "test/support/sms-module.js",
      SMS_FILE: smsFile,
      PORT: "0",
      ...env,
    },
  });

  let stderr = "";
  child.stderr.on("data", (chunk) => (stderr += chunk));
  const exited = once(child, "close").then(async ([exitCode]) => {
    await rm(scratch, { recursive: true });
    return exitCode;
  });

  const logs = [];
  const lines = createInterface(child.stdout).on("line", (line) => logs.push(JSON.parse(line)));

  async function logged(message) {
    const find = () => logs.find(({ msg }) => msg === message);
    while (!find()) await once(lines, "line");
    return find();
  }

  const { port, pid, exitCode } = await Promise.race([
    logged("listening"),
    exited.then((exitCode) => ({ exitCode })),
  ]);
  if (!port) throw Object.assign(new Error(stderr), { exitCode });

  const apiUrl = `http://127.0.0.1:${port}`;
  const client = (token) => createClient(apiUrl, token, createResponseChecker());

  async function texts() {
    const written = await readFile(smsFile, "utf8");
    return written
      .split("\n")
      .slice(0, -1)
      .map((line) => JSON.parse(line));
  }

  return {
    apiUrl,
    port,
    client,
    texts,
    logs,
    logged,
    /** Signs in as a person does, with the code that was texted. */
    async signIn(phone) {
      const { sent_to } = await client().post("/auth/sign-in", { phone });
      const code = lastCodeIn(await texts(), sent_to);
      const { token, user } = await client().post("/auth/sign-in", { phone, code });
      return { ...client(token), id: user.id, phone };
    },
    /** Resolves to the exit code once the process is gone. */
    kill(signal = "SIGKILL") {
      // A wrapper such as npm can pass on any signal but SIGKILL.
      const target = signal === "SIGKILL" ? pid : child.pid;
      if (child.exitCode === null && child.signalCode === null) process.kill(target, signal);
      return exited;
    },
  };
}
