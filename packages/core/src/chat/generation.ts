import pLimit from "p-limit";
import type { StoreApi } from "zustand/vanilla";
import { CompletionError, type FinishReason } from "../completion";
import { prepareStoredText } from "../prompt";
import { CancelledError } from "../scheduling";
import { saveChatState } from "./chatContext";
import { ChatProblemError } from "./chatTypes";
import type { ChatEnvironment, ChatProblem, ChatSessionState } from "./chatTypes";
import type { DraftBuffer } from "./draftBuffer";
import type { GenerationPlan } from "./prepareGeneration";
import { ReplyRecorder } from "./replyRecorder";
import { createThrottle } from "./throttle";

const RENDER_INTERVAL_MS = 100;
const SAVE_INTERVAL_MS = 1000;

interface GenerationHost {
  environment: ChatEnvironment;
  store: StoreApi<ChatSessionState>;
  draft: DraftBuffer;
  controller: AbortController;
}

/** One request: it publishes the reply as it arrives and stores whatever text it received. */
export class Generation {
  /** How much of the exchange is stored, which decides how a failure is retried. */
  progress: "nothing" | "userMessage" | "replyText" = "nothing";
  private readonly recorder: ReplyRecorder;
  private readonly enqueueWrite = pLimit(1);
  private readonly renderThrottle = createThrottle(() => this.publishReply(), RENDER_INTERVAL_MS);
  private readonly saveThrottle = createThrottle(() => this.savePartialReply(), SAVE_INTERVAL_MS);
  private acceptanceFailure: { error: unknown } | undefined;
  private isStreaming = true;

  constructor(
    private readonly host: GenerationHost,
    private readonly plan: GenerationPlan
  ) {
    this.recorder = new ReplyRecorder(host.environment.library, plan);
  }

  /** Rejects with `CancelledError` after Stop, otherwise with the cause of the failure. */
  async run(): Promise<FinishReason> {
    const { environment, store } = this.host;
    const { client, userMessage, reply } = this.plan;
    store.setState({ pendingMessages: userMessage ? [userMessage, reply] : [reply] });
    this.publishReply();
    const [result] = await Promise.allSettled([this.streamReply()]);
    this.isStreaming = false;
    this.renderThrottle.cancel();
    this.saveThrottle.cancel();
    this.publishReply();
    if (client.gemCosts.reply > 0 && !environment.signal.aborted) void environment.refreshBalance();

    const hasFailed = result.status === "rejected" && !(result.reason instanceof CancelledError);
    await this.enqueueWrite(() => this.saveFinalReply(hasFailed ? "error" : "done"));
    if (result.status === "fulfilled") return result.value;
    throw result.reason instanceof CompletionError
      ? new ChatProblemError(this.describeFailure(result.reason))
      : result.reason;
  }

  savePartialReply(): void {
    if (!this.isStreaming) return;
    this.enqueueWrite(async () => {
      if (!this.acceptanceFailure) await this.recorder.save("streaming");
      // The final write repeats this one and reports its failure.
    }).catch(() => undefined);
  }

  private streamReply(): Promise<FinishReason> {
    const { client, prompt, storedContext } = this.plan;
    const { temperature, topP } = storedContext.preset;
    return client.streamReply(
      { messages: prompt.messages, temperature, topP, maxTokens: prompt.maxTokens },
      {
        signal: this.host.controller.signal,
        onAccepted: () => void this.enqueueWrite(() => this.saveAcceptedRequest()),
        onText: delta => {
          const isFirstText = !this.recorder.hasNewText;
          this.recorder.addText(delta);
          this.renderThrottle.schedule();
          if (isFirstText) this.savePartialReply();
          else this.saveThrottle.schedule();
        },
        onReasoning: delta => {
          this.recorder.addReasoning(delta);
          this.renderThrottle.schedule();
        }
      }
    );
  }

  private publishReply(): void {
    const liveReply = { ...this.recorder.swipe, messageId: this.plan.reply.id };
    this.host.store.setState({ liveReply });
  }

  /** A failed write aborts the request, which the backend refunds before the first text. */
  private async saveAcceptedRequest(): Promise<void> {
    const { environment, draft, controller } = this.host;
    const { userMessage, storedContext, prompt } = this.plan;
    try {
      if (userMessage) {
        await environment.library.messages.append(userMessage, userMessage);
        this.progress = "userMessage";
        draft.discardHeldText();
      }
      await saveChatState(environment.library, storedContext.chat.id, storedContext, prompt);
    } catch (error) {
      this.acceptanceFailure = { error };
      controller.abort();
    }
  }

  private async saveFinalReply(status: "done" | "error"): Promise<void> {
    if (this.acceptanceFailure) throw this.acceptanceFailure.error;
    const { recorder } = this;
    if (!recorder.hasNewText) return;
    const { storedContext, prompt } = this.plan;
    const { variables, globalVariables } = prompt;
    const context = { ...storedContext, variables, globalVariables };
    const { text, reasoning } = recorder.swipe;
    try {
      const output = await prepareStoredText(text.trimEnd(), "assistant", context);
      const thought = reasoning && (await prepareStoredText(reasoning, "reasoning", context)).text;
      recorder.swipe = { text: output.text, reasoning: thought };
      await recorder.save(status);
      await saveChatState(this.host.environment.library, context.chat.id, context, output);
    } catch {
      throw new ChatProblemError({ type: "replyNotSaved", text });
    }
    this.progress = "replyText";
  }

  private describeFailure(error: CompletionError): ChatProblem {
    const isOffline =
      error.code === "unreachable" ||
      (error.code === "provider_unreachable" && !this.host.environment.isOnline());
    if (isOffline) return { type: "offline" };
    if (error.code !== "insufficient_gems") return { type: "completionFailed", error };
    return { type: "insufficientGems", requiredGems: this.plan.client.gemCosts.reply };
  }
}
