import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { IsoDate, IsoTimestamp } from "@/domain/dates";

export type TabRoutes = {
  Home: undefined;
  Log: undefined;
  Calendar: undefined;
  Stats: undefined;
  More: undefined;
};

export type StackRoutes = {
  Disclaimer: undefined;
  TermSetup: { disclaimerAcceptedAt: IsoTimestamp };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  EntryForm: { mode: "create"; date?: IsoDate } | { mode: "edit" | "duplicate"; entryId: string };
  Notes: undefined;
  NoteForm: { noteId?: string };
  SoldierDetails: undefined;
  Ranks: undefined;
  Settings: undefined;
  EntryTypes: undefined;
  Reminders: undefined;
  About: undefined;
  CalendarSync: undefined;
  Backup: undefined;
  TermOverview: undefined;
  FinalReview: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;
