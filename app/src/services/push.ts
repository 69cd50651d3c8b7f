export interface PushMessage {
  title: string;
  body: string;
}

/** Notifications outside the app. Without a channel there are still the banner and the inbox. */
export interface PushChannel {
  /** Resolves to this phone's token. The first time, the system asks its user, and a no rejects. */
  register(): Promise<string>;
  /** Hears of each notification that the user opens. Stopping also withdraws those still on show. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  show(title: string, body: string): Promise<void>;
}
