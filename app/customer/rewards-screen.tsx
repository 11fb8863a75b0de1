import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { GroupLabel } from "@/components/ui/group-label";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/layout";
import { Screen } from "@/components/ui/screen";
import { SettingsRow } from "@/components/ui/settings-row";
import { EmptyCard, Loaded } from "@/components/ui/states";
import { SPACE } from "@/constants/theme";
import { useFirmMoney } from "@/hooks/use-firm-money";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { REWARDS_KEY, useRewards } from "@/lib/data/rewards";
import { copyAndTell } from "@/lib/device/copy-and-tell";
import { shareText } from "@/lib/device/share";
import { phoneZoneAt } from "@/lib/format/time";

/** `reward` is left out while a referral earns nothing. */
function CodeCard({
  code,
  reward,
}: {
  code: string;
  reward?: string;
}): ReactElement {
  const t = useT();
  const invitation = t("rewards.invitation", {
    app: t("common.appName"),
    code,
  });
  const share = async () =>
    (await shareText(invitation)) || copyAndTell(invitation);
  return (
    <Card style={styles.codeCard}>
      <IconTile icon="gift-outline" size={56} />
      <AppText variant="group" muted align="center">
        {t("rewards.yourCode")}
      </AppText>
      <AppText
        variant="display"
        tone="brand"
        align="center"
        selectable
        style={styles.code}
      >
        {code}
      </AppText>
      <AppText muted align="center">
        {reward ? t("rewards.how", { amount: reward }) : t("rewards.noReward")}
      </AppText>
      <Row wrap style={styles.actions}>
        <Button
          label={t("rewards.share")}
          icon="share-variant"
          compact
          onPress={share}
        />
        <Button
          label={t("common.copy")}
          icon="content-copy"
          variant="tinted"
          compact
          onPress={() => copyAndTell(code)}
        />
      </Row>
    </Card>
  );
}

function Figure({
  value,
  label,
}: {
  value: string;
  label: string;
}): ReactElement {
  return (
    <Card style={styles.figure} testID="reward-figure">
      <AppText variant="total">{value}</AppText>
      <AppText variant="caption" muted>
        {label}
      </AppText>
    </Card>
  );
}

export function RewardsScreen(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const money = useFirmMoney();
  const rewards = useRewards();
  useRefetchOnFocus(REWARDS_KEY);

  return (
    <Screen title={t("common.tabs.rewards")} onRefresh={rewards.refetch}>
      <Loaded query={rewards}>
        {({
          referralCode,
          referralRewardMinor,
          successfulReferrals,
          rewardBalanceMinor,
          credits,
        }) => (
          <>
            <CodeCard
              code={referralCode}
              reward={
                referralRewardMinor > 0 ? money(referralRewardMinor) : undefined
              }
            />
            <Row wrap gap={SPACE.row} style={styles.figures}>
              <Figure
                value={formats.number(successfulReferrals)}
                label={t("rewards.referrals")}
              />
              <Figure
                value={money(rewardBalanceMinor)}
                label={t("rewards.balance")}
              />
            </Row>
            <GroupLabel label={t("rewards.earned")} />
            {credits.map(({ rewardMinor, earnedAt }, index) => (
              <SettingsRow
                key={index}
                icon="account-heart-outline"
                tone="good"
                title={t("rewards.credit")}
                caption={formats.at(earnedAt, phoneZoneAt(earnedAt), "date")}
                trailing={
                  <AppText variant="strong" tone="good">
                    {money(rewardMinor)}
                  </AppText>
                }
              />
            ))}
            {credits.length ? (
              <AppText variant="caption" muted>
                {t("rewards.automatic")}
              </AppText>
            ) : (
              <EmptyCard
                icon="wallet-giftcard"
                title={t("rewards.none")}
                message={
                  referralRewardMinor > 0 ? t("rewards.automatic") : undefined
                }
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeCard: { alignItems: "center", paddingVertical: SPACE.lg },
  code: { letterSpacing: 3 },
  actions: { justifyContent: "center", marginTop: SPACE.xs },
  figures: { alignItems: "stretch" },
  figure: { flexGrow: 1, minWidth: "45%", gap: 0 },
});
