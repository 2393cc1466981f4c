import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormField, IconButton, PickerInput } from "@/components/ui";
import { useServices } from "@/hooks/use-services";
import type { EntryForm } from "../hooks/use-entry-form";

type Props = { form: EntryForm };

const INITIAL_PICKER_TIME = "08:00";

export function StartTimeField({ form: { draft, updateDraft } }: Props): ReactNode {
  const { t } = useTranslation();
  const { TimePicker } = useServices();

  return (
    <FormField label={t("entryForm.startTime")}>
      <PickerInput
        Picker={TimePicker}
        label={t("entryForm.startTime")}
        icon="time-outline"
        value={draft.startTime ?? INITIAL_PICKER_TIME}
        text={draft.startTime ?? t("entryForm.noTime")}
        isPlaceholder={draft.startTime === null}
        onChange={(startTime) => updateDraft({ startTime })}
        trailingButton={
          draft.startTime !== null && (
            <IconButton
              icon="close-circle"
              tone="neutral"
              accessibilityLabel={t("entryForm.clearTime")}
              onPress={() => updateDraft({ startTime: null })}
            />
          )
        }
      />
    </FormField>
  );
}
