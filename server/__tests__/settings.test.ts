import { readServerSettings } from '../settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/homeroam',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Homeroam <hello@example.com>',
};

it.each(Object.keys(REQUIRED_SETTINGS))('names %s when it is missing', name => {
  expect(() => readServerSettings({ ...REQUIRED_SETTINGS, [name]: '' })).toThrow(
    `Setting ${name} is missing`,
  );
});

it('names an invalid setting', () => {
  expect(() => readServerSettings({ ...REQUIRED_SETTINGS, PORT: 'eighty' })).toThrow(
    'Setting PORT is invalid',
  );
});

it('listens on loopback and trusts no proxy by default', () => {
  expect(readServerSettings(REQUIRED_SETTINGS)).toMatchObject({
    HOST: '127.0.0.1',
    TRUSTED_PROXY_COUNT: 0,
  });
});
