import type { Page, Request, WebSocketRoute } from "@playwright/test";
import { routes } from "@/shared/contract";

const PATTERNS = Object.keys(routes).map(
  (name) => [name, new RegExp(`^${name.replace(/:\w+/g, "[^/]+")}$`)] as const,
);

/** Undefined for the app's own files. */
export function routeOf(request: Request) {
  const line = `${request.method()} ${new URL(request.url()).pathname}`;
  return PATTERNS.find(([, pattern]) => pattern.test(line))?.[0];
}

/** A phone's signal, for requests and the socket alike. Give `carry` to the phone as its `prepare`. */
export function createSignal() {
  const sockets = new Set<WebSocketRoute>();
  let up = true;
  let lostAt: string | undefined;
  let backAt = new Set<string>();
  const writesBeforeLoss = new Set<string>();

  function regain() {
    if (up) return;
    up = true;
    sockets.forEach((socket) => void socket.close());
    sockets.clear();
  }

  async function carry(page: Page) {
    await page.routeWebSocket(/\/ws/, (client) => {
      if (!up) return void client.close();
      sockets.add(client);
      const upstream = client.connectToServer();
      client.onMessage((data) => up && upstream.send(data));
      upstream.onMessage((data) => up && client.send(data));
      upstream.onClose((code, reason) => up && client.close({ code, reason }));
    });
    await page.route(
      ({ pathname }) => !pathname.startsWith("/app"),
      async (exchange) => {
        const route = routeOf(exchange.request());
        if (backAt.has(route)) regain();
        if (!up) return exchange.abort();
        if (lostAt && !route?.startsWith("GET")) writesBeforeLoss.add(route);
        if (!route || route !== lostAt) return exchange.fallback();
        up = false;
        lostAt = undefined;
        await exchange.fetch();
        await exchange.abort();
      },
    );
  }

  return {
    carry,
    isUp: () => up,
    lose: () => void (up = false),
    /** The next request to this route reaches the server, and then the signal goes. */
    loseAfter: (route: string) => void (lostAt = route),
    /** It comes back just as the lost write is tried again, before the app has learnt anything. */
    regainOnRetry: () => void (backAt = writesBeforeLoss),
    regain,
  };
}
