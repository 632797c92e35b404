export type MacroNode = string | Macro;

export interface Macro {
  /** Lower case, except in a variable shorthand such as `.Name`. Empty when malformed. */
  name: string;
  /** The operator of a variable shorthand, or "". */
  operator: string;
  args: MacroNode[][];
  /** Everything between the braces, for restoring an unknown macro. */
  content: MacroNode[];
  /** The nodes up to the closing tag, such as `{{/if}}`. Null without a closing tag. */
  body: MacroNode[] | null;
  /** Whether the `#` flag keeps the whitespace of `body`. */
  keepsWhitespace: boolean;
  offset: number;
}

export const MAX_NESTING_DEPTH = 32;

const MACRO_START_PATTERN = /\{\{|\\\{\\\{|<(?:user|bot|char)>/i;
const LEGACY_NAME_PATTERN = /<(user|bot|char)>/gi;
const LEGACY_TIME_PATTERN = /\{\{time_(UTC[+-]\d+)\}\}/gi;
const DELIMITER_PATTERN = /\\\{\\\{|\\\}\\\}|\{\{(?!\{)|\}\}/g;
const NAME_PATTERN = /^\s*(#?)(?:(\/\/\/?)|(\/?[a-z][\w-]*)(?:\s*::|\s*:|\s+|$))/i;
const SHORTHAND_PATTERN =
  /^\s*([.$](?:-?[\w\u00c0-\uffff])+)\s*(\+\+|--|\?\?=?|\|\|=?|[-+=!<>]=|[=<>]|$)/;

/** The macros that can take a body, with the number of arguments that their opening tag has. */
const BLOCK_ARGUMENT_COUNTS = new Map([
  ["if", 1],
  ["//", 0],
  ["comment", 0],
  ["trim", 0],
  ["reverse", 0],
  ["setvar", 1],
  ["addvar", 1],
  ["setglobalvar", 1],
  ["addglobalvar", 1]
]);

export function containsMacro(text: string): boolean {
  return MACRO_START_PATTERN.test(text);
}

/** Trims the literal text at both ends, so that `{{space}}` and `{{newline}}` survive. */
function trimNodes(nodes: MacroNode[]): MacroNode[] {
  return nodes
    .map((node, index) => {
      if (typeof node !== "string") return node;
      const text = index === 0 ? node.trimStart() : node;
      return index === nodes.length - 1 ? text.trimEnd() : text;
    })
    .filter(node => node !== "");
}

function splitArguments(nodes: MacroNode[]): MacroNode[][] {
  const args: MacroNode[][] = [];
  let current: MacroNode[] = [];
  for (const node of nodes) {
    const pieces = typeof node === "string" ? node.split("::") : [node];
    pieces.forEach((piece, index) => {
      if (index > 0) {
        args.push(current);
        current = [];
      }
      current.push(piece);
    });
  }
  return [...args, current].map(trimNodes);
}

function createMacro(content: MacroNode[], offset: number): Macro {
  const macro: Macro = {
    name: "",
    operator: "",
    args: [],
    content,
    body: null,
    keepsWhitespace: false,
    offset
  };
  const [head, ...tail] = content;
  if (typeof head !== "string") return macro;

  const shorthand = SHORTHAND_PATTERN.exec(head);
  if (shorthand) {
    const [prefix, name = "", operator = ""] = shorthand;
    return { ...macro, name, operator, args: [trimNodes([head.slice(prefix.length), ...tail])] };
  }

  const header = NAME_PATTERN.exec(head);
  if (!header) return macro;
  const [prefix, flag, commentName, name = ""] = header;
  const rest = [head.slice(prefix.length), ...tail];
  const hasArguments = prefix.endsWith(":") || trimNodes(rest).length > 0;
  return {
    ...macro,
    name: commentName ?? name.toLowerCase(),
    args: hasArguments ? splitArguments(groupBlocks(rest)) : [],
    keepsWhitespace: flag === "#"
  };
}

/** Moves the nodes between an opening tag and its closing tag into the macro's `body`. */
function groupBlocks(nodes: MacroNode[]): MacroNode[] {
  const output: MacroNode[] = [];
  const openTags = new Map<string, { macro: Macro; index: number }[]>();
  for (const node of nodes) {
    if (typeof node !== "string") {
      const tags = node.name.startsWith("/") ? openTags.get(node.name.slice(1)) : undefined;
      let tag = tags?.pop();
      // A tag that an enclosing block has absorbed can no longer be closed.
      while (tag && output[tag.index] !== tag.macro) tag = tags?.pop();
      if (tag) {
        output[tag.index] = { ...tag.macro, body: output.splice(tag.index + 1) };
        continue;
      }
      if (BLOCK_ARGUMENT_COUNTS.get(node.name) === node.args.length) {
        const sameNameTags = openTags.get(node.name) ?? [];
        sameNameTags.push({ macro: node, index: output.length });
        openTags.set(node.name, sameNameTags);
      }
    }
    output.push(node);
  }
  return output;
}

function replaceLegacySyntax(text: string): string {
  return text
    .replace(LEGACY_NAME_PATTERN, (_tag, name: string) =>
      name.toLowerCase() === "user" ? "{{user}}" : "{{char}}"
    )
    .replace(LEGACY_TIME_PATTERN, "{{time::$1}}");
}

/** Parses in linear time. Unbalanced braces stay literal text. */
export function parseMacros(sourceText: string): MacroNode[] {
  const text = replaceLegacySyntax(sourceText);
  const parents: { nodes: MacroNode[]; offset: number }[] = [];
  let nodes: MacroNode[] = [];
  let position = 0;

  for (const { 0: delimiter, index } of text.matchAll(DELIMITER_PATTERN)) {
    nodes.push(text.slice(position, index));
    position = index + delimiter.length;
    const parent = delimiter === "}}" ? parents.pop() : undefined;
    if (parent) {
      parent.nodes.push(createMacro(nodes, parent.offset));
      nodes = parent.nodes;
    } else if (delimiter === "{{" && parents.length < MAX_NESTING_DEPTH) {
      parents.push({ nodes, offset: index });
      nodes = [];
    } else {
      nodes.push(delimiter.replaceAll("\\", ""));
    }
  }
  nodes.push(text.slice(position));
  return groupBlocks([...parents.flatMap(parent => [...parent.nodes, "{{"]), ...nodes]);
}
