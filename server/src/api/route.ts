import type {
  FileContent,
  PrivateRouteKey,
  RequestOf,
  RequestPart,
  ResponseOf,
  RouteKey,
} from "@orloj/common";
import type { Request, Response } from "express";
import type Joi from "joi";
import type { Caller } from "../services/access-token.service";

/** The answer of a route whose response is `FileContent`. With a name, it is a download. */
export class FileReply {
  constructor(
    readonly file: { contentType: string; content: Buffer | string; filename?: string },
  ) {}
}

/** JSON that is already written out, for large answers whose parts rarely change. */
export class JsonText {
  constructor(
    readonly content: string | Buffer,
    /** The Content-Encoding, once it is compressed. */
    readonly encoding?: string,
  ) {}

  static of(answer: unknown): JsonText {
    return answer instanceof JsonText ? answer : new JsonText(JSON.stringify(answer));
  }
}

type Answer<K extends RouteKey> =
  ResponseOf<K> extends FileContent ? FileReply : ResponseOf<K> | JsonText;

interface Exchange {
  request: Request;
  response: Response;
}

/** A controller method: validated input in, the contract's response out. Nothing gives a 204. */
export type Handler<K extends RouteKey> = (
  input: RequestOf<K> & (K extends PrivateRouteKey ? Caller : unknown),
  exchange: Exchange,
) => Answer<K> | Promise<Answer<K>>;

interface RouteFacts {
  summary: string;
  /** The status of a success, where it isn't 200. */
  status?: number;
  /** Other statuses that the API docs should explain. */
  otherStatuses?: Record<number, string>;
  /** How long anyone may reuse the answer. Without it, nothing may store the answer. */
  cacheSec?: number;
  /** All that the answer depends on besides the address. It is kept until one of them is replaced. */
  madeFrom?: () => object[];
  /** Where a body may be larger than a form, such as "3mb". */
  maxBodySize?: string;
}

export interface Route extends RouteFacts, Partial<Record<RequestPart, Joi.Schema>> {
  key: RouteKey;
  signedIn?: boolean;
  handle(input: object, exchange: Exchange): unknown;
}

/** The compiler demands a validator for each part of the request, and a guard where one is due. */
export function route<K extends RouteKey>(
  key: K,
  definition: RouteFacts & { handle: Handler<K> } & {
    [Part in keyof RequestOf<K>]: Joi.AnySchema<RequestOf<K>[Part]>;
  } & (K extends PrivateRouteKey ? { signedIn: true; madeFrom?: never } : { signedIn?: never }),
): Route {
  return { key, ...definition };
}
