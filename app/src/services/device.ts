import type { ComponentType } from 'react';
import type { PlayHaptic } from './haptics';
import type { Locator } from './locator';
import type { MapParts } from './map';
import type { PushChannel } from './push';
import type { Sharing } from './sharing';

export interface TokenStore {
  /** Rejects while the token can't be read, as on a phone not yet unlocked. */
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Links {
  open(url: string): Promise<unknown>;
  openSettings(): Promise<unknown>;
}

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  value: Date;
  min?: Date;
  max?: Date;
  onPick(value: Date): void;
  onDismiss(): void;
}

/** All that the app needs of the phone. An entry point hands it in. */
export interface Device {
  apiUrl: string;
  tokenStore: TokenStore;
  storage: Storage;
  links: Links;
  location: Locator;
  map: MapParts;
  push?: PushChannel;
  sharing: Sharing;
  playHaptic: PlayHaptic;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  /** Only a hint to look again: whether the server answers is what counts. */
  onNetworkChange(listener: () => void): () => void;
  /** Open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
