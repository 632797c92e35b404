import fc from "fast-check";
import { prepareKey } from "./prepareLorebook";
import { ScanText } from "./scanText";

function containsKey(segment, key, caseSensitive, matchWholeWords) {
  const [text, needle] = [segment, key].map(value => (caseSensitive ? value : value.toLowerCase()));
  if (!matchWholeWords || /\s/.test(needle)) return text.includes(needle);
  return new RegExp(`(?<!\\w)${needle}(?!\\w)`).test(text);
}

test("the indexes agree with a direct search", () => {
  const unit = fc.constantFrom("a", "A", "b", " ", "-", "灯", "İ");
  const keys = fc.string({ unit, maxLength: 6 }).filter(key => key.trim() !== "");
  const segmentLists = fc.array(fc.string({ unit, maxLength: 60, size: "max" }), { maxLength: 4 });
  fc.assert(
    fc.property(segmentLists, keys, fc.boolean(), fc.boolean(), (segments, key, ...settings) => {
      const expected = segments.findIndex(text => containsKey(text, key.trim(), ...settings));
      expect(new ScanText(segments).findPlainKey(prepareKey(key), ...settings)).toBe(expected);
    }),
    { numRuns: 3000 }
  );
});
