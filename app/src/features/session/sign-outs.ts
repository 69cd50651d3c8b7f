import { authRoutes, toRequest } from '@frostlane/core';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { Storage } from '../../services/device';
import type { Http } from '../../services/http';
import { withBackoff } from '../connection';

const STORAGE_KEY = 'sign-outs';

const readHashes = async (storage: Storage): Promise<string[]> =>
  (await storage.getItem(STORAGE_KEY))?.split(',') ?? [];

/** Keeps only the token's hash, with which its session can be ended but not used. */
export async function rememberSignOut(storage: Storage, token: string): Promise<void> {
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
  await storage.setItem(STORAGE_KEY, [...(await readHashes(storage)), hash].join(','));
}

/** Tells the server of every sign-out on this phone, for as long as that takes and whoever uses it next. */
export function reportSignOuts(storage: Storage, http: Http): () => void {
  const retry = withBackoff(attempt);
  let stopped = false;

  async function report(): Promise<void> {
    const hashes = await readHashes(storage);
    const outcomes = await Promise.all(
      hashes.map((tokenHash) => http(toRequest(authRoutes.revoke, { tokenHash }))),
    );
    // Once stopped, the list may have grown.
    if (stopped || hashes.length === 0) return;
    if (outcomes.some(({ error }) => error)) retry.soon();
    else await storage.removeItem(STORAGE_KEY);
  }

  function attempt(): void {
    report().catch(console.warn);
  }

  attempt();
  return () => {
    stopped = true;
    retry.cancel();
  };
}
