export { EntryTypesScreen } from "./screens/entry-types-screen";
