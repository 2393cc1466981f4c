import { z } from "zod";
import type validationMessages from "@/locales/en/validation.json";
import { LIMITS } from "./limits";

/** Form schemas use these codes as their issue messages; the form hook translates them. */
export type ValidationCode = keyof typeof validationMessages;

export type FieldErrors<Draft> = Partial<Record<keyof Draft, ValidationCode>>;

export function toErrorParams(code: ValidationCode): { error: ValidationCode } {
  return { error: code };
}

export function addFieldIssues<Draft>(context: z.RefinementCtx, errors: FieldErrors<Draft>): void {
  for (const [field, code] of Object.entries<ValidationCode | undefined>(errors)) {
    if (code) {
      context.addIssue({ code: "custom", path: [field], message: code });
    }
  }
}

/** Returns `null` unless `text`, ignoring outer spaces, is an integer from `min` through `max`. */
export function parseInteger(text: string, min: number, max: number): number | null {
  if (!/^\d+$/.test(text.trim())) {
    return null;
  }
  const value = Number(text);
  return value >= min && value <= max ? value : null;
}

export function createIntegerFieldSchema(
  min: number,
  max: number,
  code: ValidationCode,
): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => parseInteger(text, min, max))
    .pipe(z.number(toErrorParams(code)));
}

export const shortTextFieldSchema = z
  .string()
  .trim()
  .max(LIMITS.maxShortTextLength, toErrorParams("shortTextTooLong"));
