/** Returns the validation code of each invalid field of `draft`. */
export function getFieldErrors(schema, draft) {
  const issues = schema.safeParse(draft).error?.issues ?? [];
  return Object.fromEntries(issues.map((issue) => [issue.path[0], issue.message]));
}
