/** Scripted replies and events, in place of the network. Bodies are checked against the contract, as the real server does. */
import { AxiosError } from "axios";
import { routes } from "@/shared/contract";
import { toIso } from "@/shared/durations";
import { FAILURES } from "@/shared/failures";
import { isOpen } from "@/shared/statuses";
import { PLUMBER, sampleAccount, START } from "./samples";

export const refuse = (code) =>
  Object.assign(new Error(code), { refusal: code });

const list = (items) => ({ items, total: items.length });

const DEFAULT_REPLIES = {
  "GET /health": () => ({ ok: true }),
  "GET /installation": () => ({
    currency: "USD",
    cardPayments: "off",
    demo: false,
    firm: {},
    hoursAnswered: true,
  }),
  "GET /me": () => server.account,
  "PATCH /me": ({ body }) => Object.assign(server.account, body),
  "POST /auth/sign-out": () => undefined,
  "GET /service-types": () => list([PLUMBER]),
  "GET /geo/reverse": () => ({
    label: "London",
    countryCode: "GB",
    timeZone: "Europe/London",
  }),
  "GET /provider/profile": () => server.profile,
  "GET /me/notices": () => list(server.notices),
  "POST /me/notices/seen": ({ body }) => {
    server.notices = server.notices.filter(({ id }) => !body.ids.includes(id));
  },
  "GET /provider/offers": () => list(server.offers),
  "PUT /provider/presence": ({ body }) => {
    if (!body.renew) server.profile.online = body.online;
    return { online: server.profile.online, offers: server.offers };
  },
  "GET /bookings": ({ query }) =>
    list(
      server.bookings.filter(
        ({ status }) =>
          !query.scope || isOpen(status) === (query.scope === "upcoming"),
      ),
    ),
  "GET /bookings/:id": ({ params }) => {
    const booking = server.bookings.find(({ id }) => id === params.id);
    if (!booking) throw refuse("not_found");
    return booking;
  },
};

let replies = {};
let requests = [];
let startedAt = 0;
let connection;

export const server = {
  account: undefined,
  profile: undefined,
  bookings: [],
  offers: [],
  notices: [],
  down: false,
  /** Runs with the test's timers, whatever the phone's clock says. */
  now: () => START + Math.round(performance.now() - startedAt),
  /** Moves the clock without running any timer. */
  skip: (ms) => void (startedAt -= ms),
  on: (route, reply) => void (replies[route] = reply),
  calls: (route) => requests.filter((request) => request.route === route),
};

export const socket = {
  sent: [],
  /** No socket opens, and one that is open gets no answers. HTTP still works. */
  dead: false,
  emit: (event) => connection?.onmessage?.({ data: JSON.stringify(event) }),
  drop(code = 1006) {
    const dropped = connection;
    connection = undefined;
    if (dropped) dropped.readyState = 3;
    dropped?.onclose?.({ code });
  },
};

export function resetServer() {
  replies = { ...DEFAULT_REPLIES };
  requests = [];
  startedAt = performance.now();
  connection = undefined;
  socket.sent = [];
  socket.dead = false;
  Object.assign(server, {
    account: undefined,
    bookings: [],
    offers: [],
    notices: [],
    down: false,
    profile: {
      userId: sampleAccount("provider").id,
      serviceTypeIds: [PLUMBER.id],
      radiusKm: 10,
      approved: true,
      approval: "approved",
      online: false,
      workingHours: null,
      daysOff: [],
      base: null,
      ratingAvg: 0,
      ratingCount: 0,
    },
  });
}

function findRoute(method, path) {
  for (const route of Object.keys(routes)) {
    const pattern = new RegExp(`^${route.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);
    const match = pattern.exec(`${method.toUpperCase()} ${path}`);
    if (match) return { route, params: { ...match.groups } };
  }
  throw new Error(`The contract has no ${method} ${path}`);
}

/** An axios adapter. A list that the test has not scripted is empty. */
export async function answerRequest(config) {
  if (server.down) throw new AxiosError("Network Error", "ERR_NETWORK", config);
  const [path, search] = config.url.split("?");
  const { route, params } = findRoute(config.method, path);
  const spec = routes[route];
  const request = {
    route,
    params,
    query: {
      ...Object.fromEntries(new URLSearchParams(search)),
      ...config.params,
    },
    headers: config.headers,
    body: spec.body ? JSON.parse(config.data ?? "{}") : config.data,
  };
  requests.push(request);

  const respond = (status, data) => ({
    config,
    status,
    data: JSON.stringify(data),
    headers: { "x-server-time": toIso(server.now()) },
  });
  try {
    if (spec.body && !spec.body.safeParse(request.body).success)
      throw refuse("invalid_request");
    const unscripted = () => {
      if (spec.reply && !spec.reply.shape?.items) throw refuse("not_found");
      return spec.reply && list([]);
    };
    const reply = await (replies[route] ?? unscripted)(request);
    return respond(reply === undefined ? 204 : 200, reply);
  } catch (error) {
    if (!error.refusal) throw error;
    const [status, message] = FAILURES[error.refusal];
    return respond(status, { code: error.refusal, message });
  }
}

export class ScriptedSocket {
  static OPEN = 1;
  readyState = 0;

  constructor() {
    connection = this;
    setTimeout(() => {
      if (connection !== this) return;
      if (server.down || socket.dead) return socket.drop();
      this.readyState = ScriptedSocket.OPEN;
      this.onopen?.();
    });
  }

  send(text) {
    const event = JSON.parse(text);
    if (event.type !== "heartbeat") return void socket.sent.push(event);
    if (!server.down && !socket.dead)
      socket.emit({ type: "heartbeat", now: toIso(server.now()) });
  }

  close() {
    this.readyState = 3;
    if (connection === this) connection = undefined;
  }
}
