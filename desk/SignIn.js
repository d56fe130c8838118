import Field from "./ui/Field.js";
import Form from "./ui/Form.js";
import { callDispatch, KEY_REFUSED } from "./store/http.js";

const SignIn = ({ refused, onSignIn }) => {
  const signIn = async ({ dispatchKey }) => {
    const key = dispatchKey.trim();
    await callDispatch(key, { path: "trucks" });
    onSignIn(key);
  };

  return (
    <main className="sign-in stack">
      <img src="/desk/icon.svg" alt="" width="72" height="72" />
      <h1>Dispatch desk</h1>
      <Form submitLabel="Sign in" onSubmit={signIn} initialError={refused && KEY_REFUSED}>
        <Field
          label="Dispatch key"
          name="dispatchKey"
          type="password"
          autoComplete="current-password"
          autoFocus
          hint="It was shown once, when your company was added to the server."
        />
      </Form>
    </main>
  );
};

export default SignIn;
