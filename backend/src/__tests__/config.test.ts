import { parseConfig } from '../config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/zalaz',
  PROVIDER_CONTACT: 'ops@example.org',
};

test('empty variables take their defaults, and lists may contain spaces', () => {
  const environment = {
    ...REQUIRED_VARIABLES,
    PORT: '',
    TRUST_PROXY: '10.0.0.0/8, ::1',
    RATE_LIMIT_CODE_COUNT: '7\r',
  };
  expect(parseConfig(environment)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    http: { trustedProxies: ['10.0.0.0/8', '::1'], rateLimits: { maxCodeCount: 7 } },
  });
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://user:secret@localhost'],
  ['PROVIDER_CONTACT', ' '],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['RATE_LIMIT_REQUESTS_PER_MINUTE', '0'],
])('%s = %j is refused by name', (name, value) => {
  const parseInvalidConfig = () => parseConfig({ ...REQUIRED_VARIABLES, [name]: value });
  expect(parseInvalidConfig).toThrow(`${name}: `);
  expect(parseInvalidConfig).not.toThrow('secret');
});
