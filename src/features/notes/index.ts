export { NoteFormScreen } from "./screens/note-form-screen";
export { NotesScreen } from "./screens/notes-screen";
