import { expect, test } from "vitest";
import { DAY, toIso } from "@/shared/durations";
import { allPages } from "../support/all-pages";
import { firm, historyOf, server, shareFirm } from "../support/shared-server";
import { openTestSocket } from "../support/test-socket";
import { openTrade } from "../support/trade";

shareFirm();

async function connect(person, bookingId) {
  const socket = await openTestSocket(server, person);
  return {
    ...socket,
    say: (text, clientId?) =>
      socket.send({ type: "chat.send", bookingId, text, clientId }),
  };
}

const threadOf = (person, id) =>
  allPages(person, "GET /bookings/:id/messages", { params: { id } });
const textsOf = async (person, id) =>
  (await threadOf(person, id)).map(({ text }) => text);

async function openChat(stage = "accepted") {
  const trade = await openTrade(firm);
  const id = await trade.job(stage);
  return {
    ...trade,
    id,
    asking: await connect(trade.customer, id),
    answering: await connect(trade.provider, id),
  };
}

test("a message is stored, and reaches every device of both people and nobody else", async () => {
  const { id, customer, provider, asking, answering } = await openChat();
  const [tablet, operator] = [
    await connect(customer, id),
    await connect(firm.operator, id),
  ];
  asking.send({
    type: "chat.send",
    bookingId: id,
    text: "Ring twice",
    senderId: provider.id,
    sentAt: toIso(0),
  });

  const { type, ...message } = await answering.next("chat.message");
  expect(message).toEqual({
    id: expect.any(String),
    bookingId: id,
    senderId: customer.id,
    text: "Ring twice",
    sentAt: toIso(server.clock.now()),
  });
  for (const device of [asking, tablet])
    expect(await device.heardSoFar()).toEqual([{ type, ...message }]);
  expect(await operator.heardSoFar()).toEqual([
    { type: "changed", resources: ["messages"] },
  ]);
  expect(await threadOf(provider, id)).toEqual([message]);
});

test("a message has 1 to 1,000 characters, and a refusal says which one it was", async () => {
  const { id, customer, asking } = await openChat();
  for (const text of ["😀".repeat(1001), " \n"]) {
    asking.say(text, "draft");
    expect(await asking.next("error")).toMatchObject({
      code: "invalid_request",
      field: "text",
      bookingId: id,
      clientId: "draft",
    });
  }
  asking.say("😀".repeat(1000), "draft");
  await asking.next("chat.message");
  expect(await textsOf(customer, id)).toEqual(["😀".repeat(1000)]);
});

test("messages sent again after a lost connection or a restart are neither lost nor doubled", async () => {
  const { id, customer, provider, asking, answering } = await openChat();
  const texts = ["one", "two", "three", "four"];
  const sayAll = (socket) => texts.forEach((text) => socket.say(text, text));
  sayAll(asking);
  asking.socket.terminate();

  const twins = [await connect(customer, id), await connect(customer, id)];
  twins.forEach(sayAll);
  for (const twin of twins) {
    const echoed = (await twin.heardSoFar()).map(({ clientId }) => clientId);
    expect([...new Set(echoed)].sort()).toEqual([...texts].sort());
  }
  // A twin can hear of a message before its first sender's commit has been announced.
  await expect
    .poll(async () =>
      (await answering.newsSoFar()).map(({ text }) => text).sort(),
    )
    .toEqual([...texts].sort());

  await server.stop();
  await server.start();
  const [again, reply] = [
    await connect(customer, id),
    await connect(provider, id),
  ];
  sayAll(again);
  await again.heardSoFar();
  reply.say("the other side may use the same id", "one");
  await reply.next("chat.message");
  expect(await textsOf(provider, id)).toEqual([
    ...texts,
    "the other side may use the same id",
  ]);
});

test("a burst sent just before closing is kept in order, over several pages", async () => {
  const { id, provider, asking } = await openChat();
  const texts = Array.from({ length: 210 }, (_, number) => `Message ${number}`);
  texts.forEach((text) => asking.say(text));
  asking.socket.close();
  await expect
    .poll(() => textsOf(provider, id), { interval: 200 })
    .toEqual(texts);
});

test("the thread turns read-only 24 hours after completion", async () => {
  const { id, customer, provider, asking, answering } =
    await openChat("completed");
  server.clock.advance(DAY - 1);
  asking.say("Thanks", "last");
  const stored = await asking.next("chat.message");
  server.clock.advance(1);

  for (const socket of [asking, answering]) {
    socket.say("Too late");
    expect(await socket.next("error")).toMatchObject({
      code: "invalid_transition",
    });
  }
  asking.say("Thanks", "last");
  expect(await asking.next("chat.message")).toEqual(stored);
  for (const person of [customer, provider])
    expect(await textsOf(person, id)).toEqual(["Thanks"]);
});

test("cancelling closes the chat, and a replacement's starts empty and closed", async () => {
  const { id, customer, provider, asking } = await openChat();
  asking.say("The door code is 1234");
  await asking.next("chat.message");
  await provider.cancel(id);
  const { replacedById } = await customer.read(id);

  for (const bookingId of [id, replacedById]) {
    asking.send({ type: "chat.send", bookingId, text: "Hello?" });
    expect(await asking.next("error")).toMatchObject({
      code: "invalid_transition",
      bookingId,
    });
  }
  expect(await textsOf(customer, replacedById)).toEqual([]);
});

test("messages stay unread, with one notice, until their reader has seen the last", async () => {
  const { id, customer, provider, asking, answering } = await openChat();
  const markRead = (upToId?) =>
    customer.call("POST /bookings/:id/messages/read", {
      params: { id },
      body: { upToId },
    });
  const unread = async (person) => [
    (await person.read(id)).unreadMessages,
    (await person.call("GET /me/notices")).items.filter(
      ({ kind }) => kind === "message",
    ).length,
  ];
  for (const text of ["Which bell?", "Hello?"]) answering.say(text);
  const [first] = [
    await asking.next("chat.message"),
    await asking.next("chat.message"),
  ];
  expect([await unread(customer), await unread(provider)]).toEqual([
    [2, 1],
    [0, 0],
  ]);

  await markRead(first.id);
  expect(await unread(customer)).toEqual([1, 1]);
  const tablet = await connect(customer, id);
  await markRead();
  expect(await unread(customer)).toEqual([0, 0]);
  expect(await tablet.changedSoFar()).toEqual(["bookings", "notices"]);
});

test("a provider's deletion erases only what is theirs, and the customer's app hears of it", async () => {
  const { id, customer, provider, asking, answering, job } =
    await openChat("completed");
  asking.say("You left a mess");
  await answering.next("chat.message");
  answering.say("Ring me at home");
  await answering.next("chat.message");
  const rating = { stars: 1, comment: "Rude" };
  await customer.call("POST /bookings/:id/rating", {
    params: { id },
    body: rating,
  });
  const dropped = await job("accepted");
  await provider.cancel(dropped, "My son is ill");

  const tablet = await connect(customer, id);
  await provider.call("DELETE /me");
  expect(await textsOf(customer, id)).toEqual(["You left a mess"]);
  expect(await customer.read(id)).toMatchObject({
    rating,
    provider: { name: "" },
    chatOpen: false,
  });
  expect(
    JSON.stringify([await customer.read(dropped), await historyOf(dropped)]),
  ).not.toContain("My son");
  expect(await tablet.changedSoFar()).toEqual(
    expect.arrayContaining(["bookings", "messages"]),
  );
});
