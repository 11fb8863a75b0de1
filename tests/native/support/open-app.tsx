import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { AppRoot } from "@/app/app-root";
import { beginSession } from "@/lib/stores/session";
import { server } from "./fake-server";
import { phone } from "./phone";
import { sampleAccount } from "./samples";

const STEP = 1000;

/** Lets time pass, a second at a time so that React keeps up, and then lets requests and effects settle. */
export async function pass(ms = 0) {
  for (let left = ms; left > 0; left -= STEP) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(STEP, left)));
  }
  for (let round = 0; round < 6; round++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** The real app, signed in with that role, or signed out with null. */
export async function openApp(role) {
  if (role) {
    server.account = sampleAccount(role);
    await beginSession({ token: "sample-token", user: server.account });
  }
  render(<AppRoot />);
  await pass(10);
}

export async function tap(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass();
}

/** "active" or "background". */
export async function setAppState(state) {
  AppState.currentState = state;
  act(() => phone.appStateListeners.forEach((listener) => listener(state)));
  await pass();
}
