import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/layout";
import { SPACE } from "@/constants/theme";
import { useOpenBooking } from "@/hooks/operator/use-open-booking";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useT } from "@/hooks/use-language";
import { BookingDetails } from "./booking-details";

/** A screen, and beside it the booking that `useOpenBooking` opened there. */
export function BookingBeside({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const t = useT();
  const { colors } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { besideId, close } = useOpenBooking();
  const title = t("operator.bookings.title");

  return (
    <View style={styles.both}>
      <Column grow>{children}</Column>
      {besideId && (
        <View
          role="complementary"
          aria-label={title}
          style={[
            styles.panel,
            {
              backgroundColor: colors.page,
              borderColor: colors.line,
              paddingTop: top,
              paddingBottom: bottom,
            },
          ]}
        >
          <Row spread style={styles.header}>
            <AppText variant="section" heading>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t("common.close")}
              onPress={close}
            />
          </Row>
          <ScrollView
            key={besideId}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <BookingDetails bookingId={besideId} />
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  both: { flex: 1, flexDirection: "row" },
  panel: { width: 368, borderStartWidth: 1 },
  header: { minHeight: 60, paddingStart: SPACE.md, paddingEnd: SPACE.xs },
  content: {
    gap: SPACE.row,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.lg,
  },
});
