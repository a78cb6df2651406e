import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const notInHermes = "Hermes, which runs the phone app, lacks it.";

const KIND = "/^(source|mirror|lens|prism|filter|slit|crystal|medium|screen|detector)$/";
const kindComparison = {
  selector: `BinaryExpression[right.value=${KIND}]:matches([left.name="kind"], [left.property.name="kind"])`,
  message: "Ask a trait of modules/kinds, such as isSource(element), or use entryFor.",
};

// A word with a capital, or two words. After a template's `${…}`, a capital may go on with a name.
const prose = (start) => String.raw`/${start}[A-Z][a-z]+($|[^\w-])|[a-z]{2} [a-z]{2}/`;
const [PROSE, LATER_PROSE] = [String.raw`(^|[^\w#.-])`, String.raw`[^\w#.-]`].map(prose);
const WORDED_PROP = "/^(alt|aria-label|caption|detail|label|message|placeholder|title)$/";
const FOR_CODE = [
  "ImportDeclaration *",
  "ImportExpression *",
  "ExportNamedDeclaration > Literal",
  "NewExpression[callee.name=/^(Range|Type)?Error$/] *",
  'BinaryExpression[left.name="key"] > Literal',
  'JSXAttribute[name.name="as"] > Literal',
  "Property[key.name=/^(fontFamily|sandbox)$/] > Literal",
  String.raw`TemplateLiteral[quasis.0.value.raw=/^\s*[<@]/] > TemplateElement`,
  "Literal[value=/^</]",
  "Literal[regex]",
].join(", ");
const wordsInCode = [
  "JSXText[value=/[A-Za-z]{2}/]",
  `JSXAttribute[name.name=${WORDED_PROP}] > Literal[value=/^[A-Za-z]{2,}$/]`,
  `Literal[value=${PROSE}]`,
  `TemplateElement:first-child[value.raw=${PROSE}]`,
  `TemplateElement:not(:first-child)[value.raw=${LATER_PROSE}]`,
].map((selector) => ({
  selector: `${selector}:not(${FOR_CODE})`,
  message: "Words that users read come from modules/text. See docs/contributing/text.md.",
}));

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
      "no-restricted-syntax": ["error", kindComparison, ...wordsInCode],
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
    // These hold the keywords of file formats, published data with its citations, and GLSL.
    files: [
      "app/content/designs/*.js",
      "modules/importers/lenses/{exportZemax,readOpticalBench}.js",
      "modules/importers/rayOptics/{oldNames,reading}.js",
      "modules/materials/catalog.js",
      "modules/scheme/{fields,version1}.js",
      "modules/viewer/render/shaders/*.js",
    ],
    rules: { "no-restricted-syntax": ["error", kindComparison] },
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
