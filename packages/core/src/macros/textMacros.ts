import {
  withArguments,
  withoutArguments,
  type MacroDefinition,
  type MacroTable
} from "./macroDefinition";
import { createSeededRandom, type RandomSource } from "./random";

const MAX_REPEAT_COUNT = 1000;
const DICE_PATTERN = /^(?:(\d*)d)?(\d+)([+-]\d+)?$/i;

function chooseOption(args: string[], random: RandomSource): string {
  const [firstArgument = ""] = args;
  const options =
    args.length > 1
      ? args
      : firstArgument.split(/(?<!\\),/).map(option => option.trim().replaceAll("\\,", ","));
  return options[Math.floor(random() * options.length)] ?? "";
}

function rollDice(formula: string, random: RandomSource): string {
  const match = DICE_PATTERN.exec(formula.replace(/\s/g, ""));
  if (!match) return "";
  const diceCount = Number(match[1] || 1);
  const sideCount = Number(match[2]);
  if (diceCount < 1 || diceCount > MAX_REPEAT_COUNT || sideCount < 1) return "";
  let total = Number(match[3] ?? 0);
  for (let index = 0; index < diceCount; index++) total += 1 + Math.floor(random() * sideCount);
  return String(total);
}

function defineRepeatMacro(text: string): MacroDefinition {
  return ({ args: [count = "1"] }) =>
    /^\d+$/.test(count) ? text.repeat(Math.min(Number(count), MAX_REPEAT_COUNT)) : undefined;
}

export const TEXT_MACROS: MacroTable = {
  newline: defineRepeatMacro("\n"),
  space: defineRepeatMacro(" "),
  noop: withoutArguments(() => ""),
  "banned hidden_key": () => "",
  reverse: withArguments(1, ({ args }) => [...args.join("::")].reverse().join("")),
  random: withArguments(1, ({ args, context }) => chooseOption(args, context.source.random)),
  pick: withArguments(1, call => chooseOption(call.args, createSeededRandom(call.getSeed()))),
  roll: withArguments(1, ({ args, context }) => rollDice(args.join(""), context.source.random))
};
