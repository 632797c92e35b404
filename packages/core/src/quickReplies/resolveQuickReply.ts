import type { QuickReply, QuickReplySet } from "@inkfern/formats";
import { parseScript, type CommandName, type ParsedScript } from "./parseScript";

const GENERATING_COMMANDS = new Set<CommandName>(["trigger", "continue", "regenerate", "swipe"]);

/** Macros in `text` are expanded when the reply is run. */
export type ResolvedQuickReply =
  { type: "fill"; text: string } | { type: "send"; text: string } | ParsedScript;

/** Decides what tapping `item` does while the composer holds `draft`. */
export function resolveQuickReply(
  item: Pick<QuickReply, "message">,
  set: Pick<QuickReplySet, "disableSend" | "injectInput" | "placeBeforeInput">,
  draft: string
): ResolvedQuickReply {
  let text = item.message;
  if (set.injectInput && draft !== "") {
    text = set.placeBeforeInput ? `${text} ${draft}` : `${draft} ${text}`;
  }
  if (set.disableSend) return { type: "fill", text };
  // Script text is never sent to the model, even when the draft would precede it.
  const script = [text, item.message].find(candidate => candidate.trimStart().startsWith("/"));
  return script === undefined ? { type: "send", text } : parseScript(script);
}

/** The number of model requests that `reply` makes. Each costs the model's price. */
export function countGenerations(reply: ResolvedQuickReply): number {
  if (reply.type === "send") return 1;
  if (reply.type !== "script") return 0;
  return reply.commands.filter(({ name }) => GENERATING_COMMANDS.has(name)).length;
}
