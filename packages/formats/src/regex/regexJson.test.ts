import { exportJson, importJson } from "../../test/roundTrip";

const SCRIPT = { scriptName: "Dash", findRegex: "/--/g", replaceString: "—" };

test("accepts find and replace, and exports the fields that SillyTavern needs", () => {
  expect(exportJson(importJson([{ name: "Dash", find: "--", replace: "—" }]))).toMatchObject({
    scriptName: "Dash",
    findRegex: "--",
    replaceString: "—",
    trimStrings: [],
    placement: [2]
  });
});

test("imports a script with an invalid pattern and reports it", () => {
  const item = importJson([SCRIPT, { scriptName: "Broken", findRegex: "/(/g" }]);
  expect(item.scripts).toHaveLength(2);
  expect(item.warnings).toEqual([{ code: "invalidPattern", scriptName: "Broken" }]);
});

test("reads legacy placement 0 as display and prompt, and exports it unchanged", () => {
  const item = importJson({ ...SCRIPT, placement: [0, 2], markdownOnly: false });
  expect(item.scripts[0]).toMatchObject({
    placement: ["output"],
    displayOnly: true,
    promptOnly: true
  });
  expect(exportJson(item)).toMatchObject({ placement: [0, 2], markdownOnly: false });
});

test("drops legacy placement 0 when a flag that it implies is cleared", () => {
  const item = importJson({ ...SCRIPT, placement: [0, 2] });
  item.scripts[0].promptOnly = false;
  expect(exportJson(item)).toMatchObject({ placement: [2], markdownOnly: true, promptOnly: false });
});
