const COMMAND_NAMES = [
  "send",
  "sendas",
  "sys",
  "comment",
  "trigger",
  "continue",
  "regenerate",
  "swipe",
  "setinput",
  "echo",
  "pass",
  "setvar",
  "getvar",
  "addvar"
] as const;

export type CommandName = (typeof COMMAND_NAMES)[number];

const NAMES_BY_SPELLING = new Map<string, CommandName>([
  ...COMMAND_NAMES.map(name => [name, name] as const),
  ["nar", "sys"],
  ["cont", "continue"],
  ["regen", "regenerate"]
]);

/** Other `word=value` text at the start of a command is part of its text. */
const ARGUMENT_PATTERN =
  /^(key|name|await|compact|severity|title|timeout|raw|at|index|as|direction)=(?:"([^"]*)"|((?:\{\{.*?\}\}|\S)*))\s*/;
/** Ignoring one of these would change what the command does. */
const UNSUPPORTED_ARGUMENT_PATTERN = /^(?:at=|index=|as=|direction=(?!right))/;
const TOKEN_PATTERN = /\\\||\{\{|\}\}|\|\|?|\/\*|[^\\{}|/]+|[^]/g;
const BLOCK_COMMENT_END = "*|";

export interface Command {
  name: CommandName;
  /** Macros in `namedArguments` and `text` are not expanded yet. */
  namedArguments: Record<string, string>;
  text: string;
  /** Whether empty `text` is replaced by the previous command's result. */
  receivesPipe: boolean;
}

export type ParsedScript =
  | { type: "script"; commands: Command[] }
  /** `command` is what to show the user, such as "/if" or "/send at=0". */
  | { type: "unsupported"; command: string };

interface Statement {
  source: string;
  receivesPipe: boolean;
}

/** Splits at each `|` that is not escaped or inside a macro, and drops block comments. */
function splitStatements(script: string): Statement[] {
  let statement: Statement = { source: "", receivesPipe: false };
  const statements = [statement];
  let macroDepth = 0;
  let commentEnd = 0;
  for (const { 0: token, index } of script.matchAll(TOKEN_PATTERN)) {
    if (index < commentEnd) continue;
    if (token === "/*" && statement.source.trim() === "") {
      const endIndex = script.indexOf(BLOCK_COMMENT_END, index + token.length);
      commentEnd = endIndex < 0 ? script.length : endIndex + BLOCK_COMMENT_END.length;
    } else if (token.startsWith("|") && macroDepth === 0) {
      statement = { source: "", receivesPipe: token === "|" };
      statements.push(statement);
    } else {
      if (token === "{{") macroDepth += 1;
      if (token === "}}" && macroDepth > 0) macroDepth -= 1;
      statement.source += token === "\\|" ? "|" : token;
    }
  }
  return statements;
}

/** Parses the whole STscript text, so that an unsupported script runs nothing. */
export function parseScript(script: string): ParsedScript {
  const commands: Command[] = [];
  for (const statement of splitStatements(script)) {
    const source = statement.source.trim();
    if (source === "" || source.startsWith("//") || source.startsWith("/#")) continue;
    const [spelling = ""] = source.split(/\s/, 1);
    const name = spelling.startsWith("/") && NAMES_BY_SPELLING.get(spelling.slice(1).toLowerCase());
    if (!name) return { type: "unsupported", command: spelling };
    if (source.includes("{:")) return { type: "unsupported", command: `${spelling} {: … :}` };

    const namedArguments: Record<string, string> = {};
    let text = source.slice(spelling.length).trimStart();
    for (let match = ARGUMENT_PATTERN.exec(text); match; match = ARGUMENT_PATTERN.exec(text)) {
      const [argument, key = "", quotedValue, bareValue = ""] = match;
      if (UNSUPPORTED_ARGUMENT_PATTERN.test(argument)) {
        return { type: "unsupported", command: `${spelling} ${argument.trim()}` };
      }
      namedArguments[key] = quotedValue ?? bareValue;
      text = text.slice(argument.length);
    }
    commands.push({ name, namedArguments, text, receivesPipe: statement.receivesPipe });
  }
  return { type: "script", commands };
}
