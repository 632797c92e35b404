import { CHAT_MACROS } from "./chatMacros";
import type { MacroContext, MacroField } from "./macroContext";
import {
  containsMacro,
  MAX_NESTING_DEPTH,
  parseMacros,
  type Macro,
  type MacroNode
} from "./parseMacros";
import { hashText } from "./random";
import { TEXT_MACROS } from "./textMacros";
import { TIME_MACROS } from "./timeMacros";
import { applyVariableOperator, isTruthy, VARIABLE_MACROS } from "./variableMacros";
import { applyTrimMarkers, dedentText, TRIM_MARKER } from "./whitespace";

/** Charged for every macro, so that the budget also bounds macros without output. */
const MACRO_COST = 16;

const DEFINITIONS = new Map(
  Object.entries({ ...CHAT_MACROS, ...TEXT_MACROS, ...TIME_MACROS, ...VARIABLE_MACROS }).flatMap(
    ([names, definition]) => names.split(" ").map(name => [name, definition] as const)
  )
);

interface ExpansionOptions {
  /** The text that the first `{{original}}` expands to. */
  original?: string;
  /** The value of `{{pipe}}` in a script. */
  pipe?: string;
  /** Applied to the value of each outermost macro. */
  escapeValue?: (value: string) => string;
}

/** The evaluation of one text. Past the depth or output limit, macros expand to "". */
class Expansion {
  private original: string;
  private textHash: number | undefined;

  constructor(
    private readonly text: string,
    private readonly context: MacroContext,
    private readonly options: ExpansionOptions,
    private depth: number
  ) {
    this.original = options.original ?? "";
  }

  expandText(): string {
    return applyTrimMarkers(this.evaluateNodes(parseMacros(this.text), this.options.escapeValue));
  }

  private evaluateNodes(nodes: MacroNode[], escapeValue?: (value: string) => string): string {
    let output = "";
    for (const node of nodes) {
      output += typeof node === "string" ? node : this.evaluateWithinLimits(node, escapeValue);
    }
    return output;
  }

  private evaluateWithinLimits(macro: Macro, escapeValue?: (value: string) => string): string {
    const { budget } = this.context;
    budget.remainingLength -= MACRO_COST;
    if (budget.remainingLength < 0 || this.depth >= MAX_NESTING_DEPTH) return "";
    this.depth += 1;
    const value = this.evaluateMacro(macro);
    const output =
      value === undefined
        ? `{{${this.evaluateNodes(macro.content)}}}`
        : (escapeValue?.(value) ?? value);
    this.depth -= 1;
    budget.remainingLength -= output.length;
    return budget.remainingLength < 0 ? "" : output;
  }

  /** Returns undefined for an unknown macro. */
  private evaluateMacro(macro: Macro): string | undefined {
    const { name, args, body } = macro;
    if (name.startsWith(".") || name.startsWith("$")) {
      const variables = name.startsWith(".")
        ? this.context.variables
        : this.context.globalVariables;
      const getOperand = (): string => this.evaluateNodes(args[0] ?? []);
      return applyVariableOperator(variables, name.slice(1), macro.operator, getOperand);
    }
    switch (name) {
      case "//":
      case "///":
      case "comment":
        return "";
      case "if":
        return this.evaluateConditional(macro);
      case "trim":
        return body ? this.evaluateBody(body, macro) : TRIM_MARKER;
      case "pipe":
        return this.options.pipe;
      case "original": {
        const { original } = this;
        this.original = "";
        return expandAtDepth(original, this.context, {}, this.depth);
      }
      default:
        return this.callDefinition(macro);
    }
  }

  private callDefinition(macro: Macro): string | undefined {
    const definition = DEFINITIONS.get(macro.name);
    if (!definition) return undefined;
    const { context, depth } = this;
    const args = macro.args.map(argument => this.evaluateNodes(argument));
    if (macro.body) args.push(this.evaluateBody(macro.body, macro));
    return definition({
      context,
      args,
      expandField: field => expandFieldAtDepth(field, context, depth),
      expandText: text => expandAtDepth(text, context, {}, depth),
      getSeed: () => {
        this.textHash ??= hashText(this.text);
        return `${macro.offset}:${this.textHash}:${context.source.chat.id}`;
      }
    });
  }

  private evaluateBody(nodes: MacroNode[], macro: Macro): string {
    const text = this.evaluateNodes(nodes);
    return macro.keepsWhitespace ? text : dedentText(text);
  }

  private evaluateConditional(macro: Macro): string | undefined {
    const [condition, inlineBranch] = macro.args;
    const nodes = macro.body ?? inlineBranch;
    if (!condition || !nodes) return undefined;
    const elseIndex = nodes.findIndex(node => typeof node !== "string" && node.name === "else");
    const endIndex = elseIndex < 0 ? nodes.length : elseIndex;
    const isMet = this.evaluateCondition(condition);
    return this.evaluateBody(isMet ? nodes.slice(0, endIndex) : nodes.slice(endIndex + 1), macro);
  }

  private evaluateCondition(nodes: MacroNode[]): boolean {
    const [head] = nodes;
    const isNegated = typeof head === "string" && head.startsWith("!");
    const text = this.evaluateNodes(nodes).slice(isNegated ? 1 : 0);
    // Literal text can name a macro or a variable. The value of a nested macro never does.
    const isLiteral = nodes.every(node => typeof node === "string");
    const reference = isLiteral
      ? parseMacros(`{{${text}}}`).find(node => typeof node !== "string")
      : undefined;
    return isTruthy((reference && this.evaluateMacro(reference)) ?? text) !== isNegated;
  }
}

function expandAtDepth(
  text: string,
  context: MacroContext,
  options: ExpansionOptions,
  depth: number
): string {
  return containsMacro(text) ? new Expansion(text, context, options, depth).expandText() : text;
}

function expandFieldAtDepth(field: MacroField, context: MacroContext, depth: number): string {
  const cachedText = context.expandedFields.get(field);
  if (cachedText !== undefined) return cachedText;
  // A field that refers to itself reads this empty value.
  context.expandedFields.set(field, "");
  const text = expandAtDepth(context.fields[field], context, {}, depth).trim();
  context.expandedFields.set(field, text);
  return text;
}

/** Expands `text` from left to right. Variable macros change `context`. */
export function expandMacros(
  text: string,
  context: MacroContext,
  options: ExpansionOptions = {}
): string {
  return expandAtDepth(text, context, options, 0);
}

/** The trimmed and expanded text of a card or persona field. */
export function expandField(field: MacroField, context: MacroContext): string {
  return expandFieldAtDepth(field, context, 0);
}
