import type { ReactNode } from "react";
import type { AppTheme } from "@/constants/theme";
import type { Point } from "@/shared/distance";

/** `undetermined`: the person has not been asked yet. */
export type PermissionState = "granted" | "denied" | "undetermined";

/** `takenAt` is the device's own stamp, not the server's time. */
export type Fix = Point & { takenAt: number };

export type BackgroundUpdates = {
  intervalMs: number;
  precise: boolean;
  /** What Android shows for as long as the updates run. */
  notice: { title: string; body: string };
};

/** `optimised` is Android's default for an app, and `saver` its switch for the whole phone. */
export type BatteryLimit = "optimised" | "saver";

/** What a tap on an alert opens. */
export type AlertTarget =
  { screen: "home" } | { screen: "booking" | "chat"; bookingId: string };

/** An alert replaces an earlier one with the same id. */
export type LocalAlert = {
  id: string;
  title: string;
  body: string;
  target: AlertTarget;
  /** `timely` gets through iOS's Focus. So does `ringing`, which also sounds like a call. */
  urgency?: "timely" | "ringing";
};

export type WallTimePickerProps = {
  /** A local date and time, held as milliseconds as though it were UTC. */
  value: number;
  onChange: (wallTime: number) => void;
  labels: { date: string; time: string };
  theme: AppTheme;
};

export type TimeOfDayPickerProps = {
  /** Such as "08:30". */
  value: string;
  onChange: (time: string) => void;
  label: string;
  theme: AppTheme;
};

export type SwipeAreaProps = {
  enabled: boolean;
  /** How far a finger moves sideways before it counts as a swipe. */
  slack: number;
  onMove: (distance: number) => void;
  /** With 0 if the swipe was interrupted. */
  onEnd: (distance: number) => void;
  children: ReactNode;
};
