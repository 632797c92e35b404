import { countTerms } from "./terms";

test.each([
  ["She didn't bury the *Lanterns*; a lantern!", { buri: 1, lantern: 2 }],
  ["灯塔钥匙，猫", { 灯塔: 1, 塔钥: 1, 钥匙: 1, 猫: 1 }],
  ["Mira的船", { mira: 1, 的船: 1 }],
  ["Маяк 42", { маяк: 1, 42: 1 }],
  ["… 🌊", {}]
])("the terms of %j are %j", (text, expected) => {
  expect(Object.fromEntries(countTerms(text))).toEqual(expected);
});
