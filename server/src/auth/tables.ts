export interface AuthTables {
  signInCodes: { subject: string; codeHash: string; tries: number; expiresAt: Date };
  signInLimits: { keyHash: string; used: number; expiresAt: Date };
  sessions: { tokenHash: string; userId: string; expiresAt: Date };
  requestKeys: { userId: string; key: string; requestHash: string; result: string | null; createdAt: Date };
}
