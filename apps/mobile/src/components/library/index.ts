export { PickerSheet } from "./PickerSheet";
export { filterByQuery, MIN_SEARCHABLE_COUNT, sortByName, toExcerpt } from "./search";
