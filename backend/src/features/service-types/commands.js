import { notFound } from "#src/platform/errors";

import { readDefinition } from "./read-definition.js";
import {
  deactivateServiceType,
  findServiceType,
  selectServiceTypes,
  upsertOperatorType,
} from "./service-type-sql.js";

const group = "service-types";

async function requireType(db, code) {
  const type = await findServiceType(db, code.toLowerCase());
  if (!type) throw notFound("service type");
  return type;
}

export const commands = [
  {
    group,
    usage: "list",
    summary: "list every service type",
    async run({ db }, { print }) {
      const types = await selectServiceTypes(db);
      const width = Math.max(...types.map(({ code }) => code.length));
      for (const { code, active, label } of types) {
        print(`${code.padEnd(width)}  ${active ? "active " : "retired"}  ${label}`);
      }
    },
  },
  {
    group,
    usage: "show <code>",
    summary: "print a type as the JSON that put takes",
    async run({ db }, { args: [code], print }) {
      const { active, ...definition } = await requireType(db, code);
      print(JSON.stringify(definition, null, 2));
    },
  },
  {
    group,
    usage: "put <file>",
    summary: "add, replace or bring back a type from a JSON file",
    async run({ db }, { args: [file], print }) {
      const type = await readDefinition(file);
      const isKnown = await findServiceType(db, type.code);
      await upsertOperatorType(db, type);
      print(
        `${isKnown ? "Replaced" : "Added"} ${type.label} (${type.code}). It takes requests now.`,
      );
    },
  },
  {
    group,
    usage: "retire <code>",
    summary: "take no new requests of a type",
    async run({ db }, { args: [code], print }) {
      const type = await requireType(db, code);
      await deactivateServiceType(db, type.code);
      print(`Retired ${type.label} (${type.code}). Its open requests and running jobs carry on.`);
    },
  },
];
