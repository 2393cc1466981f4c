import type { EntryKind } from "@/domain/entry";
import type { IconName } from "./ui";

export const KIND_ICONS: Record<EntryKind, IconName> = {
  duty: "shield-half",
  leave: "home",
  penalty: "alert-circle",
};
