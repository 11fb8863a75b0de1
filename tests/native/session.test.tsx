import { act, fireEvent, screen } from "@testing-library/react-native";
import { Alert, Linking, Share } from "react-native";
import { serverNow } from "@/lib/clock/server-clock";
import { tokenStore } from "@/lib/device/token-store";
import { beginSession } from "@/lib/stores/session";
import { DAY, SECOND } from "@/shared/durations";
import { CLOSE_TOKEN_REVOKED } from "@/shared/socket-codes";
import { server, socket } from "./support/fake-server";
import { openApp, pass, tap } from "./support/open-app";
import { sampleAccount } from "./support/samples";

test("signs in, keeps the token in the secure store, and signs out through the phone's alert", async () => {
  server.on("POST /auth/sign-in", () => {
    server.account = sampleAccount("customer");
    return { token: "new-token", user: server.account };
  });
  await openApp(null);
  await tap(/^Country/);
  fireEvent.changeText(screen.getByLabelText("Search"), "saudi");
  await tap(/Saudi Arabia/);
  fireEvent.changeText(screen.getByLabelText("Phone number"), "٠٥٠١٢٣٤٥٦٧");
  fireEvent.changeText(screen.getByLabelText("Password"), "a long password");
  await tap("Sign in");
  expect(server.calls("POST /auth/sign-in")[0].body.phone).toBe(
    "+966501234567",
  );
  expect(await tokenStore.read()).toBe("new-token");

  const alert = jest.spyOn(Alert, "alert");
  await tap("Settings", "tab");
  await tap("Sign out");
  alert.mock.lastCall[2].find(({ text }) => text === "Sign out").onPress();
  await pass();
  expect(server.calls("POST /auth/sign-out")[0].headers.authorization).toBe(
    "Bearer new-token",
  );
  expect(await tokenStore.read()).toBeNull();
  expect(screen.getByRole("button", { name: "Sign in" })).toBeTruthy();
});

test("a socket closed for a revoked token returns to Sign-in", async () => {
  await openApp("customer");
  socket.drop(CLOSE_TOKEN_REVOKED);
  await pass();
  expect(screen.getByText(/You were signed out/)).toBeTruthy();
  expect(await tokenStore.read()).toBeNull();
});

test.each([false, true])(
  "changing the phone's clock does not move the app's (server down: %s)",
  async (down) => {
    await openApp("customer");
    server.down = down;
    jest.setSystemTime(Date.now() + DAY);
    await pass(3 * SECOND);
    expect(Math.abs(serverNow() - server.now())).toBeLessThan(SECOND);
  },
);

test("a link that arrives while signed out opens after the sign-in, where Share uses the phone's sheet", async () => {
  const listen = jest.spyOn(Linking, "addEventListener");
  const share = jest
    .spyOn(Share, "share")
    .mockResolvedValue({ action: "sharedAction" });
  server.on("GET /me/rewards", () => ({
    referralCode: "ABCD2345",
    successfulReferrals: 0,
    rewardBalanceMinor: 0,
    credits: [],
  }));
  await openApp(null);
  act(() => listen.mock.lastCall[1]({ url: "homeservices://rewards" }));

  server.account = sampleAccount("customer");
  await act(() => beginSession({ token: "new-token", user: server.account }));
  await pass(200);
  await tap("Share");
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining("ABCD2345"),
  });
});
