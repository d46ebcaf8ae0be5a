import { BehaviorSubject } from 'rxjs';
import {
  markMessageFailed,
  saveLocalExchange,
  saveQuestion,
  saveReply,
  type Question,
} from '@/database/messages';
import { getSettings } from '@/database/settings';
import type { Services } from '@/services/services';
import { ensureQuota } from '@/state/use-quota';
import { describeError, showErrorToast } from '@/ui';
import { buildChatRequest } from './build-chat-request';
import { ensureProviderConsent } from './ensure-provider-consent';
import { findPoisonHelp, formatPoisonHelp } from './poison-help';

export interface RequestState {
  /** The part of the reply that has arrived. */
  replyText: string;
  /** The cause of a failure, written for the user. */
  errorMessage?: string;
}

export interface SenderState {
  busyConversationIds: readonly string[];
  /** An entry outlives its request, so a `sending` message without one was interrupted by a restart. */
  requestByMessageId: Readonly<Record<string, RequestState | undefined>>;
}

/** Runs chat requests apart from any screen, one at a time in each conversation. */
export class MessageSender {
  readonly state = new BehaviorSubject<SenderState>({ busyConversationIds: [], requestByMessageId: {} });

  constructor(private readonly services: Services) {}

  /**
   * Resolves to true once `question` is stored; its reply or failure follows through the database and `state`.
   * Resolves to false when the conversation is busy or the quota is used up, and rejects when the save fails.
   */
  async sendQuestion(question: Question): Promise<boolean> {
    const { database, clock } = this.services;
    const conversationId = question.conversation.id;
    const { busyConversationIds } = this.state.value;
    if (busyConversationIds.includes(conversationId)) return false;
    this.setBusy(conversationId, true);
    let pendingReply = Promise.resolve();
    try {
      const poisonHelp = findPoisonHelp(question.text, (await getSettings(database)).country);
      if (poisonHelp) {
        const reply = { text: formatPoisonHelp(poisonHelp), sources: [] };
        await saveLocalExchange(database, question, reply, clock.getTime());
        return true;
      }
      if (!(await ensureQuota(this.services, 'chat', busyConversationIds.length))) return false;
      await this.startRequest(question);
      pendingReply = this.requestReply(question).catch(showErrorToast);
      return true;
    } finally {
      void pendingReply.then(() => this.setBusy(conversationId, false));
    }
  }

  private async startRequest(question: Question): Promise<void> {
    this.setRequest(question.id, { replyText: '' });
    try {
      await saveQuestion(this.services.database, question, this.services.clock.getTime());
    } catch (error) {
      this.setRequestError(question.id, error);
      throw error;
    }
  }

  private async requestReply(question: Question): Promise<void> {
    const { aiClient, database, clock } = this.services;
    let replyText = '';
    try {
      await ensureProviderConsent(this.services);
      const reply = await aiClient.chat(await buildChatRequest(this.services, question), {
        onDelta: (text) => {
          replyText += text;
          this.setRequest(question.id, { replyText });
        },
      });
      await saveReply(database, question, reply, clock.getTime());
    } catch (error) {
      this.setRequestError(question.id, error);
      await markMessageFailed(database, question.id);
    }
  }

  private setBusy(conversationId: string, isBusy: boolean): void {
    const otherIds = this.state.value.busyConversationIds.filter((id) => id !== conversationId);
    const busyConversationIds = isBusy ? [...otherIds, conversationId] : otherIds;
    this.state.next({ ...this.state.value, busyConversationIds });
  }

  private setRequest(messageId: string, request: RequestState): void {
    const requestByMessageId = { ...this.state.value.requestByMessageId, [messageId]: request };
    this.state.next({ ...this.state.value, requestByMessageId });
  }

  private setRequestError(messageId: string, error: unknown): void {
    this.setRequest(messageId, { replyText: '', errorMessage: describeError(error) });
  }
}
