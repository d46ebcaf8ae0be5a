import { generateKeyPairSync } from 'node:crypto';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createCertificateChain } from '../../test/create-certificate-chain';
import { createTemporaryDirectory } from '../../test/create-temporary-directory';
import { loadConfiguration } from './load-configuration';

test('needs no variable, and treats an empty one as unset', () => {
  expect(loadConfiguration({ PORT: '', SMTP_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    rateLimits: { freePerMinute: 60, premiumPerMinute: 300 },
    thirdPartyChatProvider: null,
    tokenSecret: undefined,
    reports: undefined,
  });
});

test.each([
  [{ PORT: 'http' }, 'PORT: Expected a number'],
  [{ PORT: '70000' }, 'PORT: '],
  [{ RATE_LIMIT_PER_MINUTE: '-1' }, 'RATE_LIMIT_PER_MINUTE: '],
  [{ HF_ENDPOINT: 'mirror' }, 'HF_ENDPOINT: Expected an http'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES: Expected IP addresses'],
  [{ CORS_ORIGINS: 'example.com' }, 'CORS_ORIGINS: Expected'],
  [{ WEB_DIRECTORY: import.meta.dirname }, 'WEB_DIRECTORY: Expected a directory with index.html'],
  [{ ENTITLEMENT_TOKEN_SECRET: 'short' }, 'ENTITLEMENT_TOKEN_SECRET: Expected at least 32'],
  [{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL: Expected an smtp'],
  [{ CHAT_BASE_URL: 'http://localhost:8080/v1' }, 'CHAT_MODEL: Required'],
  [{ CHAT_API_KEY: 'key' }, 'CHAT_BASE_URL: Required'],
  [{ APP_STORE_BUNDLE_ID: 'com.example.lawn' }, 'APP_STORE_KEY_ID: Required'],
  [{ APP_STORE_PRIVATE_KEY_FILE: 'missing.p8' }, /APP_STORE_PRIVATE_KEY_FILE: .*ENOENT/],
  [{ GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: import.meta.filename }, /SERVICE_ACCOUNT_FILE: .*invalid content/],
])('names the invalid variable in case %#', (environment, expectedMessage) => {
  expect(() => loadConfiguration(environment)).toThrow(expectedMessage);
});

test('uses the default web directory only once it is built', () => {
  const directory = createTemporaryDirectory({ 'index.html': '' });
  expect(loadConfiguration({}, directory).webDirectory).toBe(directory);
  expect(loadConfiguration({}, createTemporaryDirectory()).webDirectory).toBeUndefined();
});

test('reads store credentials from files, and requires a signing secret with them', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });
  const key = privateKey.export({ type: 'pkcs8', format: 'pem' });
  const { rootCertificate } = createCertificateChain();
  const directory = createTemporaryDirectory({
    'key.p8': key,
    'root.cer': rootCertificate,
    'account.json': `\uFEFF${JSON.stringify({ client_email: 'play@example.com', private_key: key })}`,
  });
  const environment = {
    APP_STORE_BUNDLE_ID: 'com.example.lawn',
    APP_STORE_APP_ID: '123',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_PRIVATE_KEY_FILE: path.join(directory, 'key.p8'),
    APP_STORE_ROOT_CERTIFICATE_FILES: path.join(directory, 'root.cer'),
    GOOGLE_PLAY_PACKAGE_NAME: 'com.example.lawn',
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: path.join(directory, 'account.json'),
  };
  expect(() => loadConfiguration(environment)).toThrow('ENTITLEMENT_TOKEN_SECRET: Required');
  expect(loadConfiguration({ ...environment, ENTITLEMENT_TOKEN_SECRET: 'x'.repeat(32) })).toMatchObject({
    appStore: { appId: 123, privateKey: key, rootCertificates: [rootCertificate] },
    googlePlay: { serviceAccount: { email: 'play@example.com', key } },
  });
});

test.each([
  ['http://localhost:8080/v1', null],
  ['http://127.0.0.1:8080/v1', null],
  ['http://[::1]:8080/v1', null],
  ['http://192.168.1.5/v1', null],
  ['http://ollama:11434/v1', null],
  ['http://llm.default.svc.cluster.local/v1', null],
  ['https://user:key@api.example.com/v1', 'api.example.com'],
  ['https://localhost.example.com/v1', 'localhost.example.com'],
  ['https://10.0.0.1.example.com/v1', '10.0.0.1.example.com'],
  ['http://203.0.113.7/v1', '203.0.113.7'],
  ['http://[2001:db8::1]/v1', '2001:db8::1'],
])('CHAT_BASE_URL=%s declares third party %s unless it is named', (CHAT_BASE_URL, expectedProvider) => {
  const environment = { CHAT_BASE_URL, CHAT_MODEL: 'model' };
  expect(loadConfiguration(environment).thirdPartyChatProvider).toBe(expectedProvider);
  expect(loadConfiguration({ ...environment, CHAT_PROVIDER_NAME: 'Acme' }).thirdPartyChatProvider).toBe(
    'Acme',
  );
});
