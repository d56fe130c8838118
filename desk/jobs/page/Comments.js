import { useAccess } from "../../store/access.js";
import { api } from "../../store/api.js";
import Loaded from "../../ui/Loaded.js";
import Section from "../../ui/Section.js";
import { useWords } from "../../words/useWords.js";
import CommentForm from "./CommentForm.js";
import Thread from "./Thread.js";
import { useMarkRead } from "./useMarkRead.js";

const Comments = ({ job, messageRef }) => {
  const words = useWords();
  const comments = api.useCommentsQuery(job.id);
  const mayWrite = useAccess("dispatch");
  const { threadRef, markAllRead } = useMarkRead(job, mayWrite ? comments.data : undefined);

  return (
    <Section title={words.comments.title}>
      <div className="stack" onClick={markAllRead} onKeyDown={markAllRead}>
        <Loaded queries={[comments]}>
          <div ref={threadRef}>
            <Thread job={job} comments={comments.data} />
          </div>
        </Loaded>
        {mayWrite && <CommentForm job={job} comments={comments.data} messageRef={messageRef} />}
      </div>
    </Section>
  );
};

export default Comments;
