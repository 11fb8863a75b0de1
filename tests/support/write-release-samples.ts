/**
 * Writes one firm, with bookings in every status, as a data folder, a PostgreSQL dump and a backup,
 * each with what the server said of it. Every later release must open them whole.
 * Run it before a release. Never change the files of a version that has shipped.
 */
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants } from "node:zlib";
import packageJson from "@/package.json" with { type: "json" };
import { startThrowawayPostgres } from "@/scripts/support/throwaway-postgres";
import { writeBackup } from "@/server/db/backup/write-backup";
import { DAY, HOUR, MINUTE, toIso } from "@/shared/durations";
import { kmNorth, setUpFirm } from "./people";
import { SAMPLE_NOTE } from "./sample-firm";
import { startTestServer, type TestServer } from "./test-server";
import { openTestSocket } from "./test-socket";
import { addCoupon, openTrade } from "./trade";

const folder = join("tests/fixtures/releases", packageJson.version);

const store = (name: string, bytes: Buffer | string) =>
  fs.writeFileSync(
    join(folder, `${name}.br`),
    brotliCompressSync(bytes, {
      params: { [constants.BROTLI_PARAM_LGWIN]: 24 },
    }),
  );

async function runFirm(server: TestServer) {
  const firm = await setUpFirm(server);
  const couponCode = await addCoupon(server, firm);
  const cases = {};
  const inHours = (hours) => ({
    scheduledFor: toIso(server.clock.now() + hours * HOUR),
  });
  async function add(name, form, play = async (_trade, _id) => {}) {
    const trade = await openTrade(firm);
    await trade.customer.addCard();
    const { id } = await trade.book({ note: SAMPLE_NOTE, ...form });
    await server.settle();
    const { customer, provider } = trade;
    cases[name] = {
      id,
      customerToken: customer.token,
      providerToken: provider.token,
    };
    await play(trade, id);
    await server.settle();
  }
  const takeTo =
    (status) =>
    ({ provider }, id) =>
      provider.takeTo(id, status);
  const byCard = { paymentMethod: "card" };

  await add("expired", byCard);
  await server.advance(11 * MINUTE);
  await add("cancelled", byCard, ({ customer }, id) => customer.cancel(id));
  await add(
    "completed",
    { ...byCard, couponCode },
    async ({ customer, provider }, id) => {
      await provider.takeTo(id, "completed");
      await customer.call("POST /bookings/:id/rating", {
        params: { id },
        body: { stars: 2, comment: SAMPLE_NOTE },
      });
    },
  );
  await add("unpaid", byCard, async ({ provider }, id) => {
    await provider.takeTo(id, "in_progress");
    await server.query(
      "update local_gateway_holds set lapses_at = 0 where state = 'held'",
    );
    await provider.progress(id, "completed");
  });
  await add("accepted", inHours(1.5), takeTo("accepted"));
  await add("en_route", byCard, async ({ customer, provider }, id) => {
    await provider.takeTo(id, "en_route");
    await provider.call("POST /bookings/:id/location", {
      params: { id },
      body: kmNorth(1 / 3),
    });
    const chat = await openTestSocket(server, customer);
    chat.send({ type: "chat.send", bookingId: id, text: SAMPLE_NOTE });
    await chat.next("chat.message");
    chat.socket.close();
  });
  await add("arrived", { couponCode }, takeTo("arrived"));
  await add("in_progress", byCard, takeTo("in_progress"));
  await add("offered", {});
  await add("next week", { ...byCard, ...inHours((8 * DAY) / HOUR) });
  await add("moved", inHours(1.5), async ({ customer, provider }, id) => {
    await provider.accept(id);
    await customer.reschedule(id, inHours(30).scheduledFor);
  });
  await add("dropped", inHours(1.5), async ({ service, provider }, id) => {
    await provider.accept(id);
    await provider.cancel(id);
    const colleague = await firm.addProvider({
      serviceTypeIds: [service.id],
      online: false,
    });
    cases.dropped.providerToken = colleague.token;
  });

  const bookings = [];
  for (const params of await server.query(
    "select id from bookings order by id",
  ))
    bookings.push({
      booking: await firm.operator.call("GET /bookings/:id", { params }),
      history: (
        await firm.operator.call("GET /bookings/:id/history", { params })
      ).items,
      messages: (
        await firm.operator.call("GET /bookings/:id/messages", { params })
      ).items,
    });
  return JSON.stringify({
    now: server.clock.now(),
    operatorToken: firm.operator.token,
    cases,
    bookings,
  });
}

fs.rmSync(folder, { recursive: true, force: true });
fs.mkdirSync(folder, { recursive: true });

delete process.env.TEST_DATABASE_URL;
const embedded = await startTestServer();
store("embedded.json", await runFirm(embedded));
await writeBackup(embedded.runtime.db.$client, join(folder, "embedded.backup"));
await embedded.stop();
store(
  "embedded.tar",
  execFileSync("tar", ["-c", "-C", embedded.database.env.DATA_DIR, "."], {
    maxBuffer: Infinity,
  }),
);
await embedded.database.drop();

process.env.TEST_DATABASE_URL = (await startThrowawayPostgres()).url;
const postgres = await startTestServer();
store("postgres.json", await runFirm(postgres));
store(
  "postgres.sql",
  execFileSync("pg_dump", ["--inserts", "--no-owner", postgres.database.url]),
);
await postgres.close();
