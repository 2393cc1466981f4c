import type { TFunction } from "i18next";
import { isBuiltInTypeId, type EntryType } from "@/domain/entry-type";
import { LIMITS } from "@/domain/limits";
import type { ValidationCode } from "@/domain/validation";
import { i18n } from "./i18n";

/** Returns the translated label of a built-in type, or the user's label of a custom one. */
export function formatTypeLabel(t: TFunction, { id, label }: EntryType): string {
  return isBuiltInTypeId(id) ? t(`entry.builtInTypes.${id}`) : label;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

function isValidationCode(message: string): message is ValidationCode {
  return i18n.exists(`validation.${message}`);
}

export function formatValidationMessage(message: string): string {
  return isValidationCode(message) ? i18n.t(`validation.${message}`, LIMITS) : message;
}
