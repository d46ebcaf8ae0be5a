import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createTestApp } from '../../test/create-test-app';

const REPORT = { question: 'Moss?\r\nBcc: other@example.com', answer: '<b>Rake it.</b>' };

async function createReportingApp(rejection) {
  const mails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, { envelope }, callback) {
      mails.push({ recipients: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      callback(rejection);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  const environment = {
    SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
    REPORT_RECIPIENT: 'reports@example.com',
  };
  return { mails, ...(await createTestApp({ environment })) };
}

test('mails the exchange as plain text to the configured recipient', async () => {
  const { app, post, mails } = await createReportingApp();
  expect((await app.inject('/health')).json().acceptsAnswerReports).toBe(true);
  expect((await post('/reports', REPORT)).statusCode).toBe(200);
  expect(mails.map(({ recipients }) => recipients)).toEqual([['reports@example.com']]);
  expect(mails[0].source).toContain('Content-Type: text/plain');
  expect(mails[0].source).toContain(
    `\r\n\r\nQuestion:\r\n${REPORT.question}\r\n\r\nAnswer:\r\n${REPORT.answer}`,
  );
});

test('a rejected mail is reported as an outage and is not logged', async () => {
  const { post, getLog } = await createReportingApp(new Error(`Spam: ${REPORT.answer}`));
  const response = await post('/reports', REPORT);
  expect([response.statusCode, response.json().error.code]).toEqual([503, 'upstream_unavailable']);
  expect(getLog()).toContain('SMTP_URL');
  expect(getLog()).not.toContain('Rake it');
});

test('limits a client to five reports a minute', async () => {
  const { post, mails } = await createReportingApp();
  const responses = await Promise.all(Array.from({ length: 5 }, () => post('/reports', REPORT)));
  responses.push(await post('/reports', REPORT));
  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200, 200, 200, 429]);
  expect(mails).toHaveLength(5);
});

test('refuses reports without SMTP_URL', async () => {
  const response = await (await createTestApp()).post('/reports', REPORT);
  expect([response.statusCode, response.json().error.code]).toEqual([501, 'not_configured']);
});
