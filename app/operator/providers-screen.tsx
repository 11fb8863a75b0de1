import type { ReactElement } from "react";
import { ListedProviderCard } from "@/components/operator/provider-card";
import { OPERATOR_ICONS } from "@/components/operator/sections";
import { IconButton } from "@/components/ui/icon-button";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { EmptyCard } from "@/components/ui/states";
import { useT } from "@/hooks/use-language";
import {
  operatorKeys,
  useListedProviders,
} from "@/hooks/operator/use-operator-data";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";

export function ProvidersScreen(): ReactElement {
  const t = useT();
  const pages = useListedProviders();
  // Not polled: a row that moved under the thumb could get the wrong person approved.
  useRefetchOnFocus(operatorKeys.providers);

  return (
    <Screen
      title={t("operator.sections.Providers")}
      scroll={false}
      action={
        <IconButton
          icon="refresh"
          label={t("operator.providers.refresh")}
          onPress={pages.refetch}
        />
      }
    >
      <PagedList
        pages={pages}
        keyOf={({ userId }) => userId}
        renderItem={(provider) => <ListedProviderCard provider={provider} />}
        empty={
          <EmptyCard
            icon={OPERATOR_ICONS.Providers}
            title={t("operator.providers.none")}
            message={t("operator.providers.noneHint")}
          />
        }
      />
    </Screen>
  );
}
