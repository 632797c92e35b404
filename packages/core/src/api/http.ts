import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { CancelledError } from "../scheduling";
import { parseJson } from "../text";
import { BackendError } from "./backendError";
import type { ApiPath, ApiSchemas, RequestBody, ResponseBody } from "./types";

const DEFAULT_TIMEOUT_MS = 20_000;
const NO_CONTENT_STATUS = 204;

export interface BackendOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  /** Called when the backend rejects the token that `getToken` still returns. */
  onUnauthorized: () => void;
}

/** Requests carry the session token, and reject with `BackendError` or `CancelledError`. */
export function createBackendHttp(options: BackendOptions): AxiosInstance {
  const http = axios.create({
    baseURL: options.baseUrl,
    allowAbsoluteUrls: false,
    timeout: DEFAULT_TIMEOUT_MS
  });
  const getAuthorization = (): string | undefined => {
    const token = options.getToken();
    return token && `Bearer ${token}`;
  };

  http.interceptors.request.use(
    config => {
      const authorization = getAuthorization();
      if (authorization) config.headers.setAuthorization(authorization);
      return config;
    },
    null,
    // The token is read during the call, so a caller can discard it right after `signOut`.
    { synchronous: true }
  );
  http.interceptors.response.use(checkJsonBody, (error: unknown) => {
    if (axios.isCancel(error)) throw new CancelledError();
    if (!axios.isAxiosError(error)) throw error;
    const backendError = toBackendError(error.response);
    const sentAuthorization = error.config?.headers.get("Authorization");
    const isCurrentSession = Boolean(sentAuthorization) && sentAuthorization === getAuthorization();
    if (backendError.code === "unauthorized" && isCurrentSession) options.onUnauthorized();
    throw backendError;
  });
  return http;
}

export async function getJson<Path extends ApiPath<"get">>(
  http: AxiosInstance,
  path: Path,
  config?: AxiosRequestConfig
): Promise<ResponseBody<Path, "get">> {
  return (await http.get<ResponseBody<Path, "get">>(path, config)).data;
}

export async function postJson<Path extends ApiPath<"post">>(
  http: AxiosInstance,
  path: Path,
  body?: RequestBody<Path>,
  config?: AxiosRequestConfig
): Promise<ResponseBody<Path, "post">> {
  return (await http.post<ResponseBody<Path, "post">>(path, body, config)).data;
}

/** A captive portal answers every request with status 200 and its own page. */
function checkJsonBody(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  const expectsJson = !response.config.responseType && response.status !== NO_CONTENT_STATUS;
  if (expectsJson && typeof response.data !== "object") {
    throw new BackendError("unreachable", response.status);
  }
  return response;
}

function toBackendError(response: AxiosResponse<unknown> | undefined): BackendError {
  const body = typeof response?.data === "string" ? parseJson(response.data) : response?.data;
  const error = (body as Partial<ApiSchemas["ErrorResponse"]> | null | undefined)?.error;
  return typeof error?.code === "string"
    ? new BackendError(error.code, response?.status, error.details ?? {})
    : new BackendError("unreachable", response?.status);
}
