import { tmpdir } from 'node:os';
import { expect, it } from 'vitest';
import { readConfig } from './config.ts';

it('is safe by default, and takes an empty value as not set', () => {
  const config = readConfig({ PORT: '', DATABASE_URL: ' ' });
  expect(config).toMatchObject({ host: '127.0.0.1', port: 3000, testPurchases: false, databaseUrl: undefined });
  expect(config.dataDir).toMatch(/shot-analysis$/);
  expect(config.dataDir.startsWith(tmpdir())).toBe(false);
});

it('reads values as operators type them', () => {
  const config = readConfig({ PORT: ' 8080 ', TEST_PURCHASES: 'Yes', TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8' });
  expect(config).toMatchObject({ port: 8080, testPurchases: true, trustedProxies: ['127.0.0.1', '10.0.0.0/8'] });
});

it.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['WORKERS', '1.5'],
  ['DATABASE_URL', 'mysql://localhost/shots'],
  ['DATABASE_URL', 'postgres://club:pass/word@localhost/shots'],
  ['TEST_PURCHASES', 'maybe'],
  ['CONTACT_EMAIL', 'the coach'],
  ['TRUSTED_PROXIES', 'true'],
  ['LOG_LEVEL', 'loud'],
  ['S3_ENDPOINT', 'localhost:9000'],
])('names %s when it is %s', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(new RegExp(`^${name} must `));
});

it('refuses half an S3 set-up', () => {
  expect(() => readConfig({ S3_BUCKET: 'videos' })).toThrow(/needs S3_BUCKET, S3_ACCESS_KEY_ID/);
});
