import type { ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { TextField } from "@/components/ui/text-field";
import { useT } from "@/hooks/use-language";
import {
  keepChatDraft,
  queueChatMessage,
  useChatStore,
} from "@/lib/chat/unsent";
import { codePointCount, LIMITS } from "@/shared/limits";

export function ChatComposer({
  bookingId,
  senderId,
}: {
  bookingId: string;
  senderId: string;
}): ReactElement {
  const t = useT();
  const draft = useChatStore(({ drafts }) => drafts[bookingId] ?? "");
  const limit = LIMITS.messageLength;
  const length = codePointCount(draft.trim());

  function send(): void {
    // Read afresh, since a double tap comes before the next render.
    const text = useChatStore.getState().drafts[bookingId]?.trim();
    if (text && length <= limit)
      queueChatMessage({ bookingId, senderId, text });
  }

  return (
    <>
      <Row>
        <Column grow>
          <TextField
            label={t("chat.message")}
            labelHidden
            placeholder={t("chat.message")}
            multiline
            value={draft}
            onChangeText={(text) => keepChatDraft(bookingId, text)}
          />
        </Column>
        <IconButton
          icon="send"
          tone={length && length <= limit ? "brand" : "neutral"}
          label={t("chat.send")}
          onPress={send}
        />
      </Row>
      {length > limit && (
        <AppText role="alert" variant="caption" tone="bad">
          {`${t("errors.tooLong", { limit })} ${length}/${limit}`}
        </AppText>
      )}
    </>
  );
}
