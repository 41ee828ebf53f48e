/** A browser has no share sheet for files, so the file is downloaded. */
export const sharing = {
  async share({ name, mimeType, text, base64 }) {
    const content = base64 ? await (await fetch(`data:${mimeType};base64,${base64}`)).blob() : text;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
