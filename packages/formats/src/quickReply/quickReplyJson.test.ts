import { exportJson, importJson } from "../../test/roundTrip";

test("exports a version 1 set as version 2", () => {
  const quickReplySlots = [{ label: "Wave", mes: "*waves*", hidden: true }];
  expect(
    exportJson(importJson({ name: "Pier", quickActionEnabled: true, quickReplySlots }))
  ).toMatchObject({
    version: 2,
    disableSend: true,
    qrList: [{ id: 1, label: "Wave", message: "*waves*", isHidden: true }]
  });
});

test("moves an item's preserved fields with it and raises idIndex for a new item", () => {
  const qrList = [{ id: 1, label: "Wave", icon: "hand" }];
  const item = importJson({ version: 2, name: "Pier", qrList, idIndex: 1 });
  item.quickReplySet.items.unshift({
    id: 2,
    label: "Nod",
    message: "",
    hidden: false,
    extensions: {}
  });
  expect(exportJson(item)).toMatchObject({ idIndex: 2, qrList: [{ label: "Nod" }, qrList[0]] });
});
