import { WORDS } from "../../words.js";
import Placeholder from "./Placeholder.js";

/** What stands in for a list that is loading, could not be loaded, or is empty. */
const ListState = ({ items, hasFailed, words, icon, onRetry }) => {
  if (items?.length > 0) return null;
  if (items) return <Placeholder icon={icon} text={words.empty} />;
  if (!hasFailed) return <Placeholder />;
  return (
    <Placeholder
      icon="cloud-off"
      text={words.failed}
      action={{ label: WORDS.retry, onPress: onRetry }}
    />
  );
};

export default ListState;
