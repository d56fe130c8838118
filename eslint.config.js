import expo from "eslint-config-expo/flat.js";
import globals from "globals";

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
    },
  },
  {
    files: ["app/**/*.jest.js", "app/jest.setup.js", "app/test/native/*.js"],
    languageOptions: { globals: globals.jest },
  },
];
