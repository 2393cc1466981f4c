export * from "./format-date";
export * from "./format-text";
export * from "./i18n";
