import type { Entry } from "./entry";
import type { EntryType } from "./entry-type";
import type { Note } from "./note";
import type { Profile } from "./profile";

/** All the data that the user has entered. */
export type ServiceRecord = {
  profile: Profile;
  entryTypes: EntryType[];
  entries: Entry[];
  notes: Note[];
};
