import { expect, test } from "vitest";
import published from "@/docs/openapi.json" with { type: "json" };
import { openApiDocument } from "@/scripts/support/openapi";

test("docs/openapi.json matches the contract (if not: npm run openapi)", () => {
  expect(published).toEqual(JSON.parse(JSON.stringify(openApiDocument())));
});
