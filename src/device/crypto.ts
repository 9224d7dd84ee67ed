import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export function generateId(): string {
  return randomUUID();
}

/** Returns lower-case hex. */
export function computeSha256(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}
