import type { ComponentProps, ReactNode } from "react";
import { AppTextInput } from "./app-text-input";
import { FormField } from "./form-field";

type Props = Omit<ComponentProps<typeof AppTextInput>, "accessibilityLabel"> & {
  label: string;
  error?: string;
};

/** A text input with its label above and its error below. */
export function TextField({ label, error, ...inputProps }: Props): ReactNode {
  return (
    <FormField label={label} error={error}>
      <AppTextInput accessibilityLabel={label} isInvalid={Boolean(error)} {...inputProps} />
    </FormField>
  );
}
