// Which way the code may import. In each list, a folder may import only those before it.
const SERVER =
  "db http live fleet auth jobs waybills receipts locations reports streets places routing share feed webhooks sockets sweep commands";
const APP =
  "store words services components/ui components/cards components/views screens navigation";

const oneWay = (root, folders) =>
  folders.split(" ").flatMap((folder, index, all) =>
    all.slice(index + 1).map((above) => ({
      target: `${root}/${folder}`,
      from: `${root}/${above}`,
      message: `${above} is above ${folder}.`,
    })),
  );

const apart = (target, from, message) => ({ target, from, message });

const ZONES = [
  ...oneWay("server", SERVER),
  ...oneWay("app/src", APP),
  apart("server/*/**", "server/{app,server,cli}.js", "The entry files put the subjects together."),
  apart(["app/src/store", "app/src/services"], "app/src/components", "The core has no React."),
  apart("app/src/components", ["app/src/screens", "app/src/navigation"], "Screens come above."),
  apart(
    "app/src/components",
    ["commands", "session", "storage", "sync"].map((part) => `app/src/services/${part}`),
    "Hooks call commands on driverApp.",
  ),
  apart(
    ["screens", "components/ui", "components/cards", "components/views"].map(
      (it) => `app/src/${it}`,
    ),
    ["app/src/store", "app/src/services"],
    "A view is fed by its hook, or by props.",
  ),
  apart("app/src/services/!(phone)/**", "app/src/services/phone/**", "Take it from `phone`."),
  apart("server", ["app", "desk", "street-map", "testing"], "The server stands alone."),
  apart(["app/src", "desk", "street-map"], ["server", "demo", "testing"], "Use the server's API."),
  apart("rules", ["app", "demo", "desk", "server", "street-map"], "The rules are pure."),
];

const RULES_BY_NAME = { regex: "^\\.\\./(\\.\\./)*rules/", message: 'Import "@tow/rules".' };
const NO_REACT = {
  regex: "^(react|expo|@react-|@expo/)",
  message: "This also runs in plain Node, and in the location task.",
};

export default [
  { rules: { "no-restricted-imports": ["error", { patterns: [RULES_BY_NAME] }] } },
  {
    files: ["app/src/{store,services,words}/**"],
    ignores: ["app/src/services/phone/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [RULES_BY_NAME, NO_REACT] }] },
  },
  {
    ignores: ["**/test/**"],
    rules: { "import/no-restricted-paths": ["error", { zones: ZONES }] },
  },
];
