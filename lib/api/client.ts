import { create, isAxiosError, isCancel, type AxiosResponse } from "axios";
import type {
  RouteInput,
  RouteName,
  RouteReply,
  Routes,
} from "@/shared/contract";
import { MINUTE, SECOND } from "@/shared/durations";
import { resolveRoute } from "@/shared/route-request";
import { ApiFailure, failureOfReply } from "./failure";

const REQUEST_TIMEOUT = 15 * SECOND;
/** Android and browsers time the whole exchange, sending included, where iOS times only a silence. */
const UPLOAD_TIMEOUT = 3 * MINUTE;

type CallOptions = {
  signal?: AbortSignal;
  /** In place of the session's. */
  token?: string;
  /** Called when the reply is the stored one of an earlier request with this idempotency key. */
  onReplay?: () => void;
};

/** A part whose fields are all optional may be left out. */
type Relaxed<Input> = {
  [
    Part in keyof Input as object extends Input[Part] ? never : Part
  ]: Input[Part];
} & Partial<Input>;

export type ApiRequest<Name extends RouteName> = Relaxed<RouteInput<Name>> &
  (Routes[Name] extends { image: "body" }
    ? { body: Blob | ArrayBuffer }
    : unknown) &
  CallOptions;

export type ApiClient = <Name extends RouteName>(
  route: Name,
  ...request: object extends ApiRequest<Name>
    ? [request?: ApiRequest<Name>]
    : [request: ApiRequest<Name>]
) => Promise<RouteReply<Name>>;

export type AnyRequest = CallOptions & {
  params?: Record<string, string>;
  query?: object;
  headers?: Record<string, string>;
  body?: unknown;
};

/** The client, for code that passes any route's request along. */
export type AnyCall = (
  route: RouteName,
  request?: AnyRequest,
) => Promise<unknown>;

type ApiClientOptions = {
  baseUrl: string;
  getToken: () => Promise<string | null>;
  onUnauthenticated: (token: string | null) => void;
  /** `sentAt` is on the monotonic clock. */
  onServerTime: (serverTime: number, sentAt: number) => void;
  onReachable: (reachable: boolean) => void;
};

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = create({
    baseURL: options.baseUrl,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
    // We use no cookies, and a browser would hold back each request while axios looked for one.
    withXSRFToken: false,
  });

  async function exchange(
    route: RouteName,
    { params, query, headers, body, signal }: AnyRequest,
    token: string | null,
  ): Promise<AxiosResponse> {
    const { method, path } = resolveRoute(route, params);
    const upload = route === "PUT /provider/photo";
    try {
      return await http.request({
        method,
        url: path,
        params: query,
        data:
          body ?? (method === "GET" || method === "DELETE" ? undefined : {}),
        headers: {
          ...(upload && { "content-type": "application/octet-stream" }),
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
        timeout: upload ? UPLOAD_TIMEOUT : REQUEST_TIMEOUT,
        signal,
      });
    } catch (error) {
      if (isCancel(error) || !isAxiosError(error)) throw error;
      options.onReachable(false);
      throw new ApiFailure(
        error.code === "ETIMEDOUT" ? "timeout" : "unreachable",
      );
    }
  }

  async function call(route: RouteName, request: AnyRequest = {}) {
    const token = request.token ?? (await options.getToken());
    const sentAt = performance.now();
    const { status, headers, data } = await exchange(route, request, token);

    // Only our server sends this header; a proxy's error page or a Wi-Fi portal does not.
    const serverTime = Date.parse(String(headers["x-server-time"]));
    const ours = !Number.isNaN(serverTime);
    if (ours) options.onServerTime(serverTime, sentAt);
    options.onReachable(ours || status === 413);
    if (headers["idempotent-replayed"] === "true") request.onReplay?.();
    if (ours && status < 300) return status === 204 ? undefined : data;

    const failure = failureOfReply(status, ours ? data : undefined);
    if (failure.code === "unauthenticated" && route !== "POST /auth/sign-in")
      options.onUnauthenticated(token);
    throw failure;
  }

  return call as ApiClient;
}
