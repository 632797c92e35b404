export interface FakeHttpRequest {
  method: string;
  url: string;
  /** Names are lowercase. */
  headers: Record<string, string>;
  body: unknown;
  /** Aborted when the client aborts the request. */
  signal: AbortSignal;
}

export interface FakeHttpResponse {
  status: number;
  /** An iterable is delivered chunk by chunk; if it throws, the connection is lost. */
  body: string | AsyncIterable<string>;
}

type ProgressListener = (event: { target: FakeXMLHttpRequest; loaded: number }) => void;

function rejectRequest(): Promise<FakeHttpResponse> {
  return Promise.reject(new Error("No FakeBackend is installed"));
}

/** The part of XMLHttpRequest that axios uses. A rejection of `handleRequest` is a network error. */
export class FakeXMLHttpRequest {
  static handleRequest: (request: FakeHttpRequest) => Promise<FakeHttpResponse> = rejectRequest;

  status = 0;
  responseText = "";
  onloadend: ProgressListener | null = null;
  onerror: (() => void) | null = null;
  private target = { method: "", url: "" };
  private readonly headers: Record<string, string> = {};
  private readonly progressListeners = new Set<ProgressListener>();
  private readonly controller = new AbortController();

  open(method: string, url: string): void {
    this.target = { method, url };
  }

  setRequestHeader(name: string, value: string): void {
    this.headers[name.toLowerCase()] = value;
  }

  addEventListener(_type: "progress", listener: ProgressListener): void {
    this.progressListeners.add(listener);
  }

  removeEventListener(_type: "progress", listener: ProgressListener): void {
    this.progressListeners.delete(listener);
  }

  abort(): void {
    this.controller.abort();
  }

  send(body: unknown): void {
    this.receiveResponse(body).catch(() => this.onerror?.());
  }

  private async receiveResponse(requestBody: unknown): Promise<void> {
    const { signal } = this.controller;
    const request = { ...this.target, headers: this.headers, body: requestBody, signal };
    const { status, body } = await FakeXMLHttpRequest.handleRequest(request);
    const createEvent = () => ({ target: this, loaded: this.responseText.length });
    this.status = status;
    for await (const chunk of typeof body === "string" ? [body] : body) {
      if (signal.aborted) return;
      this.responseText += chunk;
      for (const listener of [...this.progressListeners]) listener(createEvent());
    }
    this.onloadend?.(createEvent());
  }
}
