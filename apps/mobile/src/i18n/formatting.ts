import dayjs from "dayjs";
import { i18next } from ".";

// Creating a formatter is slow on Hermes, so each exists once. They follow the device's locale.
const numberFormat = new Intl.NumberFormat();
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit" });
const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: "long" });
const dayFormat = new Intl.DateTimeFormat(undefined, { day: "numeric", month: "short" });
const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: "numeric",
  month: "short",
  year: "numeric"
});

type Time = number | string;

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

function formatTime(time: Time): string {
  return timeFormat.format(new Date(time));
}

/** "3 Jan", with the year when it is not the current one. */
export function formatDate(time: Time): string {
  return (dayjs().isSame(time, "year") ? dayFormat : dateFormat).format(new Date(time));
}

/** "Today", "Yesterday", a weekday within the past week, otherwise the date. */
export function formatDay(time: Time): string {
  const elapsedDays = dayjs().startOf("day").diff(dayjs(time).startOf("day"), "day");
  if (elapsedDays === 0) return i18next.t("dates.today");
  if (elapsedDays === 1) return i18next.t("dates.yesterday");
  const isInPastWeek = elapsedDays > 0 && elapsedDays < 7;
  return isInPastWeek ? weekdayFormat.format(new Date(time)) : formatDate(time);
}

export function formatDayAndTime(time: Time): string {
  return i18next.t("dates.dayAndTime", { day: formatDay(time), time: formatTime(time) });
}

/** The time of day for today, otherwise `formatDay`. */
export function formatTimeOrDay(time: Time): string {
  return dayjs().isSame(time, "day") ? formatTime(time) : formatDay(time);
}

/** "Just now" or "2 min ago" within the past hour, otherwise `formatDay`. */
export function formatRelativeTime(time: Time): string {
  const elapsedMinutes = dayjs().diff(time, "minute");
  if (elapsedMinutes === 0) return i18next.t("dates.justNow");
  const isInPastHour = elapsedMinutes > 0 && elapsedMinutes < 60;
  return isInPastHour ? i18next.t("dates.minutesAgo", { count: elapsedMinutes }) : formatDay(time);
}
