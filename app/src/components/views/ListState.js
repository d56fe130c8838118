import { useWords } from "../common/useWords.js";
import Placeholder from "./Placeholder.js";

/** What stands in for a list that is loading, could not be loaded, or is empty. */
const ListState = ({ items, hasFailed, words, icon, onRetry }) => {
  const { retry } = useWords();
  if (items?.length > 0) return null;
  if (items) return <Placeholder icon={icon} text={words.empty} />;
  if (!hasFailed) return <Placeholder hint={words.loading} />;
  return (
    <Placeholder icon="cloud-off" text={words.failed} action={{ label: retry, onPress: onRetry }} />
  );
};

export default ListState;
