import dayjs from "dayjs";
import advancedFormat from "dayjs/plugin/advancedFormat";
import localizedFormat from "dayjs/plugin/localizedFormat";
import relativeTime from "dayjs/plugin/relativeTime";
import utc from "dayjs/plugin/utc";
import {
  withArguments,
  withoutArguments,
  type MacroCall,
  type MacroDefinition,
  type MacroTable
} from "./macroDefinition";

dayjs.extend(advancedFormat);
dayjs.extend(localizedFormat);
dayjs.extend(relativeTime);
dayjs.extend(utc);

/** Moment's week and time zone tokens throw in dayjs without further plugins. */
const UNSUPPORTED_TOKEN_PATTERN = /\[[^[\]]*\]|([wWgGz]+o?)/g;

function formatNow({ context }: MacroCall, format: string): string {
  const supportedFormat = format.replace(UNSUPPORTED_TOKEN_PATTERN, (match, token?: string) =>
    token ? `[${token}]` : match
  );
  return dayjs(context.source.now).format(supportedFormat);
}

function defineFormatMacro(format: string): MacroDefinition {
  return withoutArguments(call => formatNow(call, format));
}

function formatTime(call: MacroCall): string {
  const offsetHours = /^UTC([+-]\d{1,2})$/i.exec(call.args[0] ?? "")?.[1];
  if (offsetHours === undefined) return formatNow(call, "LT");
  return dayjs.utc(call.context.source.now).add(Number(offsetHours), "hour").format("LT");
}

/** The time since the user's last message before the newest message. */
function formatIdleDuration({ context }: MacroCall): string {
  const { messages, now } = context.source;
  const previousMessage = messages
    .filter(message => !message.hidden)
    .slice(0, -1)
    .findLast(message => message.role === "user");
  return previousMessage ? dayjs(previousMessage.createdAt).from(now, true) : "just now";
}

function formatTimeDifference({ args }: MacroCall): string {
  const [first, second] = [dayjs(args[0]), dayjs(args[1])];
  return first.isValid() && second.isValid() ? first.from(second) : "";
}

export const TIME_MACROS: MacroTable = {
  time: formatTime,
  date: defineFormatMacro("LL"),
  weekday: defineFormatMacro("dddd"),
  isotime: defineFormatMacro("HH:mm"),
  isodate: defineFormatMacro("YYYY-MM-DD"),
  datetimeformat: withArguments(1, call => formatNow(call, call.args.join("::"))),
  "idleduration idle_duration": withoutArguments(formatIdleDuration),
  timediff: withArguments(2, formatTimeDifference)
};
