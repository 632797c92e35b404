import { truncateText } from "@inkfern/formats";
import { parseJson } from "../text";
import { withArguments, type MacroTable } from "./macroDefinition";

type VariableMap = Map<string, string>;

/** Variables are stored, so without a limit a value could double on every generation. */
const MAX_VALUE_LENGTH = 100_000;
const FALSE_VALUES = new Set(["", "false", "off", "0"]);

export function isTruthy(value: string): boolean {
  return !FALSE_VALUES.has(value.trim().toLowerCase());
}

function parseCollection(value: string): object | undefined {
  return /^\s*[[{]/.test(value) ? (parseJson(value) as object | undefined) : undefined;
}

/** Returns the stored value. */
export function setVariable(variables: VariableMap, name: string, value: string): string {
  const storedValue = truncateText(value, MAX_VALUE_LENGTH);
  variables.set(name, storedValue);
  return storedValue;
}

/** Appends to a JSON array, adds numbers, and otherwise concatenates. Returns the new value. */
export function addToVariable(variables: VariableMap, name: string, operand: string): string {
  const current = variables.get(name) ?? "";
  const collection = parseCollection(current);
  if (Array.isArray(collection)) {
    return setVariable(variables, name, JSON.stringify([...collection, operand]));
  }
  const sum = operand.trim() === "" ? NaN : Number(current) + Number(operand);
  return setVariable(variables, name, Number.isFinite(sum) ? String(sum) : current + operand);
}

function getElement(variables: VariableMap, name: string, key: string): string {
  const elements = new Map(Object.entries(parseCollection(variables.get(name) ?? "") ?? {}));
  const element: unknown = elements.get(key) ?? "";
  return typeof element === "string" ? element : JSON.stringify(element);
}

function setElement(variables: VariableMap, name: string, key: string, value: string): void {
  const isIndex = /^\d{1,4}$/.test(key);
  const collection = parseCollection(variables.get(name) ?? "") ?? (isIndex ? [] : {});
  const updated =
    Array.isArray(collection) && isIndex
      ? Object.assign(collection, { [key]: value })
      : { ...collection, [key]: value };
  setVariable(variables, name, JSON.stringify(updated));
}

function createVariableMacros(infix: "" | "global"): MacroTable {
  const defineMacro = (
    argumentCount: number,
    operation: (variables: VariableMap, name: string, args: string[]) => string
  ): MacroTable[string] =>
    withArguments(argumentCount, ({ context, args: [name = "", ...args] }) =>
      operation(infix === "global" ? context.globalVariables : context.variables, name, args)
    );

  return {
    [`get${infix}var`]: defineMacro(1, (variables, name) => variables.get(name) ?? ""),
    [`has${infix}var`]: defineMacro(1, (variables, name) => String(variables.has(name))),
    [`inc${infix}var`]: defineMacro(1, (variables, name) => addToVariable(variables, name, "1")),
    [`dec${infix}var`]: defineMacro(1, (variables, name) => addToVariable(variables, name, "-1")),
    [`set${infix}var`]: defineMacro(2, (variables, name, args) => {
      setVariable(variables, name, args.join("::"));
      return "";
    }),
    [`add${infix}var`]: defineMacro(2, (variables, name, args) => {
      addToVariable(variables, name, args.join("::"));
      return "";
    }),
    [`delete${infix}var`]: defineMacro(1, (variables, name) => {
      variables.delete(name);
      return "";
    }),
    [`get${infix}varkey`]: defineMacro(2, (variables, name, [key = ""]) =>
      getElement(variables, name, key)
    ),
    [`set${infix}varkey`]: defineMacro(3, (variables, name, [key = "", ...args]) => {
      setElement(variables, name, key, args.join("::"));
      return "";
    })
  };
}

export const VARIABLE_MACROS: MacroTable = {
  ...createVariableMacros(""),
  ...createVariableMacros("global")
};

/** Evaluates `{{.name <operator> operand}}`. `getOperand` is called only if its value is needed. */
export function applyVariableOperator(
  variables: VariableMap,
  name: string,
  operator: string,
  getOperand: () => string
): string {
  const value = variables.get(name) ?? "";
  switch (operator) {
    case "=":
      setVariable(variables, name, getOperand());
      return "";
    case "+=":
      addToVariable(variables, name, getOperand());
      return "";
    case "-=": {
      const difference = Number(value) - Number(getOperand());
      if (Number.isFinite(difference)) setVariable(variables, name, String(difference));
      return "";
    }
    case "++":
      return addToVariable(variables, name, "1");
    case "--":
      return addToVariable(variables, name, "-1");
    case "==":
      return String(value === getOperand());
    case "!=":
      return String(value !== getOperand());
    case "<":
      return String(Number(value) < Number(getOperand()));
    case "<=":
      return String(Number(value) <= Number(getOperand()));
    case ">":
      return String(Number(value) > Number(getOperand()));
    case ">=":
      return String(Number(value) >= Number(getOperand()));
    case "??":
      return variables.has(name) ? value : getOperand();
    case "??=":
      return variables.has(name) ? value : setVariable(variables, name, getOperand());
    case "||":
      return isTruthy(value) ? value : getOperand();
    case "||=":
      return isTruthy(value) ? value : setVariable(variables, name, getOperand());
    default:
      return value;
  }
}
