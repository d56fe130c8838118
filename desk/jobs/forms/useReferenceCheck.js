import { useAskFirst } from "../../ui/Question.js";
import { useWords } from "../../words/useWords.js";

/** Returns a function that calls `send(body)`, asking first if an open job has its reference. */
export const useReferenceCheck = () => {
  const { form: words } = useWords();
  const askFirst = useAskFirst();
  return (body, send) =>
    send({ ...body, ifReferenceFree: true }).catch(async (refused) => {
      if (refused.code !== "reference_open") throw refused;
      await askFirst(words.referenceOpen(body.reference));
      return send(body);
    });
};
