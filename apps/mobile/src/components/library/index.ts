export { ChipSelect, FormChipSelect } from "./ChipSelect";
export { EditorFrame, EntityLoader } from "./EditorFrame";
export { EntityListScreen } from "./EntityListScreen";
export { createMoveActions, EntityMenu, EntityMenuButton, type EntityActions } from "./EntityMenu";
export { EntityRow, type RowContent } from "./EntityRow";
export { FormOverrideSwitch } from "./FormOverrideSwitch";
export { PickerSheet } from "./PickerSheet";
export {
  countSchema,
  createChoices,
  orderSchema,
  useRoleChoices,
  useTriggerChoices
} from "./promptFields";
export { filterByQuery, sortByName, toExcerpt } from "./search";
export { SearchableList, type ListSection } from "./SearchableList";
export { useEditor, useUniqueNameSchema } from "./useEditor";
