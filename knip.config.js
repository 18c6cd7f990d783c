// Knip loads mobile/app.config.js, which throws without API_URL.
process.env.API_URL ??= "https://api.example.com";

// These workspaces export every module by wildcard, which makes each one an entry point.
const LIBRARY = { includeEntryExports: true };

export default {
  workspaces: {
    ".": {
      entry: [
        "test/**/*.{test,spec}.js",
        // Started by path, in child processes.
        "bench/baseline-server.js",
        "bench/support/memory-probe.js",
      ],
      jest: { config: "test/app/jest.config.js" },
      playwright: { config: "test/*/playwright.config.js" },
      // Part of PostgreSQL.
      ignoreBinaries: ["pg_restore"],
      ignoreDependencies: [
        // Hoists version 8, the optional peer of @hookform/resolvers, over ESLint's version 6.
        "ajv",
        // Versioned by expo, and must not be installed directly.
        "expo-modules-core",
      ],
    },
    domain: { ...LIBRARY, entry: "src/**/*.test.js" },
    backend: {
      ...LIBRARY,
      entry: ["src/**/*.test.js", "migrations/*.js"],
      // Its font files are read by path.
      ignoreDependencies: ["@expo-google-fonts/noto-sans"],
    },
    mobile: LIBRARY,
    dev: LIBRARY,
  },
  ignoreIssues: {
    // Loaded by path: a worker thread's module, a migration, and a PROCESSOR_MODULE.
    "backend/migrations/*.js": ["exports"],
    "backend/src/features/receipts/receipt-pdf.js": ["exports"],
    "dev/stand-ins/processor/index.js": ["exports"],
  },
};
