import type { QuickReply, QuickReplySet } from "@inkfern/formats";
import { createStore } from "zustand/vanilla";
import { countGenerations, resolveQuickReply, runQuickReply } from "../quickReplies";
import { CancelledError } from "../scheduling";
import { ChatProblemError } from "./chatTypes";
import type { ChatEnvironment, ChatSessionState, GenerationRequest } from "./chatTypes";
import { DraftBuffer } from "./draftBuffer";
import { Generation } from "./generation";
import { prepareGeneration, requireChatSetup, requireModel } from "./prepareGeneration";
import { previewPrompt } from "./previewPrompt";
import { createScriptActions } from "./scriptActions";
import { isReplyInProgress, runWithReplyLock } from "./replyRecorder";

const NO_GENERATION = { pendingMessages: [], liveReply: null };

/** The draft and the running generation of one chat. It outlives the chat's screen. */
export class ChatSession {
  readonly store = createStore<ChatSessionState>()(() => ({
    ...NO_GENERATION,
    draft: "",
    isBusy: false,
    notice: null
  }));
  readonly draft: DraftBuffer;
  private controller: AbortController | undefined;
  private generation: Generation | undefined;

  constructor(
    private readonly environment: ChatEnvironment,
    readonly chatId: string
  ) {
    const { library } = environment;
    this.draft = new DraftBuffer(library, chatId, this.store, error => this.reportError(error));
    library.chats.subscribe(chatId, chat => !chat && this.stopGeneration());
  }

  /**
   * Resolves to whether a reply was completed; a failure becomes the state's `notice`. It does
   * nothing while the session is busy.
   */
  generateReply(request: GenerationRequest): Promise<boolean> {
    const isBlank = request.type === "send" && (request.text ?? this.draft.text).trim() === "";
    if (isBlank) return Promise.resolve(false);
    return this.runExclusively(controller => this.runGeneration(request, controller));
  }

  /** `showNotice` receives the text of `/echo`. An unsupported script runs nothing. */
  runQuickReply(
    item: Pick<QuickReply, "message">,
    set: Pick<QuickReplySet, "disableSend" | "injectInput" | "placeBeforeInput">,
    showNotice: (text: string) => void
  ): Promise<boolean> {
    const { environment, chatId, draft } = this;
    const reply = resolveQuickReply(item, set, draft.text);
    return this.runExclusively(async controller => {
      if (reply.type === "unsupported") return false;
      // A script can store messages before its first request, so it is checked as a whole.
      if (reply.type === "script" && countGenerations(reply) > 0) {
        const setup = await requireChatSetup(environment, chatId);
        await requireModel(environment, setup, countGenerations(reply));
      }
      return runQuickReply(reply, {
        ...createScriptActions(environment, chatId, draft),
        sendMessage: text =>
          this.runGeneration({ type: "send", text, consumesDraft: set.injectInput }, controller),
        generateReply: (type, instruction) => this.runGeneration({ type, instruction }, controller),
        showNotice
      });
    });
  }

  stopGeneration(): void {
    this.controller?.abort();
  }

  dismissNotice(): void {
    this.store.setState({ notice: null });
  }

  /** Stores the draft and the partial reply now, because the app can be terminated next. */
  savePendingChanges(): void {
    this.generation?.savePartialReply();
    this.draft.save().catch((error: unknown) => this.reportError(error));
  }

  /** Fills the caches that the first prompt needs. Sending reports the same failures. */
  async preloadPrompt(): Promise<void> {
    if (this.store.getState().isBusy) return;
    const regexGuard = await this.environment.loadRegexGuard();
    await previewPrompt(this.environment.library, this.chatId, { regexGuard }).catch(() => null);
  }

  private async runExclusively(
    task: (controller: AbortController) => Promise<boolean>
  ): Promise<boolean> {
    if (this.controller) return false;
    this.controller = new AbortController();
    this.store.setState({ isBusy: true, notice: null });
    try {
      return await task(this.controller);
    } catch (error) {
      this.reportError(error);
      return false;
    } finally {
      this.controller = undefined;
      this.store.setState({ isBusy: false });
    }
  }

  private async runGeneration(
    request: GenerationRequest,
    controller: AbortController
  ): Promise<boolean> {
    const { environment, chatId, store, draft } = this;
    const draftText = draft.text;
    try {
      // The draft is stored before the request, because a 401 response ends the session.
      const [plan] = await Promise.all([
        prepareGeneration(environment, chatId, request, {
          draft: draftText,
          signal: controller.signal
        }),
        draft.save()
      ]);
      if (await isReplyInProgress(environment.library, plan.reply.id)) {
        throw new ChatProblemError({ type: "generatingElsewhere" });
      }
      const generation = new Generation({ environment, store, draft, controller }, plan);
      this.generation = generation;
      const finishReason = await runWithReplyLock(environment.library, plan.reply.id, () => {
        if (request.type === "send" && (request.text === undefined || request.consumesDraft)) {
          draft.holdText(draftText);
        }
        return generation.run();
      });
      if (finishReason !== "complete") {
        const retryType = finishReason === "truncated" ? "continue" : "regenerate";
        const retryRequest = { type: retryType } as const;
        store.setState({ notice: { problem: { type: finishReason }, retryRequest } });
      }
      environment.onReplyComplete(chatId);
      return true;
    } catch (error) {
      const retryRequests = {
        nothing: request,
        userMessage: { type: "normal" },
        replyText: { type: "continue" }
      } as const;
      this.reportError(error, retryRequests[this.generation?.progress ?? "nothing"]);
      return false;
    } finally {
      this.generation = undefined;
      draft.restoreHeldText();
      store.setState(NO_GENERATION);
    }
  }

  private reportError(error: unknown, retryRequest?: GenerationRequest): void {
    if (error instanceof CancelledError) return;
    const problem =
      error instanceof ChatProblemError ? error.problem : ({ type: "unexpected", error } as const);
    this.store.setState({ notice: { problem, retryRequest } });
  }
}
