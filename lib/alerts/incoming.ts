import { AppState } from "react-native";
import { fetchBooking, listedBooking } from "@/lib/data/bookings";
import { checkNotices } from "@/lib/data/notices";
import { notificationPermission, showAlert } from "@/lib/device/notifications";
import {
  localPushGateway,
  type PushGateway,
  type PushMessage,
} from "@/lib/device/push-gateway";
import { showToast } from "@/lib/device/toast";
import type { LocalAlert } from "@/lib/device/types";
import { otherPartyName } from "@/lib/notices/wording";
import { onSessionEnd } from "@/lib/session/personal-data";
import { createPersonalStore } from "@/lib/session/personal-store";
import { onServerEvent, type EventOf } from "@/lib/socket";
import {
  sessionToken,
  useSessionStore,
  type SessionUser,
} from "@/lib/stores/session";
import type {
  Booking,
  ChatMessage,
  Notice,
  NoticeKind,
  ServerEvent,
} from "@/shared/contract";
import { SECOND } from "@/shared/durations";
import { isOpen } from "@/shared/statuses";
import { dropReminder } from "./reminders";
import { isOnScreen } from "./targets";
import { chatAlert, noticeAlert, progressAlert } from "./wording";

/** After a long absence the rest wait on Home without ringing. */
const MOST_RUNG_AT_ONCE = 3;
/** Twice as many as the server lists. */
const RUNG_IDS_KEPT = 200;
/** A driver has the job's screen open, but is watching the road. */
const RUNG_EVEN_ON_SCREEN: readonly NoticeKind[] = [
  "job_cancelled",
  "job_taken_back",
  "job_moved",
  "job_corrected",
];

const gateway: PushGateway = localPushGateway;

/** On the device, so that a notice rings once however often the app is started. */
const rungNotices = createPersonalStore("rung-notices", {
  ids: [] as string[],
});
/** By booking. The server repeats a status when something else about the booking changes. */
const lastStatus = new Map<string, string>();
/** By booking. A message that came by socket has rung before its notice arrives. */
const lastMessageAt = new Map<string, number>();
let hasListedNotices = false;

const readBooking = (id: string): Promise<Booking | undefined> =>
  fetchBooking(id).catch(() => listedBooking(id));

async function tell(
  user: SessionUser,
  alert: LocalAlert,
  { mayToast = true, evenOnScreen = false } = {},
): Promise<void> {
  const allowed = (await notificationPermission()) === "granted";
  if (useSessionStore.getState().user?.id !== user.id) return;
  const onScreen = isOnScreen(alert.target, user.role);
  if (allowed && (evenOnScreen || !onScreen)) await showAlert(alert);
  else if (mayToast && !onScreen && AppState.currentState === "active")
    showToast(alert.title);
}

/** The steps of a job under way, which are stale too soon to wait as notices. */
async function tellProgress(
  user: SessionUser,
  { bookingId, status, late = false }: EventOf<"booking.status">,
): Promise<void> {
  if (user.role === "operator") return;
  if (!isOpen(status)) return dropReminder(bookingId);
  if (lastStatus.get(bookingId) === `${status} ${late}`) return;
  lastStatus.set(bookingId, `${status} ${late}`);
  const booking = listedBooking(bookingId);
  const known = booking?.provider ? booking : await readBooking(bookingId);
  const alert = known && progressAlert(user.role, { ...known, status, late });
  if (alert) await tell(user, alert);
}

async function otherName(
  { role }: SessionUser,
  bookingId: string | undefined,
): Promise<string | undefined> {
  if (!bookingId || role === "operator") return undefined;
  return (
    otherPartyName(role, listedBooking(bookingId)) ??
    otherPartyName(role, await readBooking(bookingId))
  );
}

async function tellMessage(
  user: SessionUser,
  message: ChatMessage,
): Promise<void> {
  const { bookingId, senderId, sentAt } = message;
  if (senderId === user.id) return;
  if (lastMessageAt.get(bookingId) === Date.parse(sentAt)) return;
  lastMessageAt.set(bookingId, Date.parse(sentAt));
  await tell(user, chatAlert(message, await otherName(user, bookingId)));
}

const rangAsMessage = ({ kind, bookingId = "", at }: Notice): boolean =>
  kind === "message" &&
  Date.parse(at) - (lastMessageAt.get(bookingId) ?? 0) < SECOND;

async function tellNotices(
  user: SessionUser,
  notices: readonly Notice[],
): Promise<void> {
  // A toast would only repeat Home, or put old news over whatever a link has opened.
  const mayToast =
    hasListedNotices && !isOnScreen({ screen: "home" }, user.role);
  hasListedNotices = true;
  await rungNotices.start();
  const { ids } = rungNotices.getState();
  const fresh = notices.filter(({ id }) => !ids.includes(id));
  if (fresh.length === 0) return;
  const rung = new Set([...notices.map(({ id }) => id), ...ids]);
  rungNotices.setState({ ids: [...rung].slice(0, RUNG_IDS_KEPT) });
  for (const notice of fresh.slice(0, MOST_RUNG_AT_ONCE).reverse()) {
    if (rangAsMessage(notice)) continue;
    if (notice.bookingId && notice.booking?.cancelCause)
      await dropReminder(notice.bookingId);
    const name = await otherName(user, notice.bookingId);
    const evenOnScreen =
      !notice.bookingId || RUNG_EVEN_ON_SCREEN.includes(notice.kind);
    await tell(user, noticeAlert(notice, name), { mayToast, evenOnScreen });
  }
}

async function receive(user: SessionUser, message: PushMessage): Promise<void> {
  if (message.type === "notices") await tellNotices(user, message.notices);
  if (message.type === "booking.status") await tellProgress(user, message);
  if (message.type === "chat.message") await tellMessage(user, message);
}

function onPush(message: PushMessage): void {
  const { user } = useSessionStore.getState();
  if (user) receive(user, message).catch(console.warn);
}

/** In front, the screens refetch the notices. Behind, there may be no screens. */
function checkFromBackground(event: ServerEvent): void {
  const isNews =
    event.type === "changed" && event.resources.includes("notices");
  if (isNews && AppState.currentState !== "active") void checkNotices();
}

function stopAlerts(): void {
  gateway.register(null);
  lastStatus.clear();
  lastMessageAt.clear();
  hasListedNotices = false;
}

/** Turns the gateway's messages into alerts, until the session ends. A second call adds nothing. */
export async function startAlerts(): Promise<void> {
  gateway.onMessage(onPush);
  onServerEvent(checkFromBackground);
  onSessionEnd(stopAlerts);
  gateway.register(await sessionToken());
}
