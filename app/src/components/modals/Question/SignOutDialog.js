import { WORDS } from "../../../words.js";
import QuestionDialog from "./QuestionDialog.js";

const words = WORDS.settings;

const SignOutDialog = ({ hasTruck, hasJob, unsent, error, onSignOut, onClose }) => {
  const canDetach = hasTruck && !hasJob;
  const detachToo = { label: words.signOutAndDetach, onPress: () => onSignOut({ detach: true }) };
  const signOutOnly = {
    label: words.signOut,
    look: canDetach ? "outline" : "solid",
    onPress: () => onSignOut({ detach: false }),
  };
  return (
    <QuestionDialog
      title={words.signOutTitle}
      text={hasJob ? words.signOutOnJob : words.signOutText}
      warning={unsent.total > 0 ? words.signOutUnsent(unsent) : null}
      error={error}
      choices={canDetach ? [detachToo, signOutOnly] : [signOutOnly]}
      closeLabel={words.stay}
      onClose={onClose}
    />
  );
};

export default SignOutDialog;
