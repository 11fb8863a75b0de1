import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Grid } from "@/components/ui/grid";
import { ServiceTile } from "@/components/ui/icon-tile";
import { Column } from "@/components/ui/layout";
import { LARGE_TEXT, SIZE, SPACE } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import type { ServiceType } from "@/shared/contract";
import { MINUTE } from "@/shared/durations";

type Props = {
  services: ServiceType[];
  onPick: (service: ServiceType) => void;
};

export function ServiceGrid({ services, onPick }: Props): ReactElement {
  const formats = useFormats();
  const { width, fontScale } = useWindowDimensions();
  const columns =
    (width >= SIZE.wide ? 4 : 2) / (fontScale > LARGE_TEXT ? 2 : 1);
  return (
    <Grid columns={columns} gap={SPACE.row}>
      {services.map((service) => (
        <Card
          key={service.id}
          onPress={() => onPick(service)}
          style={styles.card}
        >
          <ServiceTile service={service} size={52} />
          <Column gap={2}>
            <AppText variant="strong">{formats.serviceName(service)}</AppText>
            <AppText variant="row" tone="brand">
              {formats.money(service.basePriceMinor, service.currency)}
            </AppText>
            <AppText variant="caption" muted>
              {formats.duration(service.durationMinutes * MINUTE)}
            </AppText>
          </Column>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
