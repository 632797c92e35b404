const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const ISO_DATE = /^\d{4}-\d\d-\d\d(T|$)/;
/** `June 19, 2023 2:20pm`, in local time. */
const LOCAL_DATE = /^([a-z]{3})[a-z]* (\d{1,2}), (\d{4}) (\d{1,2}):(\d\d) ?([ap])m$/i;
/** `2024-07-12@01h31m37s123ms` or `2024-6-5 @14h 56m 50s 682ms`, in UTC. */
const UTC_DATE = /^(\d{4})-(\d\d?)-(\d\d?) ?@(\d\d?)h ?(\d\d?)m ?(\d\d?)s(?: ?(\d{1,3})ms)?$/;
const MAX_TIMESTAMP = 8.64e15;

function parseDateText(text: string): number {
  if (ISO_DATE.test(text)) return Date.parse(text);
  if (/^\d+$/.test(text)) return Number(text);
  const local = LOCAL_DATE.exec(text.toLowerCase());
  if (local) {
    const [, monthName = "", day, year, hour, minute, meridiem] = local;
    const month = MONTHS.indexOf(monthName);
    const hours = (Number(hour) % 12) + (meridiem === "p" ? 12 : 0);
    if (month === -1) return NaN;
    return new Date(Number(year), month, Number(day), hours, Number(minute)).getTime();
  }
  const utc = UTC_DATE.exec(text);
  if (!utc) return NaN;
  const [year = 0, month = 1, ...rest] = utc.slice(1).map(part => Number(part ?? 0));
  return Date.UTC(year, month - 1, ...rest);
}

/** Returns Unix milliseconds, or null when `raw` is none of SillyTavern's spellings. */
export function parseSendDate(raw: unknown): number | null {
  const time = typeof raw === "string" ? parseDateText(raw.trim()) : raw;
  return typeof time === "number" && time >= 0 && time <= MAX_TIMESTAMP ? Math.trunc(time) : null;
}
