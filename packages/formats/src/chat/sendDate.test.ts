import { parseSendDate } from "./sendDate";

test.each([
  ["2026-03-04T05:06:07.089Z", Date.UTC(2026, 2, 4, 5, 6, 7, 89)],
  [1718000000000, 1718000000000],
  ["1718000000000", 1718000000000],
  ["June 19, 2023 2:20PM", new Date(2023, 5, 19, 14, 20).getTime()],
  ["June 19, 2023 12:05am", new Date(2023, 5, 19, 0, 5).getTime()],
  ["2024-7-12@01h31m37s", Date.UTC(2024, 6, 12, 1, 31, 37)],
  ["2024-6-5 @14h 56m 50s 682ms", Date.UTC(2024, 5, 5, 14, 56, 50, 682)],
  ["yesterday", null],
  [1e30, null]
])("reads %p", (raw, expected) => {
  expect(parseSendDate(raw)).toBe(expected);
});
