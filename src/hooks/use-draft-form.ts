import { useRef, useState } from "react";
import {
  useForm,
  useFormState,
  useWatch,
  type DefaultValues,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { formatValidationMessage } from "@/i18n";
import { createZodResolver } from "@/lib/create-zod-resolver";

export type SaveStatus = "idle" | "saving" | "saved" | "failed";

type Options<Draft, Output> = {
  schema: z.ZodType<Output, Draft>;
  initialDraft: DefaultValues<Draft> & Draft;
  /** Runs before `saveOutput`. Resolving with `false` cancels the submission. */
  confirmSave?: (output: Output) => Promise<boolean>;
  saveOutput: (output: Output) => Promise<void>;
};

export type DraftForm<Draft extends FieldValues> = {
  draft: Draft;
  isDirty: boolean;
  hasErrors: boolean;
  saveStatus: SaveStatus;
  /** Returns the translated validation message of `field`. */
  getError: (field: keyof Draft) => string | undefined;
  updateDraft: (changes: Partial<Draft>) => void;
  submitDraft: () => Promise<void>;
};

/** A form that validates on every change, keeps its draft when a save fails, and saves only once. */
export function useDraftForm<Draft extends FieldValues, Output>(
  options: Options<Draft, Output>,
): DraftForm<Draft> {
  const { t } = useTranslation();
  const { schema, initialDraft, confirmSave, saveOutput } = options;
  const form = useForm<Draft, unknown, Output>({
    defaultValues: initialDraft,
    resolver: createZodResolver(schema),
  });
  const draft = useWatch({ control: form.control, compute: (values: Draft) => values });
  const { errors, isDirty } = useFormState({ control: form.control });
  const hasErrors = Object.keys(errors).length > 0;
  const [saveStatus, setSaveStatus] = useState<SaveStatus>("idle");
  // State updates too late to block the second tap of a double tap.
  const isLocked = useRef(false);

  async function saveOnce(output: Output): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    if (confirmSave && !(await confirmSave(output))) {
      isLocked.current = false;
      return;
    }
    setSaveStatus("saving");
    try {
      await saveOutput(output);
      setSaveStatus("saved");
    } catch {
      isLocked.current = false;
      setSaveStatus("failed");
    }
  }

  function getError(field: keyof Draft): string | undefined {
    const message = errors[field]?.message;
    return typeof message === "string" ? formatValidationMessage(t, message) : undefined;
  }

  function updateDraft(changes: Partial<Draft>): void {
    form.setValues(changes, { shouldDirty: true });
    // Some rules span several fields, so the whole draft is validated. `trigger` always causes a
    // second render, which a draft that stays valid does not need.
    if (hasErrors || !schema.safeParse(form.getValues()).success) {
      void form.trigger();
    }
  }

  function submitDraft(): Promise<void> {
    return form.handleSubmit(saveOnce)();
  }

  return { draft, isDirty, hasErrors, saveStatus, getError, updateDraft, submitDraft };
}
