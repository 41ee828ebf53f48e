import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const filePicker = {
  /**
   * Opens the system's file picker. Any type is offered, since providers label CSV in many ways.
   * @returns {Promise<?{name: string, size: number, read: () => Promise<ArrayBuffer>}>} Null when
   *   the player cancels.
   */
  async pick() {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, size: file.size, read: () => file.arrayBuffer() };
  },
};
