import { fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Modal, Platform } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Column } from "@/components/ui/layout";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { SECOND } from "@/shared/durations";
import { pass } from "./support/open-app";

jest.mock("@/components/ui/icon", () => ({ Icon: () => null }));

const onIos = Platform.OS === "ios";

function tapAt(name, timestamp, pageY) {
  fireEvent.press(screen.getByRole("button", { name }), {
    nativeEvent: { timestamp, pageX: 100, pageY },
  });
}

test("the second tap of a double tap does nothing, wherever it lands", () => {
  const taps = [];
  const control = (label) => ({ label, onPress: () => taps.push(label) });
  render(
    <>
      <Button {...control("Apply")} />
      <Button {...control("Confirm")} />
      <IconButton {...control("Close")} icon="close" />
      <IconButton {...control("More")} icon="plus" repeatable />
    </>,
  );
  tapAt("Apply", 1000, 700);
  tapAt("Confirm", 1150, 704);
  tapAt("Close", 1300, 690);
  expect(taps).toEqual(["Apply"]);

  tapAt("Close", 1350, 650);
  tapAt("Confirm", 1800, 650);
  tapAt("More", 3000, 200);
  tapAt("More", 3150, 200);
  expect(taps).toEqual(["Apply", "Close", "Confirm", "More", "More"]);
});

test("VoiceOver hears errors and statuses, once each, where TalkBack has live regions", () => {
  const announce = jest.mocked(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  );
  announce.mockClear();
  const page = (status) => (
    <>
      <AppText>Plumber</AppText>
      <Banner tone="bad" message="The card was declined." />
      <TextField label="Name" error="Fill this in." />
      <Column aria-live="polite">
        <AppText>{status}</AppText>
      </Column>
    </>
  );
  render(page("Accepted"));
  screen.rerender(page("On the way"));
  const heard = [
    ["The card was declined.", { queue: false }],
    ["Fill this in.", { queue: true }],
    ["Accepted", { queue: true }],
    ["On the way", { queue: true }],
  ];
  expect(announce.mock.calls).toEqual(onIos ? heard : []);
});

test("a sheet turns with the phone, and on iOS waits until the one that it replaces has gone", async () => {
  const sheet = (title) => (
    <Column>
      <Sheet key={title} title={title} onClose={jest.fn()} />
    </Column>
  );
  render(sheet("First"));
  await pass();
  expect(screen.getByText("First")).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain(
    "landscape",
  );

  screen.rerender(sheet("Second"));
  await pass(100);
  expect(screen.queryAllByText("Second")).toHaveLength(onIos ? 0 : 1);
  await pass(SECOND);
  expect(screen.getByText("Second")).toBeOnTheScreen();
});
