import { useState, type ReactElement } from "react";
import { BookingBeside } from "@/components/booking-desk/booking-beside";
import { ProviderRow } from "@/components/operator/provider-row";
import { ProviderSheet } from "@/components/operator/provider-sheet";
import { OPERATOR_ICONS } from "@/components/operator/sections";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { EmptyCard } from "@/components/ui/states";
import { useSteadyOrder } from "@/hooks/operator/use-steady-order";
import { useT } from "@/hooks/use-language";
import { useProviders } from "@/lib/data/providers";
import type { NamedProvider } from "@/shared/contract";

const keyOf = ({ userId }: NamedProvider) => userId;

export function ProvidersScreen(): ReactElement {
  const t = useT();
  const pages = useProviders();
  const items = useSteadyOrder(pages.items, keyOf);
  const [absent, setAbsent] = useState<NamedProvider>();

  return (
    <BookingBeside>
      <Screen title={t("operator.sections.Providers")} wide scroll={false}>
        <PagedList
          wide
          pages={{ ...pages, items }}
          keyOf={keyOf}
          renderItem={(provider) => (
            <ProviderRow
              provider={provider}
              onOffToday={() => setAbsent(provider)}
            />
          )}
          empty={
            <EmptyCard
              icon={OPERATOR_ICONS.Providers}
              title={t("operator.providers.none")}
              message={t("operator.providers.noneHint")}
            />
          }
        />
        {absent && (
          <ProviderSheet
            provider={{ ...absent, id: absent.userId }}
            onClose={() => setAbsent(undefined)}
          />
        )}
      </Screen>
    </BookingBeside>
  );
}
