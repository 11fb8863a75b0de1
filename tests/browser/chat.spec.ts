import type { Page, WebSocketRoute } from "@playwright/test";
import type { TestFirm } from "../support/people";
import { button, field, MARKUP, shown } from "./support/controls";
import { expect, test } from "./support/fixtures";

const bubbles = (page: Page) => page.getByTestId("chat-bubble");

async function say(page: Page, text: string) {
  await field(page, "Message").fill(text);
  await button(page, "Send").click();
}

async function acceptedJob(firm: TestFirm) {
  const [customer, provider] = [
    await firm.addCustomer(),
    await firm.addProvider(),
  ];
  const { id } = await customer.book();
  await provider.accept(id);
  return { customer, provider, id, path: `/bookings/${id}/chat` };
}

test("is live both ways, keeps text as text, counts code points, and closes on cancellation", async ({
  firm,
  openApp,
}) => {
  const { customer, provider, id, path } = await acceptedJob(firm);
  const [mine, theirs] = [
    await openApp({ as: customer, path }),
    await openApp({ as: provider, path }),
  ];
  await say(mine, MARKUP);
  await expect(bubbles(theirs)).toHaveText([MARKUP]);

  await say(theirs, "🔧".repeat(1001));
  await expect(shown(theirs, "Use at most 1000 characters")).toBeVisible();
  await say(theirs, "🔧".repeat(1000));
  await expect(bubbles(mine)).toHaveText([MARKUP, "🔧".repeat(1000)]);

  await customer.cancel(id);
  await expect(shown(mine, "This chat is closed")).toBeVisible();
  await expect(field(mine, "Message")).toBeHidden();
  await expect(bubbles(mine)).toHaveCount(2);
});

test("a message is neither lost nor doubled by a dead connection or a restart", async ({
  server,
  firm,
  openApp,
}) => {
  const { customer, path } = await acceptedJob(firm);
  const carries = { up: true, down: true };
  let socket: WebSocketRoute;
  const page = await openApp({
    as: customer,
    path,
    prepare: (page) =>
      page.routeWebSocket(/\/ws/, (client) => {
        const upstream = (socket = client).connectToServer();
        client.onMessage((data) => carries.up && upstream.send(data));
        upstream.onMessage((data) => carries.down && client.send(data));
      }),
  });
  const stored = async () =>
    (await server.query("select text from messages"))
      .map(({ text }) => text)
      .sort();

  carries.down = false;
  await say(page, "1 echo lost");
  await expect.poll(stored).toEqual(["1 echo lost"]);
  carries.up = false;
  await say(page, "2 never arrived");
  await expect(shown(page, "Sending…").last()).toBeVisible();
  Object.assign(carries, { up: true, down: true });
  await socket.close();
  await expect.poll(stored).toEqual(["1 echo lost", "2 never arrived"]);

  carries.up = false;
  await say(page, "3 before a restart");
  await field(page, "Message").fill("half typed");
  await page.goto("about:blank");
  carries.up = true;
  await page.goto(`/app${path}`);
  const all = ["1 echo lost", "2 never arrived", "3 before a restart"];
  await expect.poll(stored).toEqual(all);
  await expect(shown(page, /Sending…|Waiting for/)).toHaveCount(0);
  await expect(bubbles(page)).toHaveText(all);
  await expect(field(page, "Message")).toHaveValue("half typed");
});

test("a message that the server refuses says so, and stays until deleted", async ({
  firm,
  openApp,
}) => {
  const { customer, id, path } = await acceptedJob(firm);
  const page = await openApp({
    as: customer,
    path,
    prepare: (page) => page.routeWebSocket(/\/ws/, () => {}),
  });
  await say(page, "Too late");
  await customer.cancel(id);
  const reopened = await page.context().newPage();
  await page.close();
  await reopened.goto(`/app${path}`);
  await expect(shown(reopened, "Not sent")).toBeVisible();
  await button(reopened, "Delete").click();
  await expect(bubbles(reopened)).toHaveCount(0);
});

test("a thread of several pages opens at its end, which stays in view above a keyboard", async ({
  server,
  firm,
  openApp,
}) => {
  const { customer, provider, id, path } = await acceptedJob(firm);
  await server.query(
    `insert into messages (id, booking_id, sender_id, text, sent_at)
     select gen_random_uuid(), $1, $2, 'Line ' || n, $3::bigint + n from generate_series(1, 230) n`,
    [id, provider.id, server.clock.now()],
  );
  const page = await openApp({ as: customer, path });
  await expect(bubbles(page)).toHaveCount(230);
  await expect(shown(page, "Line 230")).toBeInViewport();
  await page.setViewportSize({ width: 390, height: 420 });
  await expect(shown(page, "Line 230")).toBeInViewport();
  await expect(button(page, "Send")).toBeInViewport();
});
