import { refusal } from "./refusal.js";
import { callDispatch } from "./store/http.js";
import Field from "./ui/Field.js";
import Form from "./ui/Form.js";
import LanguageButtons from "./ui/LanguageButtons.js";
import { useTitle } from "./ui/useTitle.js";
import { useWords } from "./words/useWords.js";

const SignIn = ({ refused, onSignIn }) => {
  const words = useWords();
  useTitle(words.desk.title);
  const signIn = async ({ dispatchKey }) => {
    await callDispatch(dispatchKey, { path: "company" });
    onSignIn(dispatchKey);
  };

  return (
    <main className="sign-in stack">
      <img src="/desk/icon.svg" alt="" width="72" height="72" />
      <h1>{words.desk.title}</h1>
      <Form
        submitLabel={words.signIn.submit}
        onSubmit={signIn}
        initialRefusal={refused && refusal("unauthorized")}
      >
        <Field
          label={words.signIn.key}
          name="dispatchKey"
          type="password"
          autoComplete="current-password"
          autoFocus
          hint={words.signIn.keyHint}
        />
      </Form>
      <LanguageButtons />
    </main>
  );
};

export default SignIn;
