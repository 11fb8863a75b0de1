import { useState, type ReactElement } from "react";
import { CallButton } from "@/components/operator/person-row";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FailureBanner } from "@/components/ui/failure-banner";
import { Column, Row } from "@/components/ui/layout";
import { Loaded } from "@/components/ui/states";
import { SPACE } from "@/constants/theme";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { roughIf } from "@/lib/address/door";
import {
  assignBooking,
  useProviderChoices,
} from "@/lib/data/operator-bookings";
import { askToConfirm } from "@/lib/device/ask";
import { joinFacts } from "@/lib/format/facts";
import { useWrite } from "@/lib/writes";
import type { Booking, ProviderChoice } from "@/shared/contract";

const SHOWN_AT_FIRST = 4;

/** The providers of a booking's service, best first, with the reason beside any who does not fit. */
export function ProviderChoices({
  booking,
  now,
}: {
  booking: Booking;
  now: number;
}): ReactElement {
  const t = useT();
  const formats = useFormats();
  const query = useProviderChoices(booking.id);
  const assign = useWrite(assignBooking);
  const [all, setAll] = useState(false);
  const { offersOpenAt, createdAt } = booking;
  const tooEarly = offersOpenAt !== createdAt && now < Date.parse(offersOpenAt);

  async function choose(choice: ProviderChoice): Promise<void> {
    const agreed = await askToConfirm({
      title: t("diary.assign.ask", { name: formats.personName(choice) }),
      message: choice.unfit
        ? t("diary.assign.askUnfit", {
            reason: t(`diary.unfit.${choice.unfit}`),
          })
        : t("diary.assign.askHint"),
      confirmLabel: t("diary.assign.assign"),
    });
    if (!agreed) return;
    assign.mutate({
      params: { id: booking.id },
      body: {
        providerId: choice.providerId,
        previousProviderId: booking.providerId ?? null,
      },
    });
  }

  function row(choice: ProviderChoice): ReactElement {
    const { providerId, unfit, distanceKm, holdsReservation } = choice;
    const name = formats.personName(choice);
    return (
      <Row key={providerId} gap={SPACE.md} testID="provider-choice">
        <CallButton person={choice} />
        <Column grow gap={0}>
          <AppText variant="row">{name}</AppText>
          <AppText variant="caption" tone={unfit ? "caution" : "good"}>
            {joinFacts(
              unfit
                ? t(`diary.unfit.${unfit}`)
                : t(
                    holdsReservation
                      ? "diary.assign.holds"
                      : "diary.assign.fits",
                  ),
              distanceKm !== undefined &&
                roughIf(
                  booking.address?.approximate,
                  formats.distance(distanceKm),
                  t,
                ),
            )}
          </AppText>
        </Column>
        {choice.assignable && !tooEarly && (
          <Button
            label={t("diary.assign.assign")}
            accessibilityLabel={t("diary.assign.assignTo", { name })}
            variant={unfit ? "outlined" : "solid"}
            compact
            loading={
              assign.isPending &&
              assign.variables.body.providerId === providerId
            }
            onPress={() => choose(choice)}
          />
        )}
      </Row>
    );
  }

  return (
    <Card>
      <AppText variant="group" muted heading>
        {t(booking.provider ? "diary.assign.whoElse" : "diary.assign.who")}
      </AppText>
      <FailureBanner error={assign.error} />
      <Loaded query={query}>
        {(choices) => {
          const others = choices.filter(({ current }) => !current);
          const shown = all ? others : others.slice(0, SHOWN_AT_FIRST);
          return (
            <>
              {others.length === 0 && (
                <AppText muted>
                  {t(
                    booking.provider
                      ? "diary.assign.nobodyElse"
                      : "diary.search.nobody_offers",
                  )}
                </AppText>
              )}
              {shown.map(row)}
              {shown.length < others.length && (
                <Button
                  label={t("common.loadMore")}
                  variant="plain"
                  compact
                  onPress={() => setAll(true)}
                />
              )}
            </>
          );
        }}
      </Loaded>
      {tooEarly && (
        <AppText variant="caption" muted>
          {t("diary.assign.from", {
            time: formats.momentMidSentence(offersOpenAt, booking, now),
          })}
        </AppText>
      )}
    </Card>
  );
}
