import { useState, type ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { SettingsRow } from "@/components/ui/settings-row";
import { Sheet } from "@/components/ui/sheet";
import { useFailureText } from "@/hooks/use-failure";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { failureCode } from "@/lib/api/failure";
import { useSessionUser } from "@/lib/data/account";
import { useActOnAccount, usePerson } from "@/lib/data/people";
import { copyAndTell } from "@/lib/device/copy-and-tell";
import { showToast } from "@/lib/device/toast";
import type { AccountActionKind, ListedAccount } from "@/shared/contract";
import { ACTION_ICONS, actionsFor } from "./account-actions";
import { AccountRecord } from "./account-record";
import { PersonRow } from "./person-row";

type Step = "overview" | "record" | AccountActionKind;

function Overview({
  person,
  erased,
  onStep,
}: {
  person: ListedAccount;
  erased: boolean;
  onStep: (step: Step) => void;
}): ReactElement {
  const t = useT();
  const isSelf = useSessionUser()?.id === person.id;
  if (erased) return <Banner message={t("people.erasedMeanwhile")} />;
  return (
    <>
      <PersonRow person={person} />
      {isSelf ? (
        <AppText muted>{t("people.self")}</AppText>
      ) : (
        actionsFor(person).map((kind) => (
          <SettingsRow
            key={kind}
            {...ACTION_ICONS[kind]}
            title={t(`people.actions.${kind}`)}
            onPress={() => onStep(kind)}
          />
        ))
      )}
      <Button
        label={t("people.record")}
        icon="history"
        variant="plain"
        compact
        onPress={() => onStep("record")}
      />
    </>
  );
}

function IssuedPassword({
  person,
  password,
}: {
  person: ListedAccount;
  password: string;
}): ReactElement {
  const t = useT();
  const name = useFormats().personName(person);
  return (
    <>
      <AppText>{t("people.issued", { name })}</AppText>
      <Card tone="brand">
        <AppText
          variant="total"
          align="center"
          selectable
          testID="temporary-password"
        >
          {password}
        </AppText>
      </Card>
      <Button
        label={t("common.copy")}
        icon="content-copy"
        variant="tinted"
        onPress={() => copyAndTell(password)}
      />
    </>
  );
}

type Props = { listed: ListedAccount; onClose: () => void };

/** Every step gives the same `Sheet`, so one stays mounted throughout. */
export function PersonSheet({ listed, onClose }: Props): ReactElement {
  const t = useT();
  const { data: person = listed, error } = usePerson(listed);
  const act = useActOnAccount();
  const [step, setStep] = useState<Step>("overview");
  const failure = useFailureText(act.error);
  const password = act.data?.password;

  function goTo(next: Step): void {
    act.reset();
    setStep(next);
  }

  function finish(kind: AccountActionKind): void {
    if (kind === "temporary_password") return;
    showToast(t(`people.done.${kind}`));
    if (kind === "erased") onClose();
    else setStep("overview");
  }

  const back = (
    <Button
      label={t("common.back")}
      variant="plain"
      tone="neutral"
      disabled={act.isPending}
      onPress={() => goTo("overview")}
    />
  );

  if (step === "overview")
    return (
      <Sheet title={t("account.account")} onClose={onClose}>
        <Overview
          person={person}
          erased={failureCode(error) === "not_found"}
          onStep={goTo}
        />
      </Sheet>
    );

  if (step === "record")
    return (
      <Sheet title={t("people.record")} onClose={onClose} footer={back}>
        <PersonRow person={person} />
        <AccountRecord accountId={person.id} />
      </Sheet>
    );

  const title = t(`people.actions.${step}`);
  if (password)
    return (
      <Sheet
        title={title}
        onClose={onClose}
        footer={<Button label={t("common.done")} onPress={onClose} />}
      >
        <IssuedPassword person={person} password={password} />
      </Sheet>
    );

  const isBusy = failureCode(act.error) === "active_bookings";
  return (
    <Sheet
      title={title}
      // A password that is on its way must have somewhere to show.
      onClose={() => act.isPending || onClose()}
      footer={
        <>
          {failure && (
            <Banner
              tone="bad"
              message={isBusy ? t("people.openBookings") : failure}
            />
          )}
          <Button
            label={t(`people.confirm.${step}`)}
            tone={ACTION_ICONS[step].tone === "bad" ? "bad" : "brand"}
            loading={act.isPending}
            onPress={() =>
              act.mutate(
                { kind: step, person },
                { onSuccess: () => finish(step) },
              )
            }
          />
          {back}
        </>
      }
    >
      <PersonRow person={person} />
      <AppText>
        {t(
          step === "blocked"
            ? `people.blocking.${person.role}`
            : `people.explained.${step}`,
        )}
      </AppText>
    </Sheet>
  );
}
