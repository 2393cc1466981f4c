import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IsoDate } from "@/domain/dates";
import { useServices } from "@/hooks/use-services";
import { formatDate, type DatePattern } from "@/i18n";
import { FormField } from "./form-field";
import { PickerInput } from "./picker-input";

type Props = {
  label: string;
  date: IsoDate;
  pattern?: DatePattern;
  isInvalid: boolean;
  onChange: (date: IsoDate) => void;
};

export function DateField({
  label,
  date,
  pattern = "dayMonthYear",
  isInvalid,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  return (
    <FormField label={label}>
      <PickerInput
        Picker={DatePicker}
        label={label}
        icon="calendar-outline"
        value={date}
        text={formatDate(t, date, pattern)}
        isInvalid={isInvalid}
        onChange={onChange}
      />
    </FormField>
  );
}
