import type { CompletionMessage } from "./completionClient";

const OPENING_TURN = "[Begin the story.]";
const CLOSING_TURN = "[Continue the story.]";

/**
 * Rewrites a prompt to the order that every provider accepts: at most one leading system message,
 * then alternating turns that start and end with the user.
 */
export function normalizeRoles(messages: readonly CompletionMessage[]): CompletionMessage[] {
  const normalized: CompletionMessage[] = [];
  for (const { role: originalRole, content } of messages) {
    if (content.trim() === "") continue;
    const previous = normalized.at(-1);
    const hasTurns = previous !== undefined && previous.role !== "system";
    const role = originalRole === "system" && hasTurns ? "user" : originalRole;
    if (role === previous?.role) {
      previous.content += `\n\n${content}`;
      continue;
    }
    if (role === "assistant" && !hasTurns) normalized.push({ role: "user", content: OPENING_TURN });
    normalized.push({ role, content });
  }
  const lastRole = normalized.at(-1)?.role;
  if (lastRole !== "user") {
    normalized.push({
      role: "user",
      content: lastRole === "assistant" ? CLOSING_TURN : OPENING_TURN
    });
  }
  return normalized;
}
