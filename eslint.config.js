import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import prettier from "eslint-config-prettier";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const APP = ["{mobile,dev/web,dev/phone,dev/stand-ins/device}/**/*.{ts,tsx}"];
const TESTS = ["**/*.test.{ts,tsx}", "server/test/**", "mobile/test/**", "e2e/**"];

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", ".cache", "dev/web/public", "test-results"]),
  js.configs.recommended,
  {
    files: APP,
    extends: [expo],
    // The compiler checks imports, and far faster.
    rules: Object.fromEntries(
      [
        "no-unresolved",
        "namespace",
        "named",
        "default",
        "export",
        "no-named-as-default",
        "no-named-as-default-member",
        "no-duplicates",
      ].map((rule) => [`import/${rule}`, "off"]),
    ),
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescript.configs.strictTypeChecked, typescript.configs.stylisticTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-confusing-void-expression": "off",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
      eqeqeq: "error",
      "no-duplicate-imports": "error",
    },
  },
  {
    files: ["{common,server,mobile}/src/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-globals": ["error", { name: "__DEV__", message: "Hand it in from dev/." }],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "Take the time from the clock that is handed in.",
        },
        { selector: "Identifier[name='NODE_ENV']", message: "Hand it in from dev/." },
      ],
    },
  },
  {
    // These read typed arrays in hot loops, at indexes that their own tables guarantee.
    files: ["server/src/{transit,search,feeds/gtfs}/**"],
    rules: { "@typescript-eslint/no-non-null-assertion": "off" },
  },
  {
    files: TESTS,
    extends: [typescript.configs.disableTypeChecked],
    // Playwright reads a fixture's needs from its first parameter, even when there are none.
    rules: { "no-empty-pattern": "off" },
  },
  {
    files: ["**/*.{js,cjs}"],
    languageOptions: {
      globals: {
        URL: "readonly",
        module: "writable",
        require: "readonly",
        process: "readonly",
        __dirname: "readonly",
        jest: "readonly",
      },
    },
  },
  prettier,
);
