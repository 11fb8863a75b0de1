/**
 * The server and the app, both reloading as they are edited, behind one address so that the
 * browser sees a single origin. Arguments go to `home-services`; without any it runs `demo`.
 */
import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import { createProxyServer } from "http-proxy-3";
import { routes } from "@/shared/contract";
import { demoRoutes } from "@/shared/contract/demo";
import { freePort } from "./support/free-port";
import { startTool } from "./support/run";

const { HOST = "127.0.0.1", PORT = "3000" } = process.env;
const command = process.argv.length > 2 ? process.argv.slice(2) : ["demo"];
const serverPort = await freePort();
const metroPort = await freePort();

const firstSegment = (path = ""): string | undefined => path.split(/[/?]/)[1];
const serverSegments = new Set(
  [...Object.keys({ ...routes, ...demoRoutes }), "/ws"].map(firstSegment),
);
const targetOf = ({ url }: IncomingMessage): { target: string } => ({
  target:
    serverSegments.has(firstSegment(url)) || url?.startsWith("/app/icons/")
      ? `http://127.0.0.1:${serverPort}`
      : `http://localhost:${metroPort}`,
});

const proxy = createProxyServer();
// Whichever side is restarting will be back in a moment.
proxy.on("error", (_error, _request, response) => {
  if ("writeHead" in response && !response.headersSent) {
    response.writeHead(503, { Refresh: "2" }).end("Starting…");
  } else response.destroy();
});
const front = createServer((request, response) =>
  proxy.web(request, response, targetOf(request)),
)
  .on("upgrade", (request, socket, head) =>
    proxy.ws(request, socket, head, targetOf(request)),
  )
  .listen(Number(PORT), HOST);
await once(front, "listening");

const address = `http://${HOST === "0.0.0.0" ? "localhost" : HOST}:${PORT}`;
const children = [
  startTool(
    "tsx",
    ["watch", "--clear-screen=false", "server/cli/main.ts", ...command],
    {
      stdio: ["ignore", "inherit", "inherit"],
      env: {
        ...process.env,
        HOST: "127.0.0.1",
        PORT: String(serverPort),
        PUBLIC_URL: address,
      },
    },
  ),
  startTool("expo", ["start", "--dev-client", "--port", String(metroPort)]),
];

const exits = children.map((child) => once(child, "exit"));
const [code] = await Promise.race(exits);
for (const child of children) child.kill();
await Promise.all(exits);
process.exit(code ?? 0);
