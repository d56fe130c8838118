// Text that is written inline would stay in English for everyone.
const WORD = "/[A-Za-z]{2}/";
const READ_OUT =
  "/^(alt|hint|placeholder|text|title|message|label|aria-label|accessibility(Label|Hint)|\\w+(Label|Text|Title))$/";

const TEXTS = [
  `Literal[value=${WORD}]`,
  `TemplateLiteral:has(> TemplateElement[value.raw=${WORD}])`,
];
const SLOT = `:matches(JSXElement, JSXFragment, JSXAttribute[name.name=${READ_OUT}]) > JSXExpressionContainer`;
const SHOWN = [SLOT, `${SLOT} > :matches(ConditionalExpression, LogicalExpression)`];

const SELECTORS = [
  `JSXText[value=${WORD}]`,
  `JSXAttribute[name.name=${READ_OUT}] > Literal[value=${WORD}]`,
  ...SHOWN.map((parent) => `${parent} > :matches(${TEXTS})`),
];

const message = "Put text in the catalogues of words, in every language.";

export default [
  {
    files: ["app/src/**", "desk/**", "street-map/**"],
    ignores: ["**/test/**"],
    rules: {
      "no-restricted-syntax": ["error", ...SELECTORS.map((selector) => ({ selector, message }))],
    },
  },
];
