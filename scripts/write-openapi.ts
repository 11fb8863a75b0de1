import { writeFileSync } from "node:fs";
import { openApiDocument } from "./support/openapi";

writeFileSync(
  "docs/openapi.json",
  `${JSON.stringify(openApiDocument(), null, 2)}\n`,
);
