import { set, type FieldErrors, type FieldValues, type Resolver } from "react-hook-form";
import type { z } from "zod";

/** Replaces `@hookform/resolvers`, for which Metro bundles a second copy of react-hook-form. */
export function createZodResolver<Draft extends FieldValues, Output>(
  schema: z.ZodType<Output, Draft>,
): Resolver<Draft, unknown, Output> {
  return (draft) => {
    const result = schema.safeParse(draft);
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const errors: FieldErrors<Draft> = {};
    for (const { path, code, message } of result.error.issues) {
      set(errors, path.join("."), { type: code, message });
    }
    return { values: {}, errors };
  };
}
