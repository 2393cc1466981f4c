import { getDocumentAsync } from "expo-document-picker";
import { FILE_FORMATS, type FileService } from "@/services/files";

function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

/** Replaces the share sheet with a download. */
export const browserFileService: FileService = {
  async shareFile({ baseName, format, content }) {
    const { mimeType, encoding } = FILE_FORMATS[format];
    const blob = new Blob([encoding === "base64" ? decodeBase64(content) : content], {
      type: mimeType,
    });
    const link = document.createElement("a");
    link.href = URL.createObjectURL(blob);
    link.download = `${baseName}.${format}`;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickTextFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) {
      return null;
    }
    return {
      sizeBytes: file.size,
      readText: async () =>
        new TextDecoder("utf-8", { fatal: true }).decode(await file.arrayBuffer()),
    };
  },

  // A download leaves no cached copy.
  clearExportCache: () => Promise.resolve(),
};
