import { readdirSync } from "node:fs";

import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import globals from "globals";

import { LAYERS } from "./layers.config.js";

const PHONE_CODE = ["mobile/**", "domain/**"];
const REACT_CODE = ["mobile/**", "web/**", "dev/preview/**", "test/app/**"];
const SHIPPED = ["./domain", "./backend", "./mobile", "./web"];

// React Native offers these; every other browser global would fail only on a phone.
const ON_THE_PHONE = new Set([
  ...["AbortController", "FormData", "URL", "URLSearchParams", "WebSocket", "console", "fetch"],
  ...["clearInterval", "clearTimeout", "requestAnimationFrame", "setInterval", "setTimeout"],
]);

// React Native's ARIA props. It ignores every other one.
const PHONE_ARIA_PROPS = [
  ...["busy", "checked", "disabled", "expanded", "hidden", "label", "labelledby", "live", "modal"],
  ...["selected", "valuemax", "valuemin", "valuenow", "valuetext"],
];

const WEB_ONLY_SYNTAX = [
  `JSXAttribute[name.name=/^aria-(?!(${PHONE_ARIA_PROPS.join("|")})$)/]`,
  "JSXAttribute[name.name=/^(className|dataSet|hrefAttrs|onClick|onKeyDown|onMouse.+)$/]",
  "CallExpression[callee.object.name='Platform'] > ObjectExpression > Property[key.name=/^(web|default)$/]",
  "BinaryExpression > Literal[value='web']",
];

// A workspace's name resolves into node_modules, where the path zones below do not look.
const without = (folder, workspaces) => ({
  files: [`${folder}/**`],
  ignores: ["**/__tests__/**"],
  rules: {
    "no-restricted-imports": ["error", { patterns: workspaces.map((name) => `@fourways/${name}`) }],
  },
});

/** One zone for each subdirectory of `root`, which admits only itself and the layers below it. */
function createLayerZones([root, layers]) {
  const entries = readdirSync(new URL(root, import.meta.url), { withFileTypes: true });
  return entries
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => {
      const index = layers.findIndex((layer) => layer.includes(name));
      if (index === -1) throw new Error(`Directory ${root}/${name} is not in layers.config.js.`);
      return {
        target: `./${root}/${name}`,
        from: `./${root}`,
        except: [name, ...layers.slice(0, index).flat()].map((allowed) => `./${allowed}`),
        message: "Import only from a lower layer of layers.config.js.",
      };
    });
}

export default defineConfig([
  globalIgnores([".cache", "**/.expo", "web/dist"]),
  js.configs.recommended,
  expo,
  without("domain", ["dev", "backend", "mobile", "web"]),
  without("backend", ["dev", "mobile", "web"]),
  without("mobile", ["dev", "backend", "web"]),
  without("web", ["dev", "backend"]),
  { files: ["web/src/**/*.{js,jsx}"], languageOptions: { globals: globals.browser } },
  {
    languageOptions: { ecmaVersion: "latest", globals: globals.node },
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      eqeqeq: ["error", "smart"],
      "prefer-const": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "import/named": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-unresolved": "error",
    },
  },
  {
    ignores: REACT_CODE,
    rules: {
      "react-hooks/rules-of-hooks": "off",
      "expo/no-dynamic-env-var": "off",
      "expo/no-env-var-destructuring": "off",
    },
  },
  {
    ignores: ["**/__tests__/**"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...Object.entries(LAYERS).flatMap(createLayerZones),
            { target: SHIPPED, from: ["./dev", "./test", "./bench"] },
            { target: ["./mobile", "./domain"], from: "./backend" },
            { target: ["./backend", "./domain"], from: "./mobile" },
            {
              target: "./web",
              from: "./mobile",
              except: ["./src/design", "./src/services/post-card.js"],
            },
            { target: "./web/src/shared", from: "./web/src", except: ["./shared"] },
            { target: "./backend/src/platform", from: "./backend/src/features" },
            {
              target: ["./mobile/src/components", "./mobile/src/design"],
              from: "./mobile/src",
              except: ["./components", "./design"],
            },
            { target: "./mobile/src/hooks", from: "./mobile/src/screens" },
            {
              target: ["./mobile/src/services", "./mobile/src/state"],
              from: ["./mobile/src/screens", "./mobile/src/hooks"],
            },
            {
              target: ["./mobile/src/screens", "./mobile/src/hooks", "./mobile/src/services"],
              from: "./mobile/src/device",
              message: "Device code reaches the app only as ports.",
            },
          ],
        },
      ],
    },
  },
  {
    files: PHONE_CODE,
    ignores: ["**/__tests__/**"],
    rules: {
      "no-restricted-globals": [
        "error",
        "Buffer",
        ...Object.keys(globals.browser).filter((name) => !ON_THE_PHONE.has(name)),
      ],
      "no-restricted-syntax": [
        "error",
        ...WEB_ONLY_SYNTAX.map((selector) => ({ selector, message: "Only a browser uses it." })),
        {
          selector:
            "JSXOpeningElement[name.name=/^(Pressable|Switch|Slider|Touchable.+)$/] > JSXAttribute[name.name='disabled'][value.expression.callee.name!='Boolean']",
          message: "Wrap it in Boolean(): Android does not enable a view again for undefined.",
        },
      ],
      "no-restricted-properties": [
        "error",
        ...["RelativeTimeFormat", "PluralRules", "ListFormat", "Segmenter"].map((property) => ({
          object: "Intl",
          property,
          message: "Hermes lacks it.",
        })),
        { property: "toSorted", message: "Hermes lacks it." },
      ],
    },
  },
  {
    files: ["mobile/**/__tests__/**", "test/app/**"],
    languageOptions: { globals: globals.jest },
  },
]);
