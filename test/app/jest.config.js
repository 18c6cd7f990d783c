import { fileURLToPath } from "node:url";

// Keeps Node's fetch in place of Expo's native one, so that screens reach the real API.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const here = (path) => fileURLToPath(new URL(path, import.meta.url));

const UNCOMPILED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "lucide-react-native",
  "@shopify/flash-list",
  "@likashefqet",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: here("../.."),
  roots: [here(".")],
  resolver: "react-native-worklets/jest/resolver",
  setupFilesAfterEnv: [here("support/remove-expo-go.js"), here("support/native-modules.js")],
  transform: {
    "\\.[jt]sx?$": babelFor(platform),
    "\\.mjs$": babelFor(platform),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
    "/plugin/",
  ],
});

const babelFor = (platform) => [
  "babel-jest",
  {
    presets: ["babel-preset-expo"],
    plugins: [here("support/require-context-plugin.cjs")],
    caller: { name: "metro", bundler: "metro", platform },
  },
];

export default {
  projects: ["ios", "android"].map(project),
  globalSetup: here("support/start-server.mjs"),
  globalTeardown: here("support/stop-server.mjs"),
  transform: {},
  // The query cache keeps timers that run for days.
  forceExit: true,
  testTimeout: 240_000,
  // Each test clears the market of the one server.
  maxWorkers: 1,
};
