import { useState, type ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/layout";
import { Quote } from "@/components/ui/quote";
import { RowContent } from "@/components/ui/row-content";
import { useFormatPhone } from "@/hooks/use-format-phone";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { useSessionUser } from "@/lib/data/account";
import { handOver, openDialler, openInMaps } from "@/lib/device/links";
import type { Booking } from "@/shared/contract";
import { isBeforeArrival } from "@/shared/statuses";
import { CorrectionSheet } from "./correction-sheet";

const TILE = 40;

/** A booking's address, with what the viewer's role can do about it. It has no box of its own. */
export function AddressDetails({
  booking,
}: {
  booking: Booking;
}): ReactElement | null {
  const t = useT();
  const formats = useFormats();
  const formatPhone = useFormatPhone();
  const role = useSessionUser()?.role;
  const [correcting, setCorrecting] = useState(false);
  const { address } = booking;
  if (!address) return null;
  const { personOnSite: person } = address;
  const isStaff = role !== "customer";
  const toBeFound = isBeforeArrival(booking.status);
  const mayCorrect = toBeFound && role !== "provider";

  return (
    <>
      <RowContent
        leading={
          <IconTile icon="map-marker-outline" tone="neutral" size={TILE} />
        }
        title={formats.userText(address.label)}
        trailing={
          <Row>
            {mayCorrect && (
              <IconButton
                icon="pencil-outline"
                tone="brand"
                label={t("address.correct.title")}
                onPress={() => setCorrecting(true)}
              />
            )}
            {isStaff && (
              <IconButton
                icon="directions"
                tone="brand"
                label={t("address.openInMaps")}
                onPress={() => handOver(openInMaps(address))}
              />
            )}
          </Row>
        }
      />
      {address.approximate && (
        <Row wrap spread>
          <Badge
            tone="caution"
            icon="map-marker-question-outline"
            label={t("address.approximate")}
          />
          {mayCorrect && (
            <Button
              compact
              variant="plain"
              label={t("address.pin.place")}
              onPress={() => setCorrecting(true)}
            />
          )}
          {toBeFound && !mayCorrect && (
            <AppText variant="caption" muted>
              {t("address.goByAddress")}
            </AppText>
          )}
        </Row>
      )}
      {address.directions ? (
        <Quote
          label={t("address.directions.title")}
          text={address.directions}
        />
      ) : null}
      {person && (
        <RowContent
          leading={
            <IconTile icon="account-outline" tone="neutral" size={TILE} />
          }
          title={formats.userText(person.name)}
          caption={[
            t("address.person.title"),
            // A number that breaks across lines is misread.
            person.phone && formatPhone(person.phone).replaceAll(" ", "\u00a0"),
          ]
            .filter(Boolean)
            .join(" · ")}
          trailing={
            isStaff && person.phone ? (
              <IconButton
                icon="phone-outline"
                tone="brand"
                label={t("address.person.call", { name: person.name })}
                onPress={() => handOver(openDialler(person.phone))}
              />
            ) : null
          }
        />
      )}
      {correcting && (
        <CorrectionSheet
          booking={booking}
          address={address}
          onClose={() => setCorrecting(false)}
        />
      )}
    </>
  );
}
