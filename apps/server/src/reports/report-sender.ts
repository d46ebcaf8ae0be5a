import type { AnswerReport } from '@lawn/contract';
import { createTransport } from 'nodemailer';
import type { BaseLogger } from 'pino';
import { ApiError } from '../api-error';

export interface ReportSettings {
  smtpUrl: string;
  sender: string;
  recipient: string;
}

const SMTP_TIMEOUT_MS = 8_000;

export function createReportSender(
  settings: ReportSettings | undefined,
  logger: BaseLogger,
): (report: AnswerReport) => Promise<void> {
  if (!settings) {
    return () =>
      Promise.reject(new ApiError('not_configured', 'Answer reports require SMTP_URL on the server.'));
  }
  const transport = createTransport({
    url: settings.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return async ({ question, answer }) => {
    try {
      await transport.sendMail({
        from: settings.sender,
        to: settings.recipient,
        subject: 'Reported lawn expert answer',
        text: `Question:\n${question}\n\nAnswer:\n${answer}\n`,
      });
    } catch (error) {
      logger.error(
        { err: error },
        'Cannot send a report. Check SMTP_URL, REPORT_SENDER and REPORT_RECIPIENT.',
      );
      throw new ApiError('upstream_unavailable', 'The mail server did not accept the report.');
    }
  };
}
