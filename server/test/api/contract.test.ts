import { REQUEST_PARTS } from "@orloj/common";
import { expect, test } from "vitest";
import { generateContractSchema } from "../../build/contract-schema";
import { describeApi, jsonSchemaOf } from "../../src/api/openapi";
import { backendForFile } from "../support/backend-for-file";

const { routes } = (await backendForFile()).server;
const contractSchema = generateContractSchema();
const { definitions } = contractSchema;
const contract = definitions.Routes.properties;

const nameIn = (reference) => decodeURIComponent(reference.split("/").at(-1));
const resolved = (schema) => (schema.$ref ? resolved(definitions[nameIn(schema.$ref)]) : schema);

/** What the compiler can't compare between a type and its validator. */
function outline(schema) {
  const { properties = {}, required = [] } = resolved(schema);
  return Object.fromEntries(
    Object.entries(properties).map(([name, property]) => {
      const { enum: choices, const: only } = resolved(property);
      return [
        name,
        { required: required.includes(name), choices: (choices ?? (only && [only]))?.toSorted() },
      ];
    }),
  );
}

test("the server has exactly the routes of the contract", () => {
  expect(routes.map(({ key }) => key).sort()).toEqual(Object.keys(contract).sort());
});

test("each validator has the fields, required fields and choices of its type", () => {
  for (const route of routes) {
    for (const part of REQUEST_PARTS.filter((name) => route[name])) {
      expect
        .soft(outline(jsonSchemaOf(route[part])), `${route.key} ${part}`)
        .toEqual(outline(contract[route.key].properties[part]));
    }
  }
});

test("the API docs refer only to schemas that they hold", () => {
  const document = describeApi(routes, contractSchema);
  const referred = [...JSON.stringify(document).matchAll(/"\$ref":"([^"]+)"/g)].map(
    ([, reference]) => nameIn(reference),
  );
  expect(referred).toContain("ParkingSession");
  expect(referred.filter((name) => !document.components.schemas[name])).toEqual([]);
});
