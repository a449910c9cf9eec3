import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/device/services';

function getDataDirectory(): Directory {
  return new Directory(Paths.document, 'sillage');
}

function getDataFile(name: string): File {
  return new File(getDataDirectory(), name);
}

export const fileStore: FileStore = {
  async listNames() {
    const directory = getDataDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async readText(name) {
    const file = getDataFile(name);
    return file.exists ? file.text() : null;
  },

  async writeText(name, text) {
    getDataDirectory().create({ idempotent: true });
    getDataFile(name).write(text);
  },

  async moveFile(sourceName, targetName) {
    await getDataFile(sourceName).move(getDataFile(targetName), { overwrite: true });
  },

  async deleteFile(name) {
    getDataFile(name).delete();
  },
};
