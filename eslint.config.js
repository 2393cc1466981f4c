const { readdirSync } = require("node:fs");
const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  ["app"],
  ["features"],
  ["components"],
  ["hooks"],
  ["store", "services"],
  ["db"],
  ["domain", "theme", "i18n", "data", "navigation", "lib"],
];

function getSourcePath(directory) {
  return `./src/${directory}`;
}

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(getSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(getSourcePath),
  message: "A layer must not import from a higher layer.",
}));

const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `./src/features/${feature}`,
  from: "./src/features",
  except: [`./${feature}`],
  message: "A feature must not import from another feature.",
}));

const devZone = {
  target: ["./src", "./index.ts"],
  from: ["./dev", "./tests"],
  message: "Production code must not import development code.",
};

const DATE_FNS_INDEX = {
  name: "date-fns",
  message: "Import from date-fns/<function>: Metro bundles every export of the index.",
};

const HERMES_MESSAGE = "Hermes does not implement this API.";
const PROPERTIES_MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "PluralRules" },
];
const ITERATOR_HELPER_SELECTOR =
  "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/]" +
  "[object.arguments.length=0][property.name!='next']";

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios"]),
  expoConfig,
  {
    rules: {
      "no-nested-ternary": "error",
      "import/no-unresolved": ["error", { ignore: ["^@(dev|tests)/"] }],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["index.ts", "{src,dev}/**/*.{ts,tsx}"],
    ignores: ["**/*.test.*"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: [...layerZones, ...featureZones, devZone] }],
      "no-restricted-imports": ["error", { paths: [DATE_FNS_INDEX] }],
      "no-restricted-globals": ["error", { name: "crypto", message: HERMES_MESSAGE }],
      "no-restricted-properties": [
        "error",
        ...PROPERTIES_MISSING_IN_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ["src/domain/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { paths: [DATE_FNS_INDEX], patterns: ["react*", "expo*", "@/i18n*"] },
      ],
    },
  },
]);
