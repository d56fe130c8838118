import expo from "eslint-config-expo/flat.js";
import globals from "globals";
import hermes from "./scripts/lint/hermes.js";
import imports from "./scripts/lint/imports.js";
import inlineText from "./scripts/lint/inlineText.js";

export default [
  {
    ignores: ["dist", "test-results", "app/generated", "app/android", "app/ios", "app/.expo"],
  },
  ...expo,
  {
    languageOptions: { ecmaVersion: "latest", globals: globals.node },
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      // Its resolver does not read package "exports"; the bundlers and the tests check imports.
      "import/no-unresolved": "off",
      "import/no-named-as-default-member": "off",
      "import/no-named-as-default": "off",
      // It warns of what the React Compiler cannot optimise, and nothing here is compiled by it.
      "react-hooks/incompatible-library": "off",
    },
  },
  ...imports,
  ...hermes,
  ...inlineText,
  {
    files: ["app/**/*.jest.js", "app/jest.setup.js", "app/test/native/*.js"],
    languageOptions: { globals: globals.jest },
  },
];
