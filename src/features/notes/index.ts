import type { ReactNode } from "react";
export function NotesScreen(): ReactNode {
  return null;
}
export function NoteFormScreen(): ReactNode {
  return null;
}
