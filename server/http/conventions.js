import compress from "@fastify/compress";
import { answerError } from "./errors.js";
import { notFound } from "./refusal.js";
import { serializerCompiler, trimFields, validatorCompiler } from "./validation.js";

const isEmpty = ({ headers }) =>
  !headers["transfer-encoding"] && Number(headers["content-length"] ?? 0) === 0;

/** What holds for every request and answer. */
export const applyConventions = async (app, stamp) => {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(notFound("address"), request, reply));
  app.removeContentTypeParser("text/plain");

  app.addHook("onRequest", (request, _reply, done) => {
    // HTTP clients name a content type even when they send nothing.
    if (isEmpty(request)) delete request.raw.headers["content-type"];
    done();
  });
  app.addHook("preValidation", (request, _reply, done) => {
    if (request.body === undefined && request.method !== "GET") request.body = {};
    trimFields(request.body);
    done();
  });
  app.addHook("onSend", (_request, reply, payload, done) => {
    stamp(reply);
    done(null, payload);
  });
  app.addHook("onResponse", (request, reply, done) => {
    // The route's pattern is logged and never the address, which may hold a share token.
    const route = `${request.method} ${request.routeOptions.url ?? "(unknown)"}`;
    const entry = { route, status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    // A caller past its rate limit is logged once, or its loop would fill the disk with the log.
    const isRoutine = reply.statusCode < 400 || (reply.statusCode === 429 && request.caller);
    request.log[isRoutine ? "debug" : "info"](entry, "Answered");
    done();
  });
  // A job is about 1 KB, and halves. Requests are not inflated, so their limits stay simple.
  await app.register(compress, {
    threshold: 512,
    encodings: ["gzip"],
    globalDecompression: false,
  });
};
