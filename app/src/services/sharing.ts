import type { Printable } from '@frostlane/core';

/** Hands something to the phone's other apps. */
export interface Sharing {
  /** Prints the page to an A4 PDF and opens the share sheet. */
  sharePdf(page: Printable): Promise<void>;
  /** Resolves to whether the text reached the clipboard. */
  copy(text: string): Promise<boolean>;
}
