import { API_BASE_PATH, splitRouteKey } from "@orloj/common";
import type Joi from "joi";
import type { Route } from "./route";

export interface JsonSchema {
  $ref?: string;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  definitions?: Record<string, JsonSchema>;
  not?: JsonSchema;
}

export const jsonSchemaOf = (validator: Joi.Schema): JsonSchema =>
  validator["~standard"].jsonSchema.input({ target: "draft-2020-12" });

const json = (schema: JsonSchema) => ({ "application/json": { schema } });

/** Describes requests from the routes' validators, and responses from the contract's types. */
export function describeApi(routes: Route[], contractSchema: unknown): object {
  const relocated = JSON.stringify(contractSchema).replaceAll(
    "#/definitions/",
    "#/components/schemas/",
  );
  const { Routes: contract, ...schemas } = (JSON.parse(relocated) as JsonSchema).definitions ?? {};

  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const { method, path } = splitRouteKey(route.key);
    const response = contract?.properties?.[route.key]?.properties?.response;
    (paths[path.replace(/:(\w+)/g, "{$1}")] ??= {})[method.toLowerCase()] = {
      tags: [path.split("/")[1]],
      summary: route.summary,
      security: route.signedIn ? [{ accessToken: [] }] : [],
      parameters: [
        ...parameters("path", route.params),
        ...parameters("query", route.query),
        ...parameters("header", route.headers),
      ],
      requestBody: route.body && { required: true, content: json(jsonSchemaOf(route.body)) },
      responses: responses(route, response),
    };
  }

  return {
    openapi: "3.1.0",
    info: {
      title: "Orloj API",
      version: "1",
      description: "Money is in haléře. Instants are ISO 8601.",
    },
    servers: [{ url: API_BASE_PATH }],
    paths,
    components: { schemas, securitySchemes: { accessToken: { type: "http", scheme: "bearer" } } },
  };
}

function parameters(place: string, validator?: Joi.Schema): object[] {
  if (!validator) return [];
  const { properties = {}, required = [] } = jsonSchemaOf(validator);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function responses({ status, otherStatuses = {} }: Route, body?: JsonSchema): object {
  const content = contentOf(body);
  return {
    [status ?? (content ? 200 : 204)]: { description: "Success", content },
    ...Object.fromEntries(
      Object.entries(otherStatuses).map(([other, description]) => [other, { description }]),
    ),
    default: { description: "Refusal", content: json({ $ref: "#/components/schemas/ErrorBody" }) },
  };
}

function contentOf(body?: JsonSchema): object | undefined {
  // The generator writes `undefined` as a schema that nothing matches.
  if (!body || body.not) return undefined;
  return body.$ref?.endsWith("/FileContent") ? { "*/*": {} } : json(body);
}
