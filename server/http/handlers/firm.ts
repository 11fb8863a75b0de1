import type { catalogRoutes } from "@/shared/contract/catalog";
import type { emergencyRoutes } from "@/shared/contract/emergency";
import type { installationRoutes } from "@/shared/contract/installation";
import {
  insertServiceType,
  installationCurrency,
  isCurrencyFixed,
  listServiceTypes,
  updateServiceType,
} from "../../catalog/service-types";
import {
  listEmergencyContacts,
  replaceEmergencyContacts,
} from "../../emergency/contacts";
import { readFirmSettings, updateFirmSettings } from "../../settings/settings";
import { changeFirm } from "../../workflows/firm-changes";
import { asList, type Handlers } from "../handler-types";

export const firmHandlers: Handlers<
  typeof installationRoutes & typeof catalogRoutes & typeof emergencyRoutes
> = {
  "GET /installation": async ({ db, gateway }) => ({
    currency: await installationCurrency(db),
    cardPayments: gateway.mode,
    demo: false,
  }),
  "GET /operator/settings": async ({ db }) => ({
    ...(await readFirmSettings(db)),
    currencyFixed: await isCurrencyFixed(db),
  }),
  "PATCH /operator/settings": ({ db }, { body }) =>
    updateFirmSettings(db, body),
  "GET /service-types": async ({ db }) =>
    asList((await listServiceTypes(db)).filter(({ active }) => active)),
  "GET /operator/service-types": ({ db }) => asList(listServiceTypes(db)),
  "POST /operator/service-types": (runtime, { body }) =>
    changeFirm(runtime, (tx) => insertServiceType(tx, body)),
  "PATCH /operator/service-types/:id": (runtime, { params, body }) =>
    changeFirm(runtime, (tx) => updateServiceType(tx, params.id, body)),
  "GET /emergency": ({ db }, { query }) =>
    asList(listEmergencyContacts(db, query.country)),
  "PUT /operator/emergency/:country": (runtime, { params, body }) =>
    asList(
      changeFirm(runtime, (tx) =>
        replaceEmergencyContacts(tx, params.country, body.contacts),
      ),
    ),
};
