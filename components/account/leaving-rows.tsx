import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FailureBanner } from "@/components/ui/failure-banner";
import { SettingsRow } from "@/components/ui/settings-row";
import { Sheet } from "@/components/ui/sheet";
import { Spinner } from "@/components/ui/spinner";
import { useT } from "@/hooks/use-language";
import { useDeleteAccount } from "@/lib/data/account";
import { askToConfirm } from "@/lib/device/ask";
import { leaveAccount } from "@/lib/session/actions";
import { reportFailure } from "@/lib/writes/unshown-failures";
import type { Role } from "@/shared/vocabulary";

function DeletionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const erase = useDeleteAccount();
  return (
    <Sheet
      title={t("account.deletion.title")}
      onClose={onClose}
      footer={
        <>
          <FailureBanner error={erase.error} />
          <Button
            label={t("account.deletion.confirm")}
            tone="bad"
            loading={erase.isPending}
            onPress={erase.mutate}
          />
          <Button
            label={t("account.deletion.keep")}
            variant="plain"
            tone="neutral"
            onPress={onClose}
          />
        </>
      }
    >
      <AppText muted>{t("account.deletion.explained")}</AppText>
    </Sheet>
  );
}

/** Sign out and Delete my account. */
export function LeavingRows({ role }: { role: Role }): ReactElement {
  const t = useT();
  const [deleting, setDeleting] = useState(false);
  const signOut = useMutation({
    mutationFn: leaveAccount,
    onError: reportFailure,
  });

  async function confirmSignOut(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t("account.signOutTitle"),
      message: t(`account.signOutExplained.${role}`),
      confirmLabel: t("account.signOut"),
    });
    if (confirmed) signOut.mutate();
  }

  return (
    <>
      <SettingsRow
        icon="logout"
        tone="neutral"
        title={t("account.signOut")}
        trailing={signOut.isPending && <Spinner />}
        onPress={confirmSignOut}
      />
      <SettingsRow
        icon="delete-outline"
        tone="bad"
        title={t("account.deletion.row")}
        trailing={null}
        onPress={() => setDeleting(true)}
      />
      {deleting && <DeletionSheet onClose={() => setDeleting(false)} />}
    </>
  );
}
