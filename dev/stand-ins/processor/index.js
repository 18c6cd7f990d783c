import express from "express";

export async function createProcessor() {
  return { pages: express.Router(), close: async () => {} };
}
