import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  createLabelFieldSchema,
  ENTRY_TYPE_COLORS,
  type EntryTypeInput,
} from "@/domain/entry-type";
import { LANGUAGES } from "@/domain/settings";
import { useDraftForm } from "@/hooks/use-draft-form";
import { useEntryTypes } from "@/hooks/use-stored-data";
import { formatTypeLabel } from "@/i18n";
import {
  AppText,
  Card,
  Dialog,
  DialogActions,
  SaveButton,
  SaveFailureNotice,
  SwitchRow,
  TextField,
} from "../ui";
import { ColorField } from "./color-field";

type Props = {
  title: string;
  saveLabel?: string;
  initialInput: EntryTypeInput;
  isBuiltIn?: boolean;
  saveInput: (input: EntryTypeInput) => Promise<void>;
  onDismiss: () => void;
  /** Shown below the buttons. */
  footer?: ReactNode;
};

export function EntryTypeDialog({
  title,
  saveLabel,
  initialInput: { kind, label, color, isDeductedFromAllowance },
  isBuiltIn = false,
  saveInput,
  onDismiss,
  footer,
}: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const otherLabels = useEntryTypes()
    .filter((entryType) => entryType.kind === kind)
    // A label must also differ from the built-in labels of the other language.
    .flatMap((entryType) =>
      LANGUAGES.map((code) => formatTypeLabel(i18n.getFixedT(code), entryType)),
    )
    .filter((existingLabel) => existingLabel !== label);
  const form = useDraftForm({
    schema: z.object({
      label: isBuiltIn ? z.string() : createLabelFieldSchema(otherLabels),
      color: z.enum(ENTRY_TYPE_COLORS),
      isDeductedFromAllowance: z.boolean(),
    }),
    initialDraft: { label, color, isDeductedFromAllowance },
    saveOutput: (output) => saveInput({ ...output, kind }),
  });
  const { draft, updateDraft } = form;

  return (
    <Dialog title={title} onDismiss={onDismiss}>
      {isBuiltIn ? (
        <AppText tone="neutral">{t("entryTypes.builtInHint")}</AppText>
      ) : (
        <TextField
          autoFocus={label === ""}
          label={t("entry.typeName")}
          value={draft.label}
          error={form.getError("label")}
          onChangeText={(text) => updateDraft({ label: text })}
          onSubmitEditing={form.submitDraft}
        />
      )}
      <ColorField value={draft.color} onChange={(value) => updateDraft({ color: value })} />
      {kind === "leave" && (
        <Card>
          <SwitchRow
            title={t("entryTypes.isDeducted")}
            isOn={draft.isDeductedFromAllowance}
            onChange={(isOn) => updateDraft({ isDeductedFromAllowance: isOn })}
          />
        </Card>
      )}
      <SaveFailureNotice form={form} />
      <DialogActions
        onCancel={onDismiss}
        confirmButton={<SaveButton form={form} label={saveLabel} />}
      />
      {footer}
    </Dialog>
  );
}
