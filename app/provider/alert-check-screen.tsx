import type { ReactElement } from "react";
import { Platform } from "react-native";
import {
  PocketWarning,
  PositionWarning,
  SoundWarnings,
} from "@/components/provider/duty-warnings";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { GroupLabel } from "@/components/ui/group-label";
import { Row } from "@/components/ui/layout";
import { RowContent } from "@/components/ui/row-content";
import { Screen } from "@/components/ui/screen";
import { SettingsRow } from "@/components/ui/settings-row";
import { useAlertTest } from "@/hooks/provider/use-alert-test";
import { usePermissionRemedy } from "@/hooks/provider/use-phone-settings";
import { useT } from "@/hooks/use-language";
import { usePermission } from "@/hooks/use-permission";
import { openSystemSettings } from "@/lib/device/links";
import { alarmsNeedAllowing } from "@/lib/device/power";
import { followAlarmAdvice, useAlarmAdvice } from "@/lib/duty/alarm-advice";

/** The settings that the app cannot read, or can do without. */
function PhoneSettings(): ReactElement {
  const t = useT();
  const background = usePermission("background");
  const allowAlways = usePermissionRemedy("background");
  const alarmsSeenTo = useAlarmAdvice(({ followed }) => followed);
  return (
    <>
      <GroupLabel label={t("provider.alerts.settings")} />
      <SettingsRow
        icon="bell-outline"
        tone="info"
        title={t("provider.alerts.sound")}
        caption={t("provider.alerts.soundHint")}
        onPress={openSystemSettings}
      />
      {alarmsNeedAllowing() && alarmsSeenTo && (
        <SettingsRow
          icon="alarm"
          tone="orange"
          title={t("provider.warning.alarmSettings")}
          caption={t("provider.warning.alarms")}
          onPress={followAlarmAdvice}
        />
      )}
      {/* iOS starts no JavaScript for a relaunch in the background, so "Always" gains nothing there. */}
      {Platform.OS === "android" && background !== "granted" && (
        <SettingsRow
          icon="cellphone-marker"
          tone="teal"
          title={t("provider.alerts.always")}
          caption={t("provider.alerts.alwaysHint")}
          onPress={allowAlways?.onPress}
        />
      )}
    </>
  );
}

export function AlertCheckScreen(): ReactElement {
  const t = useT();
  const [stage, goTo] = useAlertTest();
  return (
    <Screen title={t("provider.alerts.title")}>
      <Card tone={stage === "idle" ? undefined : "brand"}>
        <RowContent
          icon="bell-ring-outline"
          title={t(`provider.alerts.${stage}`)}
          caption={t(`provider.alerts.${stage}Hint`)}
        />
        {stage === "idle" ? (
          <Row wrap>
            <Button
              label={t("provider.alerts.ringNow")}
              onPress={() => goTo("ringing")}
              half
            />
            <Button
              label={t("provider.alerts.ringLater")}
              variant="tinted"
              onPress={() => goTo("waiting")}
              half
            />
          </Row>
        ) : (
          <Button
            label={t("provider.alerts.stop")}
            variant="outlined"
            onPress={() => goTo("idle")}
          />
        )}
      </Card>
      <PositionWarning />
      <PocketWarning />
      <SoundWarnings />
      {openSystemSettings && <PhoneSettings />}
    </Screen>
  );
}
