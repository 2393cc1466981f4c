export { EntryFormScreen } from "./screens/entry-form-screen";
