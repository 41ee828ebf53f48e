import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const sharing = {
  /**
   * Opens the system share sheet with a file. Resolves when the sheet closes, shared or not.
   * @param {{name: string, mimeType: string, text?: string, base64?: string}} file
   *   Its content is `text`, or `base64` for a picture.
   */
  async share({ name, mimeType, text, base64 }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(base64 ?? text, { encoding: base64 ? 'base64' : 'utf8' });
    await shareAsync(file.uri, { mimeType });
  },
};
