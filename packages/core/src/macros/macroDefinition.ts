import type { MacroContext, MacroField } from "./macroContext";

/** One use of a macro, with its arguments already expanded. */
export interface MacroCall {
  context: MacroContext;
  args: string[];
  expandField(field: MacroField): string;
  expandText(text: string): string;
  /** Identifies the chat, the containing text and the macro's offset in it. */
  getSeed(): string;
}

/** Returns undefined when the arguments do not fit, which leaves the macro in the text. */
export type MacroDefinition = (call: MacroCall) => string | undefined;

/** Keys are lower-case names; a key with spaces lists aliases. */
export type MacroTable = Record<string, MacroDefinition>;

export function withArguments(minimumCount: number, definition: MacroDefinition): MacroDefinition {
  return call => (call.args.length >= minimumCount ? definition(call) : undefined);
}

export function withoutArguments(definition: MacroDefinition): MacroDefinition {
  return call => (call.args.length === 0 ? definition(call) : undefined);
}
