/** Every answer comes from memory, so that a close needs no database. */
export interface AccessControl {
  sessionOf(token: string): Caller | undefined;
  isEntitled(userId: string): boolean;
  ownsAccount(userId: string, accountId: string): boolean;
}

export interface Caller {
  userId: string;
  sessionId: string;
}

export function bearerToken(authorization: string | undefined): string | undefined {
  return authorization?.slice(0, 7).toLowerCase() === 'bearer ' ? authorization.slice(7).trim() : undefined;
}
