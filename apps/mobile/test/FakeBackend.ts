import type { ApiSchemas, GeneratedCharacter } from "@inkfern/core/api";
import { addAccountRoutes, addCompletionRoutes, addWalletRoutes } from "./fakeRoutes";
import { addSyncRoutes } from "./fakeSyncRoutes";
import { FakeApiError, FakeUser } from "./FakeUser";
import {
  FakeXMLHttpRequest,
  type FakeHttpRequest,
  type FakeHttpResponse
} from "./FakeXMLHttpRequest";

export interface ScriptedReply {
  /** Each element of an array is one stream event. */
  text?: string | string[];
  reasoning?: string;
  /** What follows the text. "stall" keeps the stream open until the client aborts it. */
  end?: ApiSchemas["FinishReason"] | "error" | "disconnect" | "stall";
}

export interface RecordedRequest<Body = unknown> {
  /** The method and the path, such as "POST /chat/complete". */
  route: string;
  url: string;
  headers: Record<string, string>;
  query: Record<string, string>;
  /** Parsed, if it is JSON. */
  body: Body;
}

export interface RouteContext<Body> extends RecordedRequest<Body> {
  params: Record<string, string>;
  token: string;
  signal: AbortSignal;
  /** The session's user. Without "anyAccount", it refuses an account that is pending deletion. */
  authenticate: (scope?: "anyAccount") => FakeUser;
  waitForLatency: () => Promise<void>;
}

/** Returns a JSON body, `{ status, body }` for a raw response, or nothing for status 204. */
type RouteHandler<Body, Result> = (context: RouteContext<Body>) => Result | Promise<Result>;

/** An in-memory backend behind the global XMLHttpRequest, so tests run the real API client. */
export class FakeBackend {
  /** The slow switch: the delay before each response and each streamed text. */
  latencyMs = 0;
  /** The offline switch: requests fail without a response and are not recorded. */
  isOffline = false;
  defaultReply: ScriptedReply = { text: ["The lantern ", "flickers."] };
  summary = "They met at the harbour.";
  generatedCharacter: GeneratedCharacter = {
    name: "Oru",
    description: "A lighthouse keeper who trades in rumours.",
    personality: "Dry and watchful.",
    scenario: "A storm has closed the harbour.",
    firstMessage: "You're dripping on my charts.",
    exampleMessages: "",
    tags: ["mystery"]
  };
  readonly requests: RecordedRequest[] = [];
  readonly sessions = new Map<string, FakeUser>();
  private readonly users = new Map<string, FakeUser>();
  private readonly codes = new Map<string, string>();
  private readonly replies: ScriptedReply[] = [];
  private readonly routes: { pattern: RegExp; handler: RouteHandler<never, unknown> }[] = [];
  private refusal: { error: FakeApiError; route?: string } | undefined;
  private serialNumber = 0;

  constructor() {
    addAccountRoutes(this);
    addWalletRoutes(this);
    addCompletionRoutes(this);
    addSyncRoutes(this);
  }

  /** Sends every later request to this backend. */
  install(): this {
    FakeXMLHttpRequest.handleRequest = request => this.handleRequest(request);
    return this;
  }

  /** Creates the account on first use. Assign its `dailyGems`, `purchasedGems` or `plan`. */
  getUser(email: string): FakeUser {
    const address = email.toLowerCase();
    const id = `00000000-0000-4000-8000-${String(this.users.size + 1).padStart(12, "0")}`;
    const user = this.users.get(address) ?? new FakeUser(id, address);
    this.users.set(address, user);
    return user;
  }

  createSession(email: string): ApiSchemas["SignInResponse"] {
    const user = this.getUser(email);
    const token = `token-${++this.serialNumber}`;
    this.sessions.set(token, user);
    return { token, account: user.getAccount() };
  }

  issueCode(email: string): void {
    this.codes.set(email.toLowerCase(), String(480_000 + ++this.serialNumber));
  }

  getLastCode(email: string): string | undefined {
    return this.codes.get(email.toLowerCase());
  }

  /** Scripts the next replies, in order. `defaultReply` follows them. */
  queueReplies(...replies: (string | ScriptedReply)[]): void {
    this.replies.push(
      ...replies.map(reply => (typeof reply === "string" ? { text: reply } : reply))
    );
  }

  takeReply(): ScriptedReply {
    return this.replies.shift() ?? this.defaultReply;
  }

  /** The refuse switch: fails every request, or those to `route`, until `stopRefusing`. */
  refuse(
    code: ApiSchemas["ErrorCode"],
    { route, details }: { route?: string; details?: ApiSchemas["ErrorDetails"] } = {}
  ): void {
    this.refusal = { error: new FakeApiError(code, details), route };
  }

  stopRefusing(): void {
    this.refusal = undefined;
  }

  getRequests(route: string): RecordedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  /**
   * `route` is a method and a path, such as "POST /requests/{requestId}/cancel". The path is
   * matched on any host. A later route replaces an earlier one. Throw `FakeApiError` to refuse.
   */
  addRoute<Body = unknown, Result = unknown>(
    route: string,
    handler: RouteHandler<Body, Result>
  ): void {
    const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);
    this.routes.unshift({ pattern, handler });
  }

  private async handleRequest(httpRequest: FakeHttpRequest): Promise<FakeHttpResponse> {
    if (this.isOffline) throw new Error("FakeBackend.isOffline is set");
    const request = parseRequest(httpRequest);
    const { signal } = httpRequest;
    this.requests.push(request);
    await this.waitForLatency(signal);
    try {
      return toHttpResponse(await this.runRoute(request, signal));
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      return { status: error.status, body: JSON.stringify(error.body) };
    }
  }

  private runRoute(request: RecordedRequest, signal: AbortSignal): unknown {
    if (this.refusal && (this.refusal.route ?? request.route) === request.route) {
      throw this.refusal.error;
    }
    const route = this.routes.find(({ pattern }) => pattern.test(request.route));
    if (!route) throw new FakeApiError("not_found");
    const token = request.headers.authorization?.replace("Bearer ", "") ?? "";
    return route.handler({
      ...(request as RecordedRequest<never>),
      params: route.pattern.exec(request.route)?.groups ?? {},
      token,
      signal,
      waitForLatency: () => this.waitForLatency(signal),
      authenticate: scope => {
        const user = this.sessions.get(token);
        if (!user) throw new FakeApiError("unauthorized");
        if (user.deletionRequestedAt && !scope) throw new FakeApiError("deletion_pending");
        return user;
      }
    });
  }

  /** Rejects if the client has aborted the request by then. */
  private async waitForLatency(signal: AbortSignal): Promise<void> {
    if (this.latencyMs > 0) await new Promise(resolve => setTimeout(resolve, this.latencyMs));
    if (signal.aborted) throw new Error("The client aborted the request");
  }
}

function parseRequest({ method, url, headers, body }: FakeHttpRequest): RecordedRequest {
  const { pathname, searchParams } = new URL(url);
  const query: Record<string, string> = {};
  searchParams.forEach((value, name) => (query[name] = value));
  const isJson = typeof body === "string" && headers["content-type"]?.includes("json");
  return {
    route: `${method} ${pathname}`,
    url,
    headers,
    query,
    body: isJson ? JSON.parse(body) : body
  };
}

function toHttpResponse(result: unknown): FakeHttpResponse {
  if (result === undefined) return { status: 204, body: "" };
  const isRaw = result instanceof Object && "status" in result && "body" in result;
  return isRaw ? (result as FakeHttpResponse) : { status: 200, body: JSON.stringify(result) };
}
