import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const notInHermes = "Hermes, which runs the phone app, lacks it.";

const KIND = "/^(source|mirror|lens|prism|filter|slit|crystal|medium|screen|detector)$/";
const kindComparison = {
  selector: `BinaryExpression[right.value=${KIND}]:matches([left.name="kind"], [left.property.name="kind"])`,
  message: "Ask a trait of modules/kinds, such as isSource(element), or use entryFor.",
};

export default defineConfig([
  globalIgnores(["dist/", "build/", "**/.expo/", "test-results/"]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 2025 },
    rules: {
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: notInHermes },
        { object: "Object", property: "groupBy", message: notInHermes },
        { object: "Map", property: "groupBy", message: notInHermes },
        { object: "Alert", property: "alert", message: "It does nothing on web. Use Dialog." },
      ],
    },
  },
  {
    files: ["app/**", "modules/**", "index.js"],
    rules: {
      "no-console": "error",
      "no-restricted-syntax": ["error", kindComparison],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ["./app", "./modules", "./index.js"], from: ["./dev", "./tests"] },
            { target: "./modules", from: "./app" },
            { target: "./app", from: "./app/content/index.js" },
            { target: "./app/store", from: ["./app/hooks", "./app/components", "./app/screens"] },
            { target: "./app/hooks", from: ["./app/components", "./app/screens"] },
            { target: "./app/components", from: "./app/screens" },
          ],
        },
      ],
    },
  },
  {
    files: ["modules/**", "app/content/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo", "expo-*"] }],
    },
  },
  {
    // babel.config.cjs copies these exports once, so each must be final when its file has run.
    files: ["modules/**"],
    rules: { "import/no-cycle": "error", "import/no-mutable-exports": "error" },
  },
  {
    files: ["scripts/**", "tests/**", "**/*.config.{js,cjs}"],
    languageOptions: { globals: globals.node },
  },
  { files: ["tests/screens/**"], languageOptions: { globals: globals.jest } },
]);
