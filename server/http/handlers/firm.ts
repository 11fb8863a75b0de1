import type { catalogRoutes } from "@/shared/contract/catalog";
import type { emergencyRoutes } from "@/shared/contract/emergency";
import type { installationRoutes } from "@/shared/contract/installation";
import { listServiceTypes } from "../../catalog/service-types";
import { readStaffing } from "../../catalog/staffing";
import { listEmergencyContacts } from "../../emergency/contacts";
import { readFirmSettings } from "../../settings/settings";
import {
  addService,
  editEmergencyContacts,
  editService,
  editSettings,
  showSettings,
} from "../../workflows/firm-changes";
import { asList, type Handlers } from "../handler-types";

export const firmHandlers: Handlers<
  typeof installationRoutes & typeof catalogRoutes & typeof emergencyRoutes
> = {
  "GET /installation": async ({ db, gateway, mapboxToken }) => {
    const { name, phone, currency, hoursAnswered } = await readFirmSettings(db);
    return {
      firm: { name: name ?? undefined, phone: phone ?? undefined },
      currency,
      hoursAnswered,
      cardPayments: gateway.mode,
      mapboxToken,
      demo: false,
    };
  },
  "GET /operator/settings": ({ db }) => showSettings(db),
  "PATCH /operator/settings": (runtime, { body }) =>
    editSettings(runtime, body),
  "GET /service-types": async ({ db }) =>
    asList((await listServiceTypes(db)).filter(({ active }) => active)),
  "GET /operator/service-types": ({ db }) => asList(listServiceTypes(db)),
  "GET /operator/staffing": ({ db }) => readStaffing(db),
  "POST /operator/service-types": (runtime, { body }) =>
    addService(runtime, body),
  "PATCH /operator/service-types/:id": (runtime, { params, body }) =>
    editService(runtime, params.id, body),
  "GET /emergency": ({ db }, { query }) =>
    asList(listEmergencyContacts(db, query.country)),
  "PUT /operator/emergency/:country": (runtime, { params, body }) =>
    asList(editEmergencyContacts(runtime, params.country, body)),
};
