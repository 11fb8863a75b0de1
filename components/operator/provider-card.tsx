import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FailureBanner } from "@/components/ui/failure-banner";
import { Row } from "@/components/ui/layout";
import { RowContent } from "@/components/ui/row-content";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import {
  operatorKeys,
  useAllServices,
  type ListedProvider,
} from "@/hooks/operator/use-operator-data";
import { api } from "@/lib/api";
import { askToConfirm } from "@/lib/device/ask";
import { refresh } from "@/lib/query/client";

export function ListedProviderCard({
  provider,
}: {
  provider: ListedProvider;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { userId, approved, online, ratingAvg, ratingCount } = provider;
  const name = formats.personName(provider);
  const offered = useAllServices().data?.filter(({ id }) =>
    provider.serviceTypeIds.includes(id),
  );
  const { mutate, isPending, error } = useMutation({
    mutationFn: (body: { approved: boolean }) =>
      api("POST /operator/providers/:userId/approval", {
        params: { userId },
        body,
      }),
    onSettled: () => refresh(operatorKeys.providers),
  });

  async function withdraw(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t("operator.providers.askWithdraw", { name }),
      message: t("operator.providers.withdrawHint"),
      confirmLabel: t("operator.providers.withdraw"),
      destructive: true,
    });
    if (confirmed) mutate({ approved: false });
  }

  return (
    <Card testID="provider-card">
      <RowContent
        leading={<Avatar name={provider.name} photoUrl={provider.photoUrl} />}
        title={name}
        caption={formats.ltr(provider.phone)}
      />
      <Row wrap gap={6}>
        <Badge
          label={t(
            approved
              ? "operator.providers.approved"
              : "operator.providers.pending",
          )}
          tone={approved ? "good" : "caution"}
        />
        {online && <Badge label={t("operator.providers.online")} tone="info" />}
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
        <AppText muted>
          {offered.map(formats.serviceName).join(" · ") ||
            t("operator.providers.noServices")}
        </AppText>
      )}
      <FailureBanner error={error} />
      {approved ? (
        <Button
          label={t("operator.providers.withdraw")}
          variant="outlined"
          tone="neutral"
          compact
          loading={isPending}
          onPress={withdraw}
        />
      ) : (
        <Button
          label={t("operator.providers.approve")}
          icon="check"
          compact
          loading={isPending}
          onPress={() => mutate({ approved: true })}
        />
      )}
    </Card>
  );
}
