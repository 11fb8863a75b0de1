import { useState, type ReactElement } from "react";
import { CurrencyRow } from "@/components/firm/currency-row";
import { OPERATOR_ICONS } from "@/components/operator/sections";
import { ServiceSheet } from "@/components/firm/service-sheet";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ServiceTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/layout";
import { RowContent } from "@/components/ui/row-content";
import { Screen } from "@/components/ui/screen";
import { EmptyCard, Loaded } from "@/components/ui/states";
import { serviceTone } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useInstallation } from "@/lib/data/installation";
import { useStaffing } from "@/lib/data/providers";
import { useAllServices } from "@/lib/data/service-types";

export function ServiceTypesScreen(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const services = useAllServices();
  const [editing, setEditing] = useState<{ id?: string }>();
  const currency = useInstallation().data?.currency;
  const staffed = useStaffing().data?.serviceTypeIds;

  return (
    <Screen
      title={t("operator.sections.ServiceTypes")}
      onRefresh={services.refetch}
      footer={
        services.data &&
        currency && (
          <Button
            label={t("operator.services.add")}
            icon="plus"
            onPress={() => setEditing({})}
          />
        )
      }
    >
      {currency === null && <CurrencyRow currency={null} />}
      <Loaded query={services}>
        {(all) =>
          all.length ? (
            all.map((service) => (
              <Card
                key={service.id}
                stripe={service.active ? serviceTone(service) : "neutral"}
                onPress={() => setEditing(service)}
              >
                <RowContent
                  leading={<ServiceTile service={service} />}
                  title={formats.serviceName(service)}
                  caption={formats.serviceTerms(service)}
                  trailing={
                    <Row>
                      {!service.active && (
                        <Badge
                          label={t("operator.services.off")}
                          tone="neutral"
                        />
                      )}
                      {service.active &&
                        staffed?.includes(service.id) === false && (
                          <Badge
                            label={t("operator.services.unstaffed")}
                            tone="caution"
                          />
                        )}
                      <Icon name="chevron-right" />
                    </Row>
                  }
                />
              </Card>
            ))
          ) : (
            <EmptyCard
              icon={OPERATOR_ICONS.ServiceTypes}
              title={t("operator.services.none")}
              message={t("operator.setup.missing.services")}
            />
          )
        }
      </Loaded>
      {editing && currency && (
        <ServiceSheet
          service={services.data?.find(({ id }) => id === editing.id)}
          currency={currency}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
