import { describe, expect, test } from "vitest";
import { kmNorth, outcomeOf, refusalOf } from "../support/people";
import {
  addProviders,
  askedFor,
  offeredTo,
  customer,
  holdState,
  ownBookings,
  server,
  shareServer,
  today,
  travelWith,
} from "../support/shared-server";
import { openTestSocket } from "../support/test-socket";

shareServer();

const replacementOf = async (id: string) =>
  customer.read((await customer.read(id)).replacedById);

describe("a provider who drops out", () => {
  test.each([
    ["12:00", today("14:00")],
    ["13:30", today("14:00")],
    ["13:50", today("14:00")],
    ["13:50:00.001", null],
    ["14:20", null],
  ])(
    "at %s from a job at 14:00 leaves a booking for %s",
    async (time, scheduledFor) => {
      const [first, second] = await addProviders(1, 2);
      const { id } = await customer.book({ scheduledFor: today("14:00") });
      await first.accept(id);
      await travelWith(today(time), first, second);
      const socket = await openTestSocket(server, customer);
      await first.cancel(id);

      const replacement = await replacementOf(id);
      expect(replacement).toMatchObject({
        status: "requested",
        scheduledFor,
        replacesId: id,
      });
      expect(await socket.next("booking.status")).toMatchObject({
        bookingId: id,
        status: "cancelled",
        cancelCause: "provider_dropped",
        replacedById: replacement.id,
      });
      expect(await askedFor(replacement.id)).toEqual([second.id]);
    },
  );

  test("must give a reason, and a second tap makes no second replacement", async () => {
    const [provider] = await addProviders(1);
    const { id } = await customer.book();
    await provider.accept(id);
    expect(await refusalOf(provider.cancel(id, ""))).toMatchObject({
      field: "reason",
    });
    await provider.cancel(id);
    await provider.cancel(id);
    expect(
      await server.query(
        "select status from bookings where customer_id = $1 order by id",
        [customer.id],
      ),
    ).toEqual([{ status: "cancelled" }, { status: "requested" }]);
  });

  test("takes the chat and the position along", async () => {
    const [first, second] = await addProviders(1, 2);
    const { id } = await customer.book();
    await first.takeTo(id, "en_route");
    await first.call("POST /bookings/:id/location", {
      params: { id },
      body: kmNorth(0.5),
    });
    const socket = await openTestSocket(server, first);
    socket.send({ type: "chat.send", bookingId: id, text: "On my way" });
    await socket.next("chat.message");
    await first.cancel(id);

    const params = { id: (await replacementOf(id)).id };
    await second.takeTo(params.id, "en_route");
    expect(
      (await second.call("GET /bookings/:id/messages", { params })).items,
    ).toEqual([]);
    expect(
      [await customer.read(id), ...(await ownBookings())].map(
        ({ lastPosition }) => lastPosition,
      ),
    ).toEqual([undefined, undefined]);
    expect(await outcomeOf(first.read(params.id))).toBe("not_found");
  });

  test("is excluded down the whole chain, through a reschedule too, and one hold pays for it", async () => {
    const [a, b, c] = await addProviders(1, 2, 3);
    await customer.addCard();
    const original = await customer.book({ paymentMethod: "card" });
    let { id } = original;
    for (const provider of [a, b]) {
      await provider.accept(id);
      await provider.cancel(id);
      ({ id } = await replacementOf(id));
    }
    ({ id } = await customer.reschedule(id, today("13:30")));
    expect(await askedFor(id)).toEqual([c.id]);
    expect(await holdState(original)).toBe("held");
    expect(await c.takeTo(id, "completed")).toMatchObject({
      paymentStatus: "paid",
    });
    expect(await holdState(original)).toBe("captured");
  });

  test("by losing approval hands back offers and jobs not yet reached, and keeps the job in hand", async () => {
    const [first, second] = await addProviders(1, 2);
    const [inHand, later] = [
      await customer.book(),
      await customer.book({ scheduledFor: today("16:00") }),
    ];
    await first.accept(later.id);
    await first.takeTo(inHand.id, "arrived");
    const offered = await customer.book({ scheduledFor: today("20:00") });
    await server.settle();
    await first.setApproval(false);
    expect(await outcomeOf(first.accept(offered.id))).toBe("offer_gone");

    await first.setApproval(true);
    const replacement = await replacementOf(later.id);
    expect(replacement).toMatchObject({
      status: "requested",
      scheduledFor: today("16:00"),
    });
    await second.decline(replacement.id);
    expect(await askedFor(replacement.id)).toEqual([second.id]);
    expect(await outcomeOf(first.progress(inHand.id, "in_progress"))).toBe(
      "ok",
    );
  });

  test("just before the customer cancels does not keep the job alive", async () => {
    const [first, second] = await addProviders(1, 2);
    await customer.addCard();
    const original = await customer.book({ paymentMethod: "card" });
    await first.accept(original.id);
    await first.cancel(original.id);
    const live = await customer.reschedule(
      (await replacementOf(original.id)).id,
      today("15:00"),
    );

    expect(await customer.cancel(original.id)).toMatchObject({
      id: live.id,
      status: "cancelled",
      cancelCause: "customer",
    });
    expect(await offeredTo(second)).toEqual([]);
    expect(await holdState(original)).toBe("released");
  });
});
