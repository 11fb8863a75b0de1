import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FailureBanner } from "@/components/ui/failure-banner";
import { SettingsRow } from "@/components/ui/settings-row";
import { Sheet } from "@/components/ui/sheet";
import { useOpenBooking } from "@/hooks/operator/use-open-booking";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useServerNow } from "@/hooks/use-server-now";
import { giveTodayOff } from "@/lib/data/providers";
import { bookingLine } from "@/lib/diary/entry-wording";
import { useWrite } from "@/lib/writes";
import type { DiaryProvider } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";
import { PersonRow } from "./person-row";

type Props = {
  provider: Pick<DiaryProvider, "id" | "name" | "phone" | "photoUrl">;
  onClose: () => void;
};

const OUTCOME_MARKS = {
  nobody: { icon: "account-search-outline", tone: "bad" },
  colleague: { icon: "account-switch-outline", tone: "good" },
  kept: { icon: "account-clock-outline", tone: "caution" },
} as const;

/** Call a provider, change their hours, or give them today off and see what becomes of their jobs. */
export function ProviderSheet({ provider, onClose }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const navigation = useNavigation();
  const now = useServerNow(MINUTE);
  const { open } = useOpenBooking();
  const { mutate, isPending, error, data: handedBack } = useWrite(giveTodayOff);

  if (handedBack)
    return (
      <Sheet
        title={t("diary.off.done", { name: formats.personName(provider) })}
        onClose={onClose}
        footer={<Button label={t("common.done")} onPress={onClose} />}
      >
        {handedBack.length === 0 && (
          <AppText muted>{t("diary.off.noneLeft")}</AppText>
        )}
        {handedBack.map(({ booking, outcome }) => (
          <SettingsRow
            key={booking.id}
            {...OUTCOME_MARKS[outcome]}
            title={t(`diary.off.${outcome}`)}
            caption={bookingLine(booking, now, formats)}
            onPress={() => {
              onClose();
              open(booking.id);
            }}
          />
        ))}
      </Sheet>
    );

  return (
    <Sheet
      title={t("common.roles.provider")}
      onClose={onClose}
      footer={
        <>
          <FailureBanner error={error} />
          <Button
            label={t("diary.off.today")}
            icon="account-off-outline"
            variant="outlined"
            tone="caution"
            loading={isPending}
            onPress={() => mutate(provider.id)}
          />
          <AppText variant="caption" muted align="center">
            {t("diary.off.hint")}
          </AppText>
        </>
      }
    >
      <PersonRow person={provider} />
      <SettingsRow
        icon="clock-outline"
        tone="info"
        title={t("operator.providers.hours")}
        onPress={() => {
          onClose();
          navigation.navigate("ProviderHours", { userId: provider.id });
        }}
      />
    </Sheet>
  );
}
