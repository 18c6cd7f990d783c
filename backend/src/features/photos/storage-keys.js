import { randomBytes } from "node:crypto";

export const newStorageKey = () => `${randomBytes(16).toString("hex")}.jpg`;

export const isStorageKey = (key) => /^[0-9a-f]{32}\.jpg$/.test(key);
