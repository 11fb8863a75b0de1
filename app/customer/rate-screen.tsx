import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { StarPicker } from "@/components/rating/star-picker";
import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { EmptyCard, Loaded } from "@/components/ui/states";
import { TextField } from "@/components/ui/text-field";
import { SPACE } from "@/constants/theme";
import { useBooking, useRateBooking } from "@/lib/data/bookings";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useForm } from "@/hooks/use-form";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { showToast } from "@/lib/device/toast";
import type { ScreenProps } from "@/lib/navigation/screens";
import { LIMITS } from "@/shared/limits";

export function RateScreen({
  route,
  navigation,
}: ScreenProps<"Rate">): ReactElement {
  const { bookingId: id } = route.params;
  const t = useT();
  const formats = useFormats();
  const booking = useBooking(id);
  const rate = useRateBooking();
  const ratable = booking.data?.status === "completed" && !booking.data.rating;
  const goHome = () => navigation.popTo("CustomerTabs", { screen: "Home" });

  const form = useForm({
    route: "POST /bookings/:id/rating",
    initial: { stars: 0, comment: "" },
    messages: { comment: t("errors.tooLong", { limit: LIMITS.commentLength }) },
    onSubmit: async (body): Promise<void> => {
      await rate.mutateAsync({ id, ...body });
      showToast(t("chat.rate.thanks"));
      leave();
    },
  });
  const { stars, comment } = form.values;
  const leave = useDiscardGuard(ratable && comment.trim() !== "", goHome);

  return (
    <Screen
      title={t("chat.rate.title")}
      footer={
        ratable && (
          <>
            {form.failure && <Banner tone="bad" message={form.failure} />}
            <Button
              label={t(stars ? "chat.rate.submit" : "chat.rate.choose")}
              disabled={!stars}
              loading={form.submitting}
              onPress={form.submit}
            />
            <Button
              label={t("chat.rate.skip")}
              variant="plain"
              tone="neutral"
              onPress={goHome}
            />
          </>
        )
      }
    >
      <Loaded query={booking}>
        {({ provider = { name: "" }, service, rating }) =>
          ratable ? (
            <>
              <Card style={styles.card}>
                <Avatar
                  name={provider.name}
                  photoUrl={booking.data?.provider?.photoUrl}
                  size={72}
                />
                <AppText variant="section" align="center">
                  {t("chat.rate.question", {
                    name: formats.personName(provider),
                  })}
                </AppText>
                <AppText muted align="center">
                  {formats.serviceName(service)}
                </AppText>
                <StarPicker
                  value={stars}
                  onChange={(chosen) => form.set("stars", chosen)}
                />
              </Card>
              <TextField
                label={t("chat.rate.comment")}
                multiline
                limit={LIMITS.commentLength}
                {...form.field("comment")}
              />
            </>
          ) : (
            <EmptyCard
              icon="star-outline"
              title={t(rating ? "chat.rate.thanks" : "chat.rate.notYet")}
              message={rating && t("chat.rate.stars", { stars: rating.stars })}
              action={{ label: t("common.done"), onPress: goHome }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: SPACE.lg },
});
