import type { GenerationType, Message } from "@inkfern/formats";
import type { CompletionClient } from "../completion";
import { assemblePrompt, type AssembledPrompt } from "../prompt";
import { CancelledError } from "../scheduling";
import { addUserMessage, createNextMessage, loadChatContext } from "./chatContext";
import type { LoadedChatContext } from "./chatContext";
import { resolveChatSetup, type ChatSetup } from "./chatSetup";
import { ChatProblemError, type ChatEnvironment, type GenerationRequest } from "./chatTypes";

/** Everything that one request needs. Nothing in it is stored yet. */
export interface GenerationPlan {
  client: CompletionClient;
  prompt: AssembledPrompt;
  /** The chat as it is stored, before `userMessage` and the prompt changed its variables. */
  storedContext: LoadedChatContext;
  userMessage: Message | undefined;
  /** The reply as it looks at the start: its active swipe receives the generated text. */
  reply: Message;
  target: "newMessage" | "newSwipe" | "existingSwipe";
}

/** Rejects with `CancelledError` when the chat is deleted. */
export async function requireChatSetup(
  { library }: ChatEnvironment,
  chatId: string
): Promise<ChatSetup> {
  const setup = await resolveChatSetup(library, chatId);
  if (!setup) throw new CancelledError();
  return setup;
}

/** The chat's model, if it can be reached and the balance covers `replyCount` replies. */
export async function requireModel(
  environment: ChatEnvironment,
  { modelRef }: ChatSetup,
  replyCount: number
): Promise<{ client: CompletionClient; name: string }> {
  const model = await environment.resolveModel(modelRef);
  if (model.status === "unavailable") {
    const reason = model.problem;
    throw new ChatProblemError(
      reason === "server_unreachable" ? { type: "offline" } : { type: "modelUnavailable", reason }
    );
  }
  const requiredGems = model.client.gemCosts.reply * replyCount;
  // A user's own provider can run on the device, so it is tried even without a connection.
  if (requiredGems === 0) return model;
  if (!environment.isOnline()) throw new ChatProblemError({ type: "offline" });

  const isTooLow = (balance = Infinity): boolean => balance < requiredGems;
  // The cached balance misses a claim or a purchase on another device.
  if (isTooLow(await environment.getBalance()) && isTooLow(await environment.refreshBalance())) {
    throw new ChatProblemError({ type: "insufficientGems", requiredGems });
  }
  return model;
}

function selectTarget(
  context: LoadedChatContext,
  requestType: GenerationRequest["type"]
): Pick<GenerationPlan, "reply" | "target"> & {
  context: LoadedChatContext;
  generationType: GenerationType;
} {
  const last = context.messages.at(-1);
  if (
    requestType === "send" ||
    requestType === "normal" ||
    last?.role !== "assistant" ||
    last.hidden
  ) {
    const reply = { ...createNextMessage(context, "assistant", ""), status: "streaming" as const };
    return { context, generationType: "normal", reply, target: "newMessage" };
  }
  const reply = { ...last, status: "streaming" as const };
  if (requestType === "continue") {
    return { context, generationType: "continue", reply, target: "existingSwipe" };
  }
  const swipes = [...last.swipes, { text: "", reasoning: "" }];
  return {
    context: { ...context, messages: context.messages.slice(0, -1), chatLength: last.index },
    generationType: requestType,
    reply: { ...reply, swipes, activeSwipe: last.swipes.length },
    target: "newSwipe"
  };
}

/** Rejects with `ChatProblemError` when the request must not be sent. */
export async function prepareGeneration(
  environment: ChatEnvironment,
  chatId: string,
  request: GenerationRequest,
  { draft, signal }: { draft: string; signal: AbortSignal }
): Promise<GenerationPlan> {
  const setup = await requireChatSetup(environment, chatId);
  const { client, name } = await requireModel(environment, setup, 1);
  const storedContext = await loadChatContext(environment.library, setup, {
    regexGuard: await environment.loadRegexGuard(),
    model: { name, limits: client.limits }
  });
  const isSend = request.type === "send";
  const { context, generationType, reply, target } = selectTarget(
    isSend ? await addUserMessage(storedContext, (request.text ?? draft).trim()) : storedContext,
    request.type
  );
  const prompt = await assemblePrompt({
    ...context,
    generationType,
    continueInstruction: isSend ? undefined : request.instruction,
    recall: firstHistoryIndex =>
      environment.recall(chatId, { messages: context.messages, firstHistoryIndex, signal })
  });
  if (prompt.type === "tooLarge") {
    throw new ChatProblemError({ type: "promptTooLarge", overflow: prompt });
  }
  const userMessage = isSend ? context.messages.at(-1) : undefined;
  return { client, prompt, storedContext, userMessage, reply, target };
}
