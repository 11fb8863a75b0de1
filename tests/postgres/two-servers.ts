import pg from "pg";
import { expect, onTestFinished } from "vitest";
import { startCommand } from "../support/command";
import { setUpFirm } from "../support/people";
import { relayTo } from "../support/tcp-relay";
import { createPostgresDatabase } from "../support/test-database";
import { SETUP_CODE } from "../support/test-server";

/** Two `serve` processes, started together on one empty database. The second reaches it through a relay. */
export async function startTwoServers() {
  const database = await createPostgresDatabase(process.env.TEST_DATABASE_URL);
  const inspector = new pg.Client(database.url);
  await inspector.connect();
  onTestFinished(() => inspector.end().then(database.drop));
  const relay = await relayTo(database.url);
  const settings = {
    SETUP_CODE,
    CARD_GATEWAY: "local",
    TRUST_PROXY: "loopback",
  };
  const [first, second] = await Promise.all(
    [database.url, relay.url].map((DATABASE_URL) =>
      startCommand(["serve"], { ...settings, DATABASE_URL }),
    ),
  );

  /** Like a load balancer, it sends each request to the next of `servers`. */
  const balancer = {
    servers: [first, second],
    turn: 0,
    get url() {
      return this.servers[this.turn++ % this.servers.length].url;
    },
  };
  const query = async (text: string, values?: unknown[]) =>
    (await inspector.query(text, values)).rows;
  let ahead = 0;

  return {
    first,
    second,
    balancer,
    relay,
    firm: await setUpFirm(balancer),
    query,
    now: () => Date.now() + ahead,
    async advance(duration: number) {
      ahead += duration;
      await Promise.all(
        balancer.servers.map((server) => server.advance(duration)),
      );
    },
    /** How many of the gateway's holds are in each state. */
    holds: async () =>
      Object.fromEntries(
        (
          await query(
            "select state, count(*)::int from local_gateway_holds group by state",
          )
        ).map(Object.values),
      ),
    /** A worker's failure, or a deadlock that is retried, reaches no client, so the logs must show that there was none. */
    expectNoErrorsLogged() {
      const logs = [first, second].flatMap(({ output }) =>
        `${output.stdout}\n${output.stderr}`.split("\n"),
      );
      expect(
        logs.filter((line) =>
          /"level":(50|60|"error"|"fatal")|40P01/.test(line),
        ),
      ).toEqual([]);
    },
  };
}

export const times = <Result>(
  count: number,
  make: (index: number) => Promise<Result>,
) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
