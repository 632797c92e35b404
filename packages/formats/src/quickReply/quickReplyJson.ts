import {
  createQuickReplySetDraft,
  type Draft,
  type QuickReply,
  type QuickReplySet
} from "../entities";
import { boolean, number, text } from "../fields/codecs";
import {
  createFieldTable,
  getRemainder,
  optional,
  readFields,
  required,
  writeFields
} from "../fields/fieldTable";
import { formatJsonFile, omitKeys, toArray, type JsonObject } from "../fields/json";
import { assignUniqueIds } from "../fields/uniqueIds";
import type { QuickReplyItem } from "../library/items";
import { getExportName, normalizeName } from "../library/names";
import { selectObjects, type ImportWarning } from "../library/problems";

const FORMAT_VERSION = 2;
const FIRST_ITEM_ID = 1;

// The second location of a field is its name in version 1.
const SET_TABLE = createFieldTable(createQuickReplySetDraft(), {
  name: required("name", text),
  disableSend: [optional("disableSend", boolean), optional("quickActionEnabled", boolean)],
  injectInput: [optional("injectInput", boolean), optional("AutoInputInject", boolean)],
  placeBeforeInput: [
    optional("placeBeforeInput", boolean),
    optional("placeBeforeInputEnabled", boolean)
  ]
});

const ITEM_TABLE = createFieldTable<QuickReply>(
  { id: -1, label: "", message: "", hidden: false, extensions: {} },
  {
    id: required("id", number),
    label: optional("label", text),
    message: [optional("message", text), optional("mes", text)],
    hidden: [optional("isHidden", boolean), optional("hidden", boolean)]
  }
);

export function readQuickReplySet(source: JsonObject, fileStem: string): QuickReplyItem {
  const warnings: ImportWarning[] = [];
  const listKey = Array.isArray(source.qrList) ? "qrList" : "quickReplySlots";
  const parsedItems = selectObjects(toArray(source[listKey]), warnings).map(item =>
    readFields(ITEM_TABLE, item)
  );
  const ids = assignUniqueIds(
    parsedItems.map(({ values }) => values.id),
    FIRST_ITEM_ID
  );
  const items = parsedItems.map(({ values, remainder }, index) => ({
    ...values,
    id: ids[index] ?? index,
    extensions: { remainder }
  }));
  const { values, remainder } = readFields(SET_TABLE, omitKeys(source, [listKey]));
  const draft = { ...values, items, extensions: { remainder } };
  return { kind: "quickReply", quickReplySet: normalizeName(draft, fileStem, warnings), warnings };
}

/** Always writes the layout of version 2, the only one that SillyTavern imports. */
export function exportQuickReplySet(set: Draft<QuickReplySet>): string {
  const remainder = getRemainder(set);
  const isConverted = !Number.isInteger(remainder?.version);
  const values = { ...set, name: getExportName(set) };
  const output = writeFields(SET_TABLE, values, remainder, isConverted);
  const qrList = set.items.map(item => {
    const itemRemainder = getRemainder(item);
    return writeFields(ITEM_TABLE, item, itemRemainder, isConverted || !itemRemainder);
  });
  const largestId = set.items.reduce((largest, { id }) => Math.max(largest, id), 0);
  const idIndex = (number.decode(output.idIndex) ?? -1) >= largestId ? output.idIndex : largestId;
  const version = isConverted ? FORMAT_VERSION : output.version;
  return formatJsonFile({ ...output, version, qrList, idIndex });
}
