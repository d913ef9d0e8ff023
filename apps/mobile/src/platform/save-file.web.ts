import type * as Native from './save-file';

const KEPT_MS = 60_000;

export const saveFile: typeof Native.saveFile = async (name, type, content) => {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
};
