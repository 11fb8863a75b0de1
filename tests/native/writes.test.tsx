import { QueryClientProvider, useQuery } from "@tanstack/react-query";
import { render, screen } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { Alert } from "react-native";
import { Button } from "@/components/ui/button";
import { FailureBanner } from "@/components/ui/failure-banner";
import { FailureHost } from "@/components/ui/failure-host";
import { api } from "@/lib/api";
import { failureText } from "@/lib/api/failure";
import { t } from "@/lib/i18n";
import { queryClient } from "@/lib/query/client";
import { defineWrite, useWrite } from "@/lib/writes";
import { sendWhenConnected } from "@/lib/writes/outbox";
import { SECOND } from "@/shared/durations";
import { refuse, server } from "./support/fake-server";
import { openApp, pass, tap } from "./support/open-app";
import { sampleBooking, sampleId } from "./support/samples";

const CANCEL = "POST /bookings/:id/cancel";
const params = { id: sampleId(1) };
const readBooking = () => api("GET /bookings/:id", { params });

const cancelWrite = (landed?) =>
  defineWrite({
    send: (reason, client) => client(CANCEL, { params, body: { reason } }),
    changes: ["bookings"],
    landed,
  });

const throwing = (error) => () => {
  throw error;
};
const loseReply = throwing(new AxiosError("Network Error", "ERR_NETWORK"));
const keysSent = () =>
  server.calls(CANCEL).map(({ headers }) => headers["idempotency-key"]);

test("a key lasts until its write is answered, and a lost reply is not called a failure", async () => {
  const cancel = cancelWrite();
  server.on(CANCEL, loseReply);
  const lost = await cancel("Ill").catch((error) => error);
  expect(failureText(lost, t)).toMatch(/It may have gone through/);

  server.on(CANCEL, () => sampleBooking());
  await cancel("Something else");
  await cancel("Ill");
  await cancel("Ill");
  const [first, other, retry, next] = keysSent();
  expect(retry).toBe(first);
  expect(new Set([first, other, next]).size).toBe(3);
});

test("a refused retry is a success if the first try landed, and a refused first try never is", async () => {
  const cancel = cancelWrite(readBooking);
  server.bookings = [sampleBooking({ status: "cancelled" })];
  server.on(CANCEL, throwing(refuse("invalid_transition")));
  await expect(cancel("Ill")).rejects.toThrow("invalid_transition");

  server.down = true;
  await expect(cancel("Ill")).rejects.toThrow("unreachable");
  server.down = false;
  await expect(cancel("Ill")).resolves.toMatchObject({ status: "cancelled" });
});

test.each([
  ["en_route", "beside its button"],
  ["arrived", "by itself, once its button has gone"],
])("a refusal that finds the booking %s is shown %s", async (status) => {
  const cancel = cancelWrite();
  function CancelButton() {
    const { mutate, error } = useWrite(cancel);
    return (
      <>
        <FailureBanner error={error} />
        <Button label="Cancel" onPress={() => mutate("Ill")} />
      </>
    );
  }
  function Status() {
    const { data } = useQuery({ queryKey: ["bookings"], queryFn: readBooking });
    return data?.status === "en_route" && <CancelButton />;
  }
  const alert = jest.spyOn(Alert, "alert").mockClear();
  server.bookings = [sampleBooking({ status: "en_route" })];
  server.on(CANCEL, throwing(refuse("invalid_transition")));
  render(
    <QueryClientProvider client={queryClient}>
      <Status />
      <FailureHost />
    </QueryClientProvider>,
  );
  await pass();

  server.bookings = [sampleBooking({ status })];
  await tap("Cancel");
  await pass(SECOND);
  const reason = t("errors.invalid_transition");
  const gone = status === "arrived";
  expect(screen.queryAllByText(reason)).toHaveLength(gone ? 0 : 1);
  expect(alert.mock.calls.map((call) => call[1])).toEqual(gone ? [reason] : []);
});

test("the outbox sends the latest write on a subject when the signal returns, once", async () => {
  await openApp("customer");
  server.down = true;
  for (const language of ["es", "fr"] as const)
    sendWhenConnected("language", "PATCH /me", { body: { language } });
  await pass(10 * SECOND);
  server.down = false;
  await pass(70 * SECOND);
  expect(server.calls("PATCH /me")).toMatchObject([
    { body: { language: "fr" } },
  ]);
});

test.each([
  ["the server", throwing(refuse("internal"))],
  ["a proxy", loseReply],
])(
  "a list that %s keeps failing is asked for ever more rarely",
  async (_, fail) => {
    server.on("GET /service-types", fail);
    await openApp("customer");
    const triesIn = async (ms) => {
      const before = server.calls("GET /service-types").length;
      await pass(ms);
      return server.calls("GET /service-types").length - before;
    };
    expect(await triesIn(16 * SECOND)).toBeLessThanOrEqual(5);
    expect(await triesIn(60 * SECOND)).toBeLessThanOrEqual(3);
  },
);
