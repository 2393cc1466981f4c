export const FILE_FORMATS = {
  xlsx: {
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    uti: "org.openxmlformats.spreadsheetml.sheet",
    encoding: "base64",
  },
  png: { mimeType: "image/png", uti: "public.png", encoding: "base64" },
  json: { mimeType: "application/json", uti: "public.json", encoding: "utf8" },
  ics: { mimeType: "text/calendar", uti: "com.apple.ical.ics", encoding: "utf8" },
} as const;

export type SharedFile = {
  /** The file name without its extension. */
  baseName: string;
  format: keyof typeof FILE_FORMATS;
  /** In the `encoding` of `format`. */
  content: string;
};

export type PickedFile = {
  sizeBytes: number;
  /** Rejects with a `TypeError` if the file is not valid UTF-8. */
  readText(): Promise<string>;
};

export type FileService = {
  /** Opens the share sheet. It also resolves when the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves with `null` when the user cancels. */
  pickTextFile(): Promise<PickedFile | null>;
  /** Deletes the cached copies of shared and picked files. */
  clearExportCache(): Promise<void>;
};
