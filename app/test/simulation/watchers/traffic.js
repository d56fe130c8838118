/** Holds each receipt against what the phone has written, and looks for secrets in what it is sent. */
export const watchTraffic = ({ ledger }, { phone }) => {
  const stored = new Set();
  const find = (id) => ledger.messages.find((message) => message.id === id);

  phone.storage.onWrite = (text) =>
    ledger.messagesIn(text).forEach((message) => stored.add(message));

  phone.files.onFinish = (name, bytes) => {
    const waybill = find(name.split(".")[0]);
    if (waybill.file.equals(bytes)) stored.add(waybill);
    else ledger.wrongs.push("A waybill was saved with the wrong bytes");
  };

  function* checkReceipt(jobId, receipt) {
    const { revision, storedCommentIds = [], readCommentIds = [], savedWaybillIds = [] } = receipt;
    const changes = ledger.messages.filter(
      (message) =>
        message.jobId === jobId &&
        ["edit", "cancellation"].includes(message.kind) &&
        message.revision <= revision &&
        receipt.epoch !== ledger.lostEpoch &&
        !ledger.isOutdated(message),
    );
    const named = [...storedCommentIds, ...readCommentIds, ...savedWaybillIds].map(find);
    for (const message of [...changes, ...named].filter(Boolean)) {
      if (!stored.has(message)) yield `A receipt is false: the ${message.kind} was not stored`;
      message.wasReceipted = true;
    }
    for (const comment of readCommentIds.map(find).filter(Boolean)) {
      if (!comment.wasRead) yield "A receipt is false: the comment was not read";
    }
  }

  phone.link.onSend = ({ line, body }) => {
    const jobId = line.match(/^POST \/jobs\/(.*)\/receipts/)?.[1];
    if (jobId) ledger.wrongs.push(...checkReceipt(jobId, JSON.parse(body)));
  };

  phone.link.onReceive = (text) => {
    if (typeof text !== "string") return;
    if (text.includes("too_many_requests")) ledger.wrongs.push("The phone met a rate limit");
    if (ledger.messagesIn(text).some(({ isPrivate, driverId }) => isPrivate && !driverId)) {
      ledger.wrongs.push("A reply was sent to someone who is not its addressee");
    }
    for (const secret of ledger.secrets.keys()) {
      if (text.includes(secret)) ledger.wrongs.push("A driver learned what followed a hand-over");
    }
  };
};
