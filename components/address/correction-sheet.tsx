import { useState, type ReactElement } from "react";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { FormSheet } from "@/components/ui/form-sheet";
import { TextField } from "@/components/ui/text-field";
import { useAddressForm } from "@/hooks/places/use-address-form";
import { useFailureText } from "@/hooks/use-failure";
import { useT } from "@/hooks/use-language";
import { ApiFailure } from "@/lib/api/failure";
import { useCorrectBooking } from "@/lib/data/booking-corrections";
import type { Address, Booking } from "@/shared/contract";
import { codePointCount, LIMITS } from "@/shared/limits";
import { DoorFields } from "./door-fields";
import { PinField } from "./pin-field";
import { PlaceFields } from "./place-fields";

type Props = { booking: Booking; address: Address; onClose: () => void };

/** Corrects a booking's address, directions, person on site and note. */
export function CorrectionSheet({
  booking,
  address,
  onClose,
}: Props): ReactElement {
  const t = useT();
  const [before] = useState({ address, note: booking.note });
  const form = useAddressForm(address);
  const [note, setNote] = useState(booking.note);
  const [checking, setChecking] = useState(false);
  const correct = useCorrectBooking();
  const refusal = useFailureText(correct.error);
  const noteTooLong = codePointCount(note.trim()) > LIMITS.noteLength;
  const { hasNewStreet, approximate, pin } = form.place;
  const pinStays =
    hasNewStreet &&
    !approximate &&
    pin?.lat === address.lat &&
    pin.lng === address.lng;

  async function submit(): Promise<void> {
    setChecking(true);
    const corrected = await form.finish();
    setChecking(false);
    if (!corrected || noteTooLong) return;
    const after = { address: corrected, note: note.trim() };
    correct.mutate({ id: booking.id, before, after }, { onSuccess: onClose });
  }

  function failure(): string | undefined {
    const { error } = correct;
    if (!(error instanceof ApiFailure)) return refusal;
    if (error.code === "invalid_transition")
      return t("address.correct.tooLate");
    if (error.code === "edit_conflict")
      return t("address.correct.changedMeanwhile");
    if (error.field !== "address") return refusal;
    if (before.address.approximate)
      return t("address.correct.tooFar", { km: LIMITS.approximatePinMoveKm });
    return t(
      form.place.approximate
        ? "address.correct.stayExact"
        : "address.correct.tooFar",
      { km: LIMITS.pinMoveKm },
    );
  }

  return (
    <FormSheet
      title={t("address.correct.title")}
      onClose={onClose}
      form={{
        submit,
        submitting: checking || correct.isPending,
        failure: failure(),
        edited: form.edited || note !== before.note,
      }}
    >
      {booking.provider && (
        <AppText muted>{t("address.correct.providerTold")}</AppText>
      )}
      <PlaceFields form={form.place}>
        {pinStays && (
          <Banner tone="caution" message={t("address.correct.pinStays")} />
        )}
      </PlaceFields>
      <PinField form={form.place} />
      <DoorFields form={form.door} />
      <TextField
        label={t("booking.note.label")}
        multiline
        limit={LIMITS.noteLength}
        value={note}
        onChangeText={setNote}
        error={
          noteTooLong
            ? t("errors.tooLong", { limit: LIMITS.noteLength })
            : undefined
        }
      />
    </FormSheet>
  );
}
