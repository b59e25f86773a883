import { fileURLToPath } from "node:url";
import { createGenerator } from "ts-json-schema-generator";

/** The JSON Schema of the API's types, from which the API docs describe responses. */
export function generateContractSchema(): object {
  const generator = createGenerator({
    path: fileURLToPath(new URL("../../common/src/routes.ts", import.meta.url)),
    skipTypeCheck: true,
  });
  const definitionsOf = (type: string) => generator.createSchema(type).definitions;
  return { definitions: { ...definitionsOf("Routes"), ...definitionsOf("ErrorBody") } };
}
