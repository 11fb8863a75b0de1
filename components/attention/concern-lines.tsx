import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { SPACE } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { concernRemark, concernText } from "@/lib/diary/concern-wording";
import type { AttentionItem } from "@/shared/contract";
import { CONCERN_MARKS, mainConcern } from "./concern-marks";

/** Everything that is wrong with a booking, and why nobody is taking it. */
export function ConcernLines({ item }: { item: AttentionItem }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { booking, concerns, search } = item;
  const { icon, tone } = CONCERN_MARKS[mainConcern(item)];
  const remark = concernRemark(concerns, booking);
  // Beside another concern it adds nothing to the search's own reason.
  const shown = concerns.filter(
    (concern, index) => index === 0 || concern !== "unreserved",
  );

  return (
    <Row gap={SPACE.row} style={styles.top}>
      <Icon name={icon} tone={tone} />
      <Column grow gap={2}>
        {shown.map((concern) => (
          <AppText key={concern} variant="row" tone={tone}>
            {concernText(concern, booking, formats, t)}
          </AppText>
        ))}
        {remark ? (
          <AppText>
            {t("diary.quoted", { text: formats.userText(remark) })}
          </AppText>
        ) : null}
        {search && <AppText>{t(`diary.search.${search}`)}</AppText>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ top: { alignItems: "flex-start" } });
