import { useRef, useState, type ReactElement } from "react";
import type { TextInput } from "react-native";
import { AddressRow } from "@/components/address/address-row";
import { AddressSheet } from "@/components/address/address-sheet";
import { PhoneInput } from "@/components/auth/phone-field";
import { BookingFormScreen } from "@/components/booking-form/booking-form-screen";
import { Chip } from "@/components/ui/chip";
import { ChoiceGroup } from "@/components/ui/choice-row";
import { GroupLabel } from "@/components/ui/group-label";
import { TextField } from "@/components/ui/text-field";
import { useBookingForm } from "@/hooks/booking/use-booking-form";
import {
  useCaller,
  useCallerBooking,
} from "@/hooks/operator/use-caller-booking";
import { useShowInDiary } from "@/hooks/operator/use-open-booking";
import { givenAddress } from "@/hooks/places/use-job-address";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useFormats } from "@/hooks/use-formats";
import { useT } from "@/hooks/use-language";
import { BLANK_DRAFT } from "@/lib/booking/drafts";
import type { Booking, ServiceType } from "@/shared/contract";
import { isBlank } from "@/shared/digits";
import { codePointCount, LIMITS } from "@/shared/limits";

type Props = {
  service: ServiceType;
  services: ServiceType[];
  /** An ended booking, whose customer, address and note it starts with. */
  againOf: Booking | undefined;
  onService: (service: ServiceType) => void;
};

/** The customer's booking form, under the caller's number, name and address. */
export function CallerForm({
  service,
  services,
  onService,
  againOf,
}: Props): ReactElement {
  const t = useT();
  const formats = useFormats();
  const caller = useCaller(againOf);
  const { typedPhone, earlier, address } = caller;
  const [draft, setDraft] = useState({
    ...BLANK_DRAFT,
    note: againOf?.note ?? "",
  });
  const [editingAddress, setEditingAddress] = useState(false);
  const phoneInput = useRef<TextInput>(null);
  const nameInput = useRef<TextInput>(null);

  const booked = useRef<Booking>(null);
  const showInDiary = useShowInDiary();
  const leave = useDiscardGuard(
    Boolean(typedPhone.phone || caller.name || address || draft.note),
    () => booked.current && showInDiary(booked.current),
  );
  const form = useBookingForm({
    serviceTypeId: service.id,
    address,
    draft,
    cashOnly: true,
    callerPhone: caller.phone,
    onEdit: (changes) => setDraft((before) => ({ ...before, ...changes })),
    sender: useCallerBooking(caller, (booking) => {
      booked.current = booking;
      leave();
    }),
  });
  const place = givenAddress(
    address,
    (chosen) => {
      caller.chooseAddress(chosen);
      form.sender.clearError();
    },
    earlier?.address ? [earlier.address] : [],
  );

  const limit = LIMITS.nameLength;
  const nameTooLong = codePointCount(caller.name.trim()) > limit;
  const missing = !caller.phone
    ? {
        label: t("diary.caller.needsPhone"),
        onPress: () => phoneInput.current?.focus(),
      }
    : isBlank(caller.name.trim()) || nameTooLong
      ? {
          label: t("diary.caller.needsName"),
          onPress: () => nameInput.current?.focus(),
        }
      : undefined;

  return (
    <BookingFormScreen
      service={service}
      form={form}
      missing={missing}
      onAddress={() => setEditingAddress(true)}
    >
      {services.length > 1 && (
        <ChoiceGroup inline label={t("operator.sections.ServiceTypes")}>
          {services.map((each) => (
            <Chip
              key={each.id}
              label={formats.serviceName(each)}
              selected={each.id === service.id}
              onPress={() => onService(each)}
            />
          ))}
        </ChoiceGroup>
      )}
      <GroupLabel label={t("diary.caller.title")} />
      <PhoneInput
        ref={phoneInput}
        typed={typedPhone}
        onType={caller.typePhone}
        autoComplete="off"
        hint={earlier && t("diary.caller.known")}
      />
      <TextField
        ref={nameInput}
        label={t("diary.caller.name")}
        autoComplete="off"
        value={caller.name}
        onChangeText={caller.typeName}
        error={nameTooLong ? t("errors.tooLong", { limit }) : undefined}
      />
      <AddressRow place={place} onPress={() => setEditingAddress(true)} />
      {editingAddress && (
        <AddressSheet place={place} onClose={() => setEditingAddress(false)} />
      )}
    </BookingFormScreen>
  );
}
