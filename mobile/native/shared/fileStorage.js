import { Directory, File } from 'expo-file-system';
import { SHARED_FOLDER } from '../identifiers.js';

/**
 * One JSON file for each key, named after it, which Swift can read and write as easily.
 * @param {Directory} root
 * @returns {import('../../src/services/glance/interfaces.js').SharedStorage}
 */
export function createFileStorage(root) {
  const folder = new Directory(root, SHARED_FOLDER);
  folder.create({ idempotent: true });

  return {
    keys: () => folder.list().map((file) => file.name),
    get(key) {
      try {
        return JSON.parse(new File(folder, key).textSync());
      } catch {
        // Missing, or cut short when the process was killed.
        return null;
      }
    },
    set: (key, value) => new File(folder, key).write(JSON.stringify(value)),
    remove(key) {
      const file = new File(folder, key);
      if (file.exists) file.delete();
    },
  };
}
