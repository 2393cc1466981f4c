import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { DayCell } from "@/components/day-cell";
import { MonthGrid } from "@/components/month-grid";
import { Button, Chip, ChipGroup, Dialog, DialogActions, TextField } from "@/components/ui";
import { toIsoMonth } from "@/domain/dates";
import { useToday } from "@/hooks/use-clock";
import type { PickerProps } from "@/services/app-services";

// These replace the native pickers, which draw nothing in a browser.

const timeSchema = z.iso.time({ precision: -1 });
const EVEN_HOURS = Array.from({ length: 12 }, (_, index) => `${index * 2}:00`.padStart(5, "0"));

export function BrowserDatePicker({ title, value, onSelect, onDismiss }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(toIsoMonth(value));

  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <MonthGrid
        month={month}
        onChangeMonth={setMonth}
        renderDay={(date) => (
          <DayCell
            role="radio"
            date={date}
            isToday={date === today}
            isSelected={date === value}
            onPress={onSelect}
          />
        )}
      />
      <Button variant="secondary" label={t("common.cancel")} onPress={onDismiss} />
    </Dialog>
  );
}

export function BrowserTimePicker({ title, value, onSelect, onDismiss }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(value);
  const time = text.trim().padStart(5, "0");
  const isInvalid = !timeSchema.safeParse(time).success;

  return (
    <Dialog title={title} onDismiss={onDismiss}>
      <ChipGroup accessibilityLabel={title}>
        {EVEN_HOURS.map((hour) => (
          <Chip key={hour} label={hour} isSelected={hour === time} onPress={() => onSelect(hour)} />
        ))}
      </ChipGroup>
      <TextField
        label="HH:mm"
        icon="time-outline"
        value={text}
        isInvalid={isInvalid}
        onChangeText={setText}
      />
      <DialogActions
        onCancel={onDismiss}
        confirmButton={
          <Button label={t("common.done")} isDisabled={isInvalid} onPress={() => onSelect(time)} />
        }
      />
    </Dialog>
  );
}
