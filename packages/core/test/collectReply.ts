import type { CompletionClient, ReplyOptions, ReplyRequest } from "../src/completion";

const REPLY_REQUEST: ReplyRequest = {
  messages: [
    { role: "system", content: "You are Mira." },
    { role: "user", content: "Hello" }
  ],
  temperature: 1.8,
  topP: 0.9,
  maxTokens: 300
};

/** Everything that one `streamReply` reported, with its finish reason or its error. */
export async function collectReply(
  client: CompletionClient,
  { request, stopAt }: { request?: Partial<ReplyRequest>; stopAt?: "accepted" | "text" } = {}
) {
  const controller = new AbortController();
  const reply = { text: "", reasoning: "", isAccepted: false };
  const options: ReplyOptions = {
    signal: controller.signal,
    onAccepted() {
      reply.isAccepted = true;
      if (stopAt === "accepted") controller.abort();
    },
    onText(delta) {
      reply.text += delta;
      if (stopAt === "text") controller.abort();
    },
    onReasoning: delta => void (reply.reasoning += delta)
  };
  return client.streamReply({ ...REPLY_REQUEST, ...request }, options).then(
    finishReason => ({ ...reply, finishReason }),
    error => ({ ...reply, error })
  );
}
