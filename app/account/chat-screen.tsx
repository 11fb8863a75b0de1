import { useRef, type ReactElement } from "react";
import {
  Platform,
  ScrollView,
  StyleSheet,
  type NativeScrollEvent,
} from "react-native";
import { Bubble, UnsentBubble } from "@/components/chat/bubbles";
import { ChatFooter } from "@/components/chat/chat-footer";
import { Screen } from "@/components/ui/screen";
import { EmptyCard, Loaded } from "@/components/ui/states";
import { SIZE, SPACE } from "@/constants/theme";
import { useSessionUser } from "@/lib/data/account";
import { useBooking } from "@/lib/data/bookings";
import { useChatThread } from "@/hooks/use-chat-thread";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import type { ScreenProps } from "@/lib/navigation/screens";
import { MINUTE } from "@/shared/durations";

const isNearEnd = ({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): boolean =>
  contentSize.height - contentOffset.y - layoutMeasurement.height < 160;

export function ChatScreen({ route }: ScreenProps<"Chat">): ReactElement {
  const { bookingId } = route.params;
  const t = useT();
  const formats = useFormats();
  const now = useServerNow(MINUTE);
  const user = useSessionUser();
  const { data: booking } = useBooking(bookingId);
  const { thread, unsent } = useChatThread(bookingId);
  const other =
    user?.role === "customer" ? booking?.provider : booking?.customer;

  const scroller = useRef<ScrollView>(null);
  const following = useRef(true);
  const lastOffset = useRef(0);
  // Only scrolling up leaves the end. A keyboard or a long message also puts it far away.
  const noteScroll = (event: NativeScrollEvent) => {
    if (isNearEnd(event)) following.current = true;
    else if (event.contentOffset.y < lastOffset.current)
      following.current = false;
    lastOffset.current = event.contentOffset.y;
  };
  // Someone reading older messages is left there, unless they have just written one.
  const follow = () => {
    if (following.current || unsent.length)
      scroller.current?.scrollToEnd({ animated: false });
  };

  return (
    <Screen
      title={other ? formats.personName(other) : t("chat.title")}
      subtitle={booking && formats.serviceName(booking.service)}
      scroll={false}
      footer={
        booking && user && <ChatFooter booking={booking} senderId={user.id} />
      }
    >
      <ScrollView
        ref={scroller}
        role="log"
        aria-label={t("chat.title")}
        tabIndex={Platform.OS === "web" ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => noteScroll(nativeEvent)}
        onLayout={follow}
        onContentSizeChange={follow}
        contentContainerStyle={styles.thread}
      >
        <Loaded query={thread}>
          {(messages) =>
            messages.length + unsent.length ? (
              messages.map(({ id, text, senderId, sentAt }) => (
                <Bubble
                  key={id}
                  text={text}
                  own={senderId === user?.id}
                  note={formats.dayAndTime(Date.parse(sentAt), undefined, now)}
                />
              ))
            ) : (
              <EmptyCard
                icon="message-text-outline"
                title={t("chat.none")}
                message={booking?.chatOpen ? t("chat.noneHint") : undefined}
              />
            )
          }
        </Loaded>
        {unsent.map((message) => (
          <UnsentBubble
            key={message.clientId}
            message={message}
            mayRetry={booking?.chatOpen !== false}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thread: {
    width: "100%",
    maxWidth: SIZE.column,
    alignSelf: "center",
    gap: SPACE.row,
    padding: SPACE.gutter,
    paddingTop: SPACE.xs,
  },
});
