import type { RouteName } from "./contract";

/** The method and path of a route, with its parameters filled in. */
export function resolveRoute(
  name: RouteName,
  params: Record<string, string> = {},
): { method: string; path: string } {
  const [method = "", template = ""] = name.split(" ");
  return {
    method,
    path: template.replace(/:(\w+)/g, (_match, key: string) =>
      encodeURIComponent(params[key] ?? ""),
    ),
  };
}
