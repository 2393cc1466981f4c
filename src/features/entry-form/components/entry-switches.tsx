import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListCard, SwitchRow } from "@/components/ui";
import { getTermEndDate } from "@/domain/term";
import { useProfile, useSyncConfig } from "@/hooks/use-stored-data";
import { formatDate } from "@/i18n";
import type { EntryForm } from "../hooks/use-entry-form";

type Props = { form: EntryForm };

function ExtendsTermSwitch({
  form: { draft, inputs, otherEntries, updateDraft },
}: Props): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const endDate = getTermEndDate(profile, [...otherEntries, ...(inputs ?? [])]);
  const isExtended = draft.extendsTerm && inputs !== null;

  return (
    <SwitchRow
      leading={<IconTile icon="hourglass" tone="red" />}
      title={t("entryForm.extendsTerm.label")}
      subtitle={t(isExtended ? "entryForm.extendsTerm.on" : "entryForm.extendsTerm.off", {
        date: formatDate(t, endDate, "dayMonthYear"),
      })}
      isOn={draft.extendsTerm}
      onChange={(extendsTerm) => updateDraft({ extendsTerm })}
    />
  );
}

export function EntrySwitches({ form }: Props): ReactNode {
  const { t } = useTranslation();
  const { calendarName } = useSyncConfig();

  return (
    <ListCard>
      {form.draft.kind === "penalty" && <ExtendsTermSwitch form={form} />}
      <SwitchRow
        leading={<IconTile icon="sync" />}
        title={t("entryForm.sync.label")}
        subtitle={calendarName ?? t("entryForm.sync.notConnected")}
        isOn={form.draft.syncToCalendar}
        onChange={form.selectSync}
      />
    </ListCard>
  );
}
