import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";

const FEATURES = [
  "accounts",
  "bookings",
  "catalog",
  "chat",
  "coupons",
  "emergency",
  "geo",
  "notices",
  "payments",
  "providers",
  "rewards",
  "settings",
  "takings",
].map((feature) => `server/${feature}`);

/** Top floor first. Code imports from its own floor and those below. */
const APP_FLOORS = [["app"], ["components"], ["hooks"], ["lib"], ["constants"]];
const SERVER_FLOORS = [
  ["server/cli", "server/demo"],
  ["server/start-server.ts"],
  ["server/http", "server/socket", "server/worker"],
  ["server/workflows"],
  ["server/dispatch"],
  FEATURES,
  ["server/db", "server/events", "server/clock.ts", "server/failure.ts"],
  ["drizzle"],
];
const APP = APP_FLOORS.flat();
const SERVER = ["server", "drizzle"];

const downOnly = (floors) =>
  floors.slice(1).map((target, at) => ({
    target,
    from: floors.slice(0, at + 1).flat(),
    message: "Imports run down only.",
  }));

const zones = [
  ...downOnly(APP_FLOORS),
  ...downOnly(SERVER_FLOORS),
  ...FEATURES.map((target) => ({
    target,
    from: FEATURES.filter((other) => other !== target),
    message: "Features never import each other. Join them in a workflow.",
  })),
  {
    target: ["app", "components", "hooks"],
    from: "lib/api/index.ts",
    message: "Call the resource's module in lib/data.",
  },
  {
    target: [...APP, "shared"],
    from: SERVER,
    message: "Only the server may import the server.",
  },
  {
    target: [...SERVER, "shared"],
    from: APP,
    message: "Only the app may import the app.",
  },
  {
    target: [...APP, ...SERVER, "shared"],
    from: ["tests", "scripts"],
    message: "Tests and scripts are not shipped.",
  },
];

export default defineConfig([
  globalIgnores([
    "dist",
    "data",
    ".expo",
    "ios",
    "android",
    "test-results",
    "playwright-report",
  ]),
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones },
      ],
      // These misread CommonJS packages such as pg, and TypeScript checks the same.
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/namespace": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["tests/**"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: APP.map((folder) => `${folder}/**`),
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "Property[key.name=/^(margin|padding|border)(Top|Bottom)?(Left|Right)/]",
          message: "Use Start or End, which follow the language's direction.",
        },
      ],
    },
  },
  {
    // These rules are for code that Metro bundles.
    files: ["server/**", "scripts/**", "tests/**"],
    rules: {
      "expo/no-dynamic-env-var": "off",
      "expo/no-env-var-destructuring": "off",
    },
  },
  {
    // It imports the build's output, which may not exist yet.
    files: ["bin/**"],
    rules: { "import/no-unresolved": "off" },
  },
  {
    // Playwright's fixtures call a function named `use`.
    files: ["tests/browser/**"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
]);
