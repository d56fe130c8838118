import { useWords } from "../../common/useWords.js";
import QuestionDialog from "./QuestionDialog.js";

const SignOutDialog = ({
  hasTruck,
  hasJob,
  isDutyElsewhere,
  unsent,
  offers,
  error,
  onSignOut,
  onClose,
}) => {
  const { settings: words } = useWords();
  const choice = (label, look, options) => ({ label, look, onPress: () => onSignOut(options) });

  const question = () => {
    if (isDutyElsewhere) {
      const choices = [
        choice(words.signOut, "solid", { endDuty: false }),
        choice(words.signOutAndEnd, "outline", { endDuty: true }),
      ];
      return { text: words.signOutElsewhere, choices };
    }
    const text = hasJob ? words.signOutOnJob : words.signOutText;
    if (hasJob || !hasTruck) return { text, choices: [choice(words.signOut, "solid", {})] };
    const detachToo = choice(words.signOutAndDetach, "solid", { detach: true });
    return { text, choices: [detachToo, choice(words.signOut, "outline", {})] };
  };

  return (
    <QuestionDialog
      title={words.signOutTitle}
      {...question()}
      warnings={[...offers, unsent.total > 0 && words.signOutUnsent(unsent)]}
      error={error}
      closeLabel={words.stay}
      onClose={onClose}
    />
  );
};

export default SignOutDialog;
