import { getMessageText } from "@inkfern/formats";
import { splitExampleBlocks } from "./exampleBlocks";
import type { ContextMessage, MacroContext, MacroField } from "./macroContext";
import {
  withArguments,
  withoutArguments,
  type MacroCall,
  type MacroDefinition,
  type MacroTable
} from "./macroDefinition";

function defineValueMacro(
  getValue: (context: MacroContext) => string | number | undefined
): MacroDefinition {
  return withoutArguments(({ context }) => String(getValue(context) ?? ""));
}

function defineFieldMacro(field: MacroField): MacroDefinition {
  return withoutArguments(call => call.expandField(field));
}

function defineLastMessageMacro(
  getValue: (message: ContextMessage) => string | number,
  role?: ContextMessage["role"]
): MacroDefinition {
  return defineValueMacro(({ source }) => {
    const message = source.messages.findLast(
      candidate => role === undefined || (candidate.role === role && !candidate.hidden)
    );
    return message && getValue(message);
  });
}

function expandGreeting({ context, args: [index = "0"], expandText }: MacroCall): string {
  const { firstMessage, alternateGreetings } = context.source.character;
  return expandText([firstMessage, ...alternateGreetings][Number(index)] ?? "");
}

export const CHAT_MACROS: MacroTable = {
  "char charifnotgroup group groupnotmuted": defineValueMacro(context => context.characterName),
  "user notchar": defineValueMacro(context => context.userName),

  "description chardescription": defineFieldMacro("description"),
  "personality charpersonality": defineFieldMacro("personality"),
  "scenario charscenario": defineFieldMacro("scenario"),
  persona: defineFieldMacro("persona"),
  charprompt: defineFieldMacro("systemPrompt"),
  "charinstruction charjailbreak": defineFieldMacro("postHistory"),
  chardepthprompt: defineFieldMacro("depthPrompt"),
  "creatornotes charcreatornotes": defineFieldMacro("creatorNotes"),
  mesexamplesraw: defineFieldMacro("exampleMessages"),
  mesexamples: withoutArguments(call =>
    splitExampleBlocks(call.expandField("exampleMessages")).join("\n\n")
  ),
  "charversion char_version": defineValueMacro(({ source }) => source.character.characterVersion),
  "greeting charfirstmessage": expandGreeting,

  "lastmessage lastchatmessage": defineLastMessageMacro(getMessageText),
  lastusermessage: defineLastMessageMacro(getMessageText, "user"),
  lastcharmessage: defineLastMessageMacro(getMessageText, "assistant"),
  currentswipeid: defineLastMessageMacro(message => message.activeSwipe + 1),
  lastswipeid: defineLastMessageMacro(message => message.swipes.length),
  lastmessageid: defineValueMacro(({ source }) =>
    source.chatLength > 0 ? source.chatLength - 1 : ""
  ),

  input: defineValueMacro(({ source }) => source.draft),
  summary: defineValueMacro(({ source }) => source.summary),
  model: defineValueMacro(({ source }) => source.modelName),
  lastgenerationtype: defineValueMacro(({ source }) => source.generationType),
  maxcontext: defineValueMacro(({ limits }) => limits.contextSize),
  maxresponse: defineValueMacro(({ limits }) => limits.maxTokens),
  maxprompt: defineValueMacro(({ limits }) => limits.contextSize - limits.maxTokens),
  // Every host renders the phone layout.
  ismobile: defineValueMacro(() => "true"),
  outlet: withArguments(1, ({ context, args: [name = ""] }) => context.outlets.get(name) ?? "")
};
