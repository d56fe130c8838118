import { useWords } from "../../common/useWords.js";
import QuestionDialog from "./QuestionDialog.js";

const SignOutDialog = ({ hasTruck, hasJob, unsent, error, onSignOut, onClose }) => {
  const { settings: words } = useWords();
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
      warnings={[unsent.total > 0 && words.signOutUnsent(unsent)]}
      error={error}
      choices={canDetach ? [detachToo, signOutOnly] : [signOutOnly]}
      closeLabel={words.stay}
      onClose={onClose}
    />
  );
};

export default SignOutDialog;
