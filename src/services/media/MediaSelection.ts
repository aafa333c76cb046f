import { createStore } from 'zustand/vanilla';

import { AppError } from '@/models/AppError';
import { MAX_CAPTION_LENGTH } from '@/models/attachment';
import type { PickerSource } from '@/platform/MediaPicker';
import type { AttachmentService } from '@/services/attachments/AttachmentService';

import {
  deleteItemFiles,
  type ItemDependencies,
  prepareItem,
  type SelectedItem,
} from './prepareItem';

export interface SelectionDependencies extends ItemDependencies {
  attachments: AttachmentService;
}

export interface SelectionFailure {
  name: string;
  error: unknown;
  /** Absent if the file was refused before it became an item. */
  itemId?: string;
}

export interface SelectionState {
  items: SelectedItem[];
  /** The files that the last `addFiles` or `sendItems` refused. */
  failures: SelectionFailure[];
  caption: string;
}

const EMPTY_STATE: SelectionState = { items: [], failures: [], caption: '' };

/** The files that were picked for one contact and are not sent yet. It owns their plaintext. */
export class MediaSelection {
  readonly store = createStore<SelectionState>(() => EMPTY_STATE);

  constructor(
    private readonly dependencies: SelectionDependencies,
    private readonly contactId: string,
  ) {}

  /** Opens the picker. Rejects with the first failure if every picked file is refused. */
  async addFiles(source: PickerSource): Promise<void> {
    const { crashLog, mediaPicker } = this.dependencies;
    this.store.setState({ failures: [] });
    try {
      for (const file of await mediaPicker.pickFiles(source)) {
        await prepareItem(this.dependencies, file).then(
          (item) => this.store.setState(({ items }) => ({ items: [...items, item] })),
          (error: unknown) => this.recordFailure({ name: file.name, error }),
        );
      }
    } finally {
      await mediaPicker
        .clearCache()
        .catch((error: unknown) => crashLog.recordError('media.clearCache', error));
    }
    const { items, failures } = this.store.getState();
    if (items.length === 0 && failures[0]) throw failures[0].error;
  }

  setCaption(caption: string): void {
    this.store.setState({ caption });
  }

  async removeItem(itemId: string): Promise<void> {
    this.store.setState(({ items }) => ({ items: items.filter(({ id }) => id !== itemId) }));
    await deleteItemFiles(this.dependencies.fileSystem, itemId);
  }

  /** The item will be sent unchanged, with any location that it contains. */
  convertToFile(itemId: string): void {
    this.store.setState(({ items }) => ({
      items: items.map((item) => {
        const { id, name, mimeType, draft } = item;
        if (id !== itemId) return item;
        return { ...item, draft: { kind: 'file', path: draft.path, name, mimeType } };
      }),
    }));
  }

  /** The first item that is sent carries the caption. A refused item stays selected. */
  async sendItems(): Promise<void> {
    const captionLength = this.store.getState().caption.trim().length;
    if (captionLength > MAX_CAPTION_LENGTH) {
      throw new AppError(
        'caption_too_long',
        `caption length ${captionLength} exceeds ${MAX_CAPTION_LENGTH}`,
      );
    }
    this.store.setState({ failures: [] });
    for (const item of this.store.getState().items) {
      await this.sendItem(item).catch((error: unknown) =>
        this.recordFailure({ name: item.name, error, itemId: item.id }),
      );
    }
  }

  async discardItems(): Promise<void> {
    const { items } = this.store.getState();
    this.store.setState(EMPTY_STATE);
    for (const { id } of items) await deleteItemFiles(this.dependencies.fileSystem, id);
  }

  private async sendItem(item: SelectedItem): Promise<void> {
    const { caption, items } = this.store.getState();
    // The item can be removed or discarded while an earlier one is being encrypted.
    if (!items.includes(item)) return;
    await this.dependencies.attachments.sendAttachment(this.contactId, { ...item.draft, caption });
    this.setCaption('');
    await this.removeItem(item.id);
  }

  private recordFailure(failure: SelectionFailure): void {
    this.dependencies.crashLog.recordError('media.selection', failure.error);
    this.store.setState(({ failures }) => ({ failures: [...failures, failure] }));
  }
}
