import {
  OpenApiGeneratorV31,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";
import * as z from "zod";
import packageJson from "@/package.json" with { type: "json" };
import { routes } from "@/shared/contract";
import { demoRoutes } from "@/shared/contract/demo";
import type { RouteSpec } from "@/shared/contract/route";
import { FAILURES, type FailureCode } from "@/shared/failures";

const failureSchema = z
  .object({
    code: z.enum(Object.keys(FAILURES) as FailureCode[]),
    message: z.string(),
    field: z
      .string()
      .optional()
      .describe("With invalid_request: the field at fault."),
  })
  .meta({ id: "Failure" });

const DESCRIPTION = `${packageJson.description}

Instants are ISO 8601 with an offset, and amounts are whole minor units. Continue a list with \`?cursor=\`. Every reply has \`X-Server-Time\`. The /demo routes exist only under \`home-services demo\`. Events on the socket at /ws are typed in shared/contract/socket.ts.

| Status | Code | Meaning |
|---|---|---|
${Object.entries(FAILURES)
  .map(
    ([code, [status, message]]) => `| ${status} | \`${code}\` | ${message} |`,
  )
  .join("\n")}`;

const json = (schema: z.ZodType) => ({ "application/json": { schema } });
const IMAGE = { "image/*": {} };

function describeRoute([name, spec]: [string, RouteSpec]): RouteConfig {
  const [method, path] = name.split(" ") as [string, string];
  const { summary, access, params, query, headers, body, reply, image } = spec;
  const sent = image === "body" ? IMAGE : body && json(body);
  const given = image === "reply" ? IMAGE : reply && json(reply);
  return {
    method: method.toLowerCase() as RouteConfig["method"],
    path: path.replace(/:(\w+)/g, "{$1}"),
    tags: [path.split("/")[1]!],
    summary,
    description:
      access === "anyone" ? "Needs no token." : `Roles: ${access.join(", ")}.`,
    security: access === "anyone" ? [] : [{ token: [] }],
    request: {
      params,
      query,
      headers,
      body: sent && { required: true, content: sent },
    },
    responses: {
      [given ? 200 : 204]: { description: "Done", content: given },
      default: {
        description: "Refused or failed",
        content: json(failureSchema),
      },
    },
  };
}

export function openApiDocument(): object {
  return new OpenApiGeneratorV31([
    {
      type: "component",
      componentType: "securitySchemes",
      name: "token",
      component: { type: "http", scheme: "bearer" },
    },
    ...Object.entries<RouteSpec>({ ...routes, ...demoRoutes }).map((entry) => ({
      type: "route" as const,
      route: describeRoute(entry),
    })),
  ]).generateDocument({
    openapi: "3.1.0",
    info: {
      title: "Home Services",
      version: packageJson.version,
      description: DESCRIPTION,
    },
  });
}
