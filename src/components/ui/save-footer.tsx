import type { ComponentProps, ReactNode } from "react";
import { SaveButton } from "./save-button";
import { SaveFailureNotice } from "./save-failure-notice";

/** The Save button of a screen's footer, below the report of a failed save. */
export function SaveFooter({ form, label }: ComponentProps<typeof SaveButton>): ReactNode {
  return (
    <>
      <SaveFailureNotice form={form} />
      <SaveButton form={form} label={label} />
    </>
  );
}
