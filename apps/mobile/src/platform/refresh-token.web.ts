import { REFRESH_TRANSPORT_HEADER } from '@puzzle-swap/domain/auth';

// In a browser the token is an HttpOnly cookie, which scripts can neither read nor write.
export const authHeaders: Record<string, string> = { [REFRESH_TRANSPORT_HEADER]: 'cookie' };

export async function readRefreshToken(): Promise<undefined> {}

export async function saveRefreshToken(): Promise<void> {}
