import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { FILE_FORMATS, type FileService } from "./files";

const EXPORT_DIRECTORY = "exports";
// expo-document-picker copies each picked file into this cache directory.
const PICKER_DIRECTORY = "DocumentPicker";

export const nativeFileService: FileService = {
  async shareFile({ baseName, format, content }) {
    const { mimeType, uti, encoding } = FILE_FORMATS[format];
    const file = new File(Paths.cache, EXPORT_DIRECTORY, `${baseName}.${format}`);
    file.create({ intermediates: true, overwrite: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType, UTI: uti });
  },

  async pickTextFile() {
    // No MIME filter: messaging apps and file providers often mislabel a JSON file.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    return {
      sizeBytes: file.size,
      // Without `fatal`, a file in another encoding would be read with its Greek text replaced.
      readText: async () => new TextDecoder("utf-8", { fatal: true }).decode(await file.bytes()),
    };
  },

  async clearExportCache() {
    for (const name of [EXPORT_DIRECTORY, PICKER_DIRECTORY]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) {
        directory.delete();
      }
    }
  },
};
