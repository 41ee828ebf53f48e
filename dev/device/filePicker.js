/** The browser's own file dialog. */
export const filePicker = {
  pick() {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    return new Promise((resolve) => {
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const [file] = input.files;
        resolve(file ? { name: file.name, size: file.size, read: () => file.arrayBuffer() } : null);
      });
      input.click();
    });
  },
};
