import type { RequestHandler } from "express";

/** The SVG path of a Material Design icon such as "pipe-wrench". The set takes 3 MB, so it is read on first use. */
export async function iconOutline(name: string): Promise<string | undefined> {
  const icons: Record<string, unknown> = await import("@mdi/js");
  const outline =
    icons[
      `mdi-${name}`.replace(/-(.)/g, (_, letter: string) =>
        letter.toUpperCase(),
      )
    ];
  return typeof outline === "string" ? outline : undefined;
}

/** A service may have any icon of the set, and the web app's bundle holds only a few. An unknown name is drawn as tools. */
export const serveIcon: RequestHandler<{ name: string }> = async (
  request,
  response,
) => {
  const outline =
    (await iconOutline(request.params.name)) ?? (await iconOutline("tools"));
  response
    .type("svg")
    .setHeader("Cache-Control", "public, max-age=604800")
    .send(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${outline}"/></svg>`,
    );
};
