import { promisify } from "node:util";
import type { Response } from "express";
import { compressFor, isCompressible } from "./compress";
import { documentHeaders } from "./middleware/security-headers";
import { FileReply, JsonText } from "./route";

/** Sends what a controller returned: nothing, a file or JSON. */
export async function sendAnswer(response: Response, answer: unknown): Promise<void> {
  if (answer === undefined) {
    response.status(response.statusCode === 200 ? 204 : response.statusCode).end();
  } else if (answer instanceof FileReply) {
    const { contentType, content, filename } = answer.file;
    await promisify(documentHeaders)(response.req, response);
    if (filename) response.attachment(filename);
    response.type(contentType);
    // Never compressed, since only its length tells Android that a download broke off.
    response.send(content);
  } else {
    const json = await compressFor(response.req, JsonText.of(answer));
    response.setHeader("Content-Type", "application/json; charset=utf-8");
    if (json.encoding) response.setHeader("Content-Encoding", json.encoding);
    if (json.encoding ?? isCompressible(json)) response.vary("Accept-Encoding");
    response.end(json.content);
  }
}
