import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FailureBanner } from "@/components/ui/failure-banner";
import { Column, Row } from "@/components/ui/layout";
import { SPACE } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { setApproval } from "@/lib/data/providers";
import { useAllServices } from "@/lib/data/service-types";
import { askToConfirm } from "@/lib/device/ask";
import { joinFacts } from "@/lib/format/facts";
import { describeHours } from "@/lib/hours/week";
import { useWrite } from "@/lib/writes";
import type { NamedProvider } from "@/shared/contract";
import { Cells } from "./cells";
import { PersonRow } from "./person-row";

const APPROVAL_TONES = {
  pending: "caution",
  approved: "good",
  withdrawn: "neutral",
} as const;
const ACTION = {
  variant: "tinted",
  compact: true,
  style: { flexGrow: 1 },
} as const;

type Props = { provider: NamedProvider; onOffToday: () => void };

export function ProviderRow({ provider, onOffToday }: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const navigation = useNavigation();
  const { userId, approval, online, ratingAvg, ratingCount, workingHours } =
    provider;
  const approved = approval === "approved";
  const offered = useAllServices().data?.filter(({ id }) =>
    provider.serviceTypeIds.includes(id),
  );
  const { mutate, isPending, error } = useWrite(setApproval);

  async function withdraw(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t("operator.providers.askWithdraw", {
        name: formats.personName(provider),
      }),
      message: t("operator.providers.withdrawHint"),
      confirmLabel: t("operator.providers.withdraw"),
      destructive: true,
    });
    if (confirmed) mutate({ userId, approved: false });
  }

  return (
    <Card testID="provider-card">
      <Cells>
        <PersonRow person={provider} />
        <Column gap={SPACE.xs}>
          <Row wrap gap={6}>
            <Badge
              label={t(`operator.providers.${approval}`)}
              tone={APPROVAL_TONES[approval]}
            />
            {online && (
              <Badge label={t("operator.providers.online")} tone="info" />
            )}
            <Badge
              icon="map-marker-radius-outline"
              label={formats.distance(provider.radiusKm)}
              tone="neutral"
            />
            {ratingCount > 0 && (
              <Badge
                icon="star"
                label={`${formats.number(ratingAvg)} (${ratingCount})`}
                tone="orange"
              />
            )}
          </Row>
          {offered && (
            <AppText>
              {joinFacts(...offered.map(formats.serviceName)) ||
                t("operator.providers.noServices")}
            </AppText>
          )}
          <AppText variant="caption" muted>
            {workingHours
              ? describeHours(workingHours, formats, t)
              : t("hours.provider.always")}
          </AppText>
        </Column>
        <Row wrap>
          <Button
            {...ACTION}
            label={t("hours.provider.title")}
            onPress={() => navigation.navigate("ProviderHours", { userId })}
          />
          {approved && (
            <Button
              {...ACTION}
              label={t("diary.off.today")}
              onPress={onOffToday}
            />
          )}
        </Row>
        {approved ? (
          <Button
            label={t("operator.providers.withdraw")}
            variant="plain"
            tone="neutral"
            compact
            loading={isPending}
            onPress={withdraw}
          />
        ) : (
          <Button
            label={t("operator.providers.approve")}
            icon="check"
            variant={approval === "pending" ? "solid" : "outlined"}
            compact
            loading={isPending}
            onPress={() => mutate({ userId, approved: true })}
          />
        )}
      </Cells>
      <FailureBanner error={error} />
    </Card>
  );
}
