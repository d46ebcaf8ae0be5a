import { getSettings, updateSettings } from '@/database/settings';
import type { Services } from '@/services/services';
import { confirmAction, UserFacingError } from '@/ui';

/**
 * Resolves when the backend answers by itself, or the user has agreed to its third-party provider. Health is
 * fetched for each message, since a cached answer would miss a provider that the operator has just added.
 */
export async function ensureProviderConsent({ backendClient, database }: Services): Promise<void> {
  const { thirdPartyChatProvider: provider } = await backendClient.getHealth();
  if (!provider || provider === (await getSettings(database)).acceptedChatProvider) return;
  const isAccepted = await confirmAction({
    title: `Share your chats with ${provider}?`,
    message: `Our server uses an AI model run by ${provider} to write its answers. It receives your messages, the linked scan's details and your lawn's grass and region, but never your photos.`,
    confirmLabel: 'Agree and send',
    cancelLabel: 'Not now',
  });
  if (!isAccepted) throw new UserFacingError(`Not sent — chat needs your agreement to use ${provider}`);
  await updateSettings(database, { acceptedChatProvider: provider });
}
