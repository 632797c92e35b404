import { compileScriptPattern } from "../regex";
import { createYieldPoint } from "../scheduling";
import type { Library } from "../storage";

/** Fills the caches that every chat needs for its first render and its first prompt. */
export async function preloadChatData(library: Library, signal: AbortSignal): Promise<void> {
  const yieldToUi = createYieldPoint(signal);
  const [scripts] = await Promise.all([
    library.regexScripts.list.getAll(),
    library.preferences.getAll()
  ]);
  for (const { disabled, scope, findRegex } of scripts) {
    if (!disabled && scope.type !== "character") compileScriptPattern(findRegex);
    await yieldToUi();
  }
}
