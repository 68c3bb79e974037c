const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

/** Top to bottom. A folder imports only from those below it. */
const LAYERS = [
  "app",
  "components",
  "hooks",
  "stores",
  "jobs",
  "db",
  "platform",
  "lib",
  "constants",
];

const DEVICE = ["expo", "expo-*", "react-native", "react-native-*"];
const ALSO_BANNED = {
  app: ["@/jobs/*", "@/db/*"],
  components: ["@/jobs/*", "@/db/*"],
  jobs: ["react", ...DEVICE],
  db: ["react", "react-native"],
  lib: ["react", ...DEVICE],
  constants: ["react", ...DEVICE],
};

const KIT_ONLY = {
  name: "react-native",
  importNames: ["Pressable", "FlatList"],
  allowTypeImports: true,
  message: "Use the kit's, which guard against double taps and shared keys.",
};

const layerRules = LAYERS.map((layer, depth) => ({
  files: [`${layer}/**`],
  ignores: ["**/__tests__/**"],
  rules: {
    "no-console": "error",
    "no-restricted-imports": [
      "error",
      {
        paths: layer === "components" ? [KIT_ONLY] : [],
        patterns: [
          {
            group: [
              ...LAYERS.slice(0, depth).map((above) => `@/${above}/*`),
              ...(ALSO_BANNED[layer] ?? []),
              "@/test/*",
            ],
            message: `${layer}/ may not import this: see docs/architecture.md.`,
          },
          { regex: "^\\.\\./", message: "Leave a folder by the @/ alias." },
          {
            regex: "^lucide-react-native$",
            message: "Import icons singly: the root doubles the bundle.",
            allowTypeImports: true,
          },
        ],
      },
    ],
  },
}));

module.exports = defineConfig([
  { ignores: ["dist", "build", ".expo", "android", "ios", "test-results"] },
  expo,
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      // Both misread libraries whose default export repeats its named ones.
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["*.config.js", "plugins/**", "test/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  ...layerRules,
  {
    files: ["lib/**"],
    ignores: ["**/__tests__/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[property.name='now'][object.name=/^(Date|performance)$/], :matches(NewExpression[callee.name='Date'], CallExpression[callee.name='dayjs'])[arguments.length=0]",
          message: "lib/ reads no clock: take the time as an argument.",
        },
      ],
    },
  },
]);
