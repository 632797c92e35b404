import { createServer, type IncomingHttpHeaders, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

interface MockRequest {
  method?: string;
  url?: string;
  headers: IncomingHttpHeaders;
  body?: Record<string, unknown>;
  /** Resolves when the response has ended or the client has disconnected. */
  closed: Promise<unknown>;
}

type Responder = (response: ServerResponse) => unknown;

const CHUNK_INTERVAL_MS = 5;

export function sendBody(status: number, body: unknown, headers = {}): Responder {
  return response =>
    response.writeHead(status, headers).end(typeof body === "string" ? body : JSON.stringify(body));
}

/** Writes each chunk separately, then ends the response, drops the connection or stays open. */
export function sendChunks(
  chunks: (string | Uint8Array)[],
  end: "close" | "disconnect" | "stall" = "close"
): Responder {
  return async response => {
    response.writeHead(200, { "Content-Type": "text/event-stream" });
    for (const chunk of chunks) {
      response.write(chunk);
      await new Promise(resolve => setTimeout(resolve, CHUNK_INTERVAL_MS));
    }
    if (end === "close") response.end();
    if (end === "disconnect") response.socket?.resetAndDestroy();
  };
}

export function formatEvent(data: unknown) {
  return `data: ${JSON.stringify(data)}\n\n`;
}

/** Runs a loopback HTTP server for each test of the calling file. It answers CORS preflights. */
export function setUpMockHttpServer() {
  const mock = {
    url: "",
    allowsCors: true,
    requests: [] as MockRequest[],
    responders: [] as Responder[],
    /** Each responder answers one request, in order. */
    respondWith: (...responders: Responder[]) => void mock.responders.push(...responders)
  };
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    if (mock.allowsCors) {
      response.setHeader("Access-Control-Allow-Origin", "*");
      response.setHeader(
        "Access-Control-Allow-Headers",
        headers["access-control-request-headers"] ?? ""
      );
      response.setHeader("Access-Control-Expose-Headers", "retry-after, retry-after-ms");
    }
    if (method === "OPTIONS") return response.writeHead(204).end();
    let text = "";
    for await (const chunk of request.setEncoding("utf8")) text += chunk;
    const closed = new Promise(resolve => response.on("close", resolve));
    mock.requests.push({ method, url, headers, body: text ? JSON.parse(text) : undefined, closed });
    return (mock.responders.shift() ?? sendBody(404, ""))(response);
  });

  beforeEach(async () => {
    // jsdom logs each network and CORS failure, as a browser's console does.
    jest.spyOn(console, "error").mockImplementation();
    await new Promise<void>(resolve => server.listen(0, "127.0.0.1", resolve));
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    Object.assign(mock, { url, allowsCors: true, requests: [], responders: [] });
  });
  afterEach(async () => {
    jest.restoreAllMocks();
    server.closeAllConnections();
    await new Promise(resolve => server.close(resolve));
  });
  return mock;
}
