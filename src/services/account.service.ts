import { apiClient } from '@/api/apiClient';
import type { Schema } from '@/api/types';

export async function requestPasswordReset(request: Schema<'PasswordResetRequest'>): Promise<void> {
  await apiClient.post('/auth/password-reset', request);
}

export async function changePassword(change: Schema<'PasswordChange'>): Promise<void> {
  await apiClient.put('/me/password', change);
}

export async function deleteAccount(request: Schema<'AccountDeletion'>): Promise<void> {
  await apiClient.post('/me/deletion', request);
}
