import assert from "node:assert/strict";
import { test } from "node:test";
import Ajv from "ajv";
import addFormats from "ajv-formats";
import { pluck, sharedServer } from "./checks.js";
import { documentedCalls, setScene } from "./scene.js";

const server = await sharedServer();
const calls = await documentedCalls(server.url);
const callFor = (line) => calls.find((call) => call.line === line).operation;

const ajv = addFormats(new Ajv()).addFormat("text", true);
const expectToFit = (value, { content }, line) =>
  assert.ok(ajv.validate(content["application/json"].schema, value), `${line} ${ajv.errorsText()}`);

test("the reference is served as a page and as OpenAPI", async () => {
  assert.match(String(await server.anyone.get("/docs")), /swagger-ui/);
  const { openapi, components } = await server.anyone.get("/docs/json");
  assert.equal(openapi, "3.0.3");
  assert.deepEqual(Object.keys(components.securitySchemes), ["driver", "dispatch"]);
});

test("each call has a summary, declares its path's parameters and has one success", () => {
  for (const { line, path, operation } of calls) {
    const { summary, parameters = [], responses } = operation;
    assert.ok(summary, line);
    const inPath = parameters.filter((parameter) => parameter.in === "path");
    assert.deepEqual(pluck(inPath, "name"), path.match(/(?<=\{)\w+/g) ?? [], line);
    assert.equal(Object.keys(responses).filter((status) => status < 300).length, 1, line);
    assert.equal(responses[204]?.content, undefined, line);
    if (responses[201] && path.startsWith("/dispatch/")) {
      assert.ok(pluck(parameters, "name").includes("idempotency-key"), line);
    }
  }
});

test("files and pages are described with their own types, and errors always as JSON", () => {
  const types = ({ content }) => Object.keys(content);
  const files = ["application/pdf", "image/png", "image/jpeg"];
  assert.deepEqual(types(callFor("POST /dispatch/jobs/{id}/waybills").requestBody), files);
  assert.deepEqual(types(callFor("GET /waybills/{id}/file").responses[200]), files);
  assert.deepEqual(types(callFor("GET /share/{token}").responses[200]), ["text/html"]);
  for (const { line, operation } of calls) {
    assert.doesNotMatch(JSON.stringify(operation), /"required":\[\]/, "OpenAPI 3.0 forbids it");
    assert.deepEqual(types(operation.responses.default), ["application/json"], line);
  }
});

test("a body that may be left out is not marked as required", () => {
  assert.equal(callFor("POST /jobs/{id}/decline").requestBody.required, false);
  assert.equal(callFor("POST /jobs/{id}/status").requestBody.required, true);
});

test("every call takes the request that it describes, and answers as described", async () => {
  const { requestFor, send } = await setScene(server);
  // The page has the browser tests. Calls that end something go last.
  const isEnding = ({ line }) => /^DELETE|(cancel|reassign)$/.test(line);
  const inOrder = calls
    .filter(({ line }) => line !== "GET /share/{token}")
    .sort((a, b) => isEnding(a) - isEnding(b));
  for (const call of inOrder) {
    const { line, operation } = call;
    const request = requestFor(call);
    assert.equal(Boolean(request.body), Boolean(operation.requestBody), line);
    if (request.body && !Buffer.isBuffer(request.body)) {
      expectToFit(request.body, operation.requestBody, line);
    }

    const { status, headers, body } = await send(request);
    const response = operation.responses[status];
    assert.ok(response, `${line} answered ${status}`);
    if (status >= 400) assert.ok(response.description.includes(body.code), line);
    if (!Buffer.isBuffer(body)) expectToFit(body, response, line);
    else if (status !== 204)
      assert.ok(response.content[headers.get("content-type").split(";")[0]], line);
  }
});
