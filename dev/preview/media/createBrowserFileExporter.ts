import type { ExportedFile, FileExporter } from '@/platform/FileExporter';

/** Types that a tab shows without running scripts in the preview's origin. */
const VIEWABLE_TYPE_PATTERN =
  /^(application\/pdf|text\/plain|image\/(jpeg|png|webp|gif)|video\/mp4)$/;

function downloadFile({ uri, name }: ExportedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
  return Promise.resolve();
}

/** A new tab replaces the system viewer, and a download replaces saving and sharing. */
export function createBrowserFileExporter(): FileExporter {
  return {
    async openFile(file) {
      if (VIEWABLE_TYPE_PATTERN.test(file.mimeType)) window.open(file.uri);
      else await downloadFile(file);
    },
    shareFile: downloadFile,
    async saveFile(file) {
      await downloadFile(file);
      return true;
    },
  };
}
