import { CANCEL_REQUEST_PREFIX, isCancelRequest } from "@tow/rules";

/** What a comment says, without the prefix that marks it for other programs. */
export const textOf = (comment, words) => {
  if (comment.system) return words.systemComment(comment.system) ?? comment.body;
  if (!isCancelRequest(comment)) return comment.body;
  return comment.body.slice(CANCEL_REQUEST_PREFIX.length).trim();
};
