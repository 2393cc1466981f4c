import type { TFunction } from "i18next";
import { isBuiltInTypeId, type EntryType } from "@/domain/entry-type";
import { LIMITS } from "@/domain/limits";
import type { ValidationCode } from "@/domain/validation";
import { en } from "@/locales/en";

/** Returns the translated label of a built-in type, or the user's label of a custom one. */
export function formatTypeLabel(t: TFunction, { id, label }: EntryType): string {
  return isBuiltInTypeId(id) ? t(`entry.builtInTypes.${id}`) : label;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Joins the non-empty `parts` of an accessible label with commas, at which screen readers pause. */
export function joinLabelParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(", ");
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", "\u00a0");
}

function isValidationCode(message: string): message is ValidationCode {
  return Object.hasOwn(en.validation, message);
}

export function formatValidationMessage(t: TFunction, message: string): string {
  return isValidationCode(message) ? t(`validation.${message}`, LIMITS) : message;
}
