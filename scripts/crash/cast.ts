import { apiCaller, type CallApi } from "@/server/demo/api-client";
import type { Role } from "@/shared/vocabulary";

export const SETUP_CODE = "crash-test";
export const ADDRESS = {
  lat: 51.5,
  lng: -0.12,
  label: "Sample address",
  countryCode: "GB",
};

const CUSTOMERS = 8;
const PROVIDERS_PER_SERVICE = 4;

export type Cast = {
  operator: CallApi;
  customers: CallApi[];
  /** A reliable one never declines or drops out, so every booking can be done in the end. */
  providers: { call: CallApi; reliable: boolean }[];
  /** Apart, so that a Now job never costs a provider a scheduled offer, and with it a pause. */
  services: { now: string; scheduled: string };
};

export async function registerCast(serverUrl: () => string): Promise<Cast> {
  let serial = 0;
  async function register(role: Role) {
    const { token, user } = await apiCaller(serverUrl)("POST /auth/register", {
      body: {
        role,
        name: `Sample ${role}`,
        phone: `+4477000000${String(++serial).padStart(2, "0")}`,
        phoneConfirmed: true,
        password: "sample password",
        setupCode: role === "operator" ? SETUP_CODE : undefined,
      },
    });
    return { id: user.id, call: apiCaller(serverUrl, token) };
  }

  const operator = await register("operator");
  const providers: Cast["providers"] = [];
  async function addService(name: string): Promise<string> {
    const { id } = await operator.call("POST /operator/service-types", {
      body: {
        nameByLang: { en: name },
        icon: "wrench",
        basePriceMinor: 5000,
        currency: "USD",
      },
    });
    for (let index = 0; index < PROVIDERS_PER_SERVICE; index++) {
      const { id: userId, call } = await register("provider");
      await call("PATCH /provider/profile", { body: { serviceTypeIds: [id] } });
      await operator.call("POST /operator/providers/:userId/approval", {
        params: { userId },
        body: { approved: true },
      });
      providers.push({ call, reliable: index === 0 });
    }
    return id;
  }
  const services = {
    now: await addService("Now"),
    scheduled: await addService("Scheduled"),
  };

  const customers: CallApi[] = [];
  while (customers.length < CUSTOMERS) {
    const { call } = await register("customer");
    await call("POST /payments/setup/:id", {
      params: await call("POST /payments/setup"),
      body: {
        number: "4242424242424242",
        expMonth: 12,
        expYear: 2099,
        cvc: "123",
      },
    });
    customers.push(call);
  }
  return { operator: operator.call, customers, providers, services };
}
