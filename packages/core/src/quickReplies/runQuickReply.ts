import type { Role } from "@inkfern/formats";
import { addToVariable, expandMacros, setVariable, type MacroContext } from "../macros";
import type { Command } from "./parseScript";
import type { ResolvedQuickReply } from "./resolveQuickReply";

/** What a quick reply can do to a chat. An action that resolves to false stops the script. */
export interface QuickReplyActions {
  /** Calls `task` with a new context of the chat's current state, then stores its variables. */
  runWithMacroContext<T>(task: (context: MacroContext) => T): Promise<T>;
  /** Adds a user message and generates the reply, as the Send button does. */
  sendMessage(text: string): Promise<boolean>;
  /** Adds a message without generating. Without `name`, the role's own name applies. */
  addMessage(message: {
    role: Role;
    text: string;
    hidden: boolean;
    name?: string;
  }): Promise<boolean>;
  /** Resolves when the reply is complete. `instruction` is empty except for "continue". */
  generateReply(
    type: "normal" | "continue" | "regenerate" | "swipe",
    instruction: string
  ): Promise<boolean>;
  setDraft(text: string): void | Promise<void>;
  showNotice(text: string): void;
}

const MESSAGE_ROLES = {
  send: "user",
  sendas: "assistant",
  sys: "system",
  comment: "system"
} as const;

/** Expands the command's macros and applies a variable command, whose result becomes `text`. */
function evaluateCommand(
  command: Command,
  pipe: string,
  context: MacroContext
): { text: string; name: string } {
  const expandText = (text = ""): string => expandMacros(text, context, { pipe });
  const name = expandText(command.namedArguments.key ?? command.namedArguments.name);
  const text = command.text === "" && command.receivesPipe ? pipe : expandText(command.text);
  switch (command.name) {
    case "getvar":
      return { name, text: context.variables.get(name || text) ?? "" };
    case "setvar":
      return { name, text: name === "" ? "" : setVariable(context.variables, name, text) };
    case "addvar":
      return { name, text: name === "" ? "" : addToVariable(context.variables, name, text) };
    default:
      return { name, text };
  }
}

/** Returns the command's result, or null when it failed. */
async function runCommand(
  command: Command,
  pipe: string,
  actions: QuickReplyActions
): Promise<string | null> {
  const { text, name } = await actions.runWithMacroContext(context =>
    evaluateCommand(command, pipe, context)
  );
  switch (command.name) {
    case "send":
    case "sendas":
    case "sys":
    case "comment": {
      if (text.trim() === "") return "";
      const role = MESSAGE_ROLES[command.name];
      const hidden = command.name === "comment";
      return (await actions.addMessage({ role, text, hidden, name: name || undefined }))
        ? ""
        : null;
    }
    case "trigger":
      return (await actions.generateReply("normal", "")) ? "" : null;
    case "continue":
      return (await actions.generateReply("continue", text)) ? "" : null;
    case "regenerate":
    case "swipe":
      return (await actions.generateReply(command.name, "")) ? "" : null;
    case "setinput":
      await actions.setDraft(text);
      return text;
    case "echo":
      if (text !== "") actions.showNotice(text);
      return text;
    default:
      return text;
  }
}

/** Resolves to whether every step succeeded. */
export async function runQuickReply(
  reply: Exclude<ResolvedQuickReply, { type: "unsupported" }>,
  actions: QuickReplyActions
): Promise<boolean> {
  if (reply.type !== "script") {
    const text = await actions.runWithMacroContext(context => expandMacros(reply.text, context));
    if (reply.type === "send") return text.trim() === "" || actions.sendMessage(text);
    await actions.setDraft(text);
    return true;
  }
  let pipe = "";
  for (const command of reply.commands) {
    const result = await runCommand(command, pipe, actions);
    if (result === null) return false;
    pipe = result;
  }
  return true;
}
