import { BackendError, type ApiSchemas } from "@inkfern/core/api";
import type { MemorySyncServer } from "@inkfern/core/test/memorySyncServer";
import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import type { FakeBackend, RouteContext } from "./FakeBackend";
import { FakeApiError } from "./FakeUser";

type SyncHandler<Body> = (
  server: MemorySyncServer,
  context: RouteContext<Body>
) => Promise<unknown>;

export function addSyncRoutes(backend: FakeBackend): void {
  function addRoute<Body>(route: string, plan: "any" | "pro", handler: SyncHandler<Body>): void {
    backend.addRoute<Body>(route, context => {
      const user = context.authenticate();
      if (plan === "pro" && user.plan !== "pro") throw new FakeApiError("pro_required");
      return handler(user.syncServer, context).catch((error: unknown) => {
        const isApiError = error instanceof BackendError && error.code !== "unreachable";
        throw isApiError ? new FakeApiError(error.code) : error;
      });
    });
  }

  addRoute("GET /sync", "any", server => server.getCloudCopy());
  addRoute("POST /sync/delete", "any", server => server.deleteCloudCopy());
  addRoute("GET /sync/pull", "pro", (server, { query }) => server.pullRecords(Number(query.since)));
  addRoute<ApiSchemas["PushRequest"]>("POST /sync/push", "pro", (server, { body }) =>
    server.pushRecords(body)
  );
  addRoute<ApiSchemas["AvatarUpload"]>("POST /sync/avatar", "pro", (server, { body }) =>
    server.uploadAvatar({ ...body, bytes: fromBase64(body.content) })
  );
  addRoute("GET /sync/avatar", "pro", async (server, { query }) => ({
    content: toBase64(await server.downloadAvatar(query.id ?? ""))
  }));
}
