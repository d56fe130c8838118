// The phone's engine cannot run here, and these compile for it but fail when they are called.
const MISSING_FROM_INTL =
  "DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf";

const message = "Hermes, the phone's engine, lacks it.";

export default [
  {
    files: ["app/index.js", "app/src/**", "rules/**"],
    ignores: ["**/*.web.js", "**/test/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message },
        { object: "crypto", property: "randomUUID", message },
        ...MISSING_FROM_INTL.split(" ").map((property) => ({ object: "Intl", property, message })),
      ],
    },
  },
];
