import { DEFAULT_LIMITS, parseSettings } from './settings';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://user:secret@database.example/sameframe',
  OIDC_ISSUER: 'https://login.example',
  OIDC_CLIENT_ID: 'sameframe',
  MEDIA_DIRECTORY: '/srv/media',
};

describe('parseSettings', () => {
  it('defaults to loopback, no browser origin and no trusted proxy', () => {
    expect(parseSettings(REQUIRED_VARIABLES)).toMatchObject({
      host: '127.0.0.1',
      limits: DEFAULT_LIMITS,
      http: { corsOrigins: [], trustedProxies: [] },
    });
  });

  it('names every missing variable at once', () => {
    expect(() => parseSettings({})).toThrow(
      /DATABASE_URL: is required\nOIDC_ISSUER: is required\nOIDC_CLIENT_ID: is required/,
    );
  });

  it.each([
    ['OIDC_CLIENT_ID', ''],
    ['OIDC_ISSUER', 'http://login.example'],
    ['OIDC_ISSUER', 'login.example'],
    ['DATABASE_URL', 'mysql://database.example'],
    ['PORT', '70000'],
    ['QUOTA_GB', 'many'],
    ['REQUESTS_PER_MINUTE', '0'],
    ['TRUSTED_PROXIES', 'true'],
  ])('refuses %s="%s"', (name, value) => {
    expect(() => parseSettings({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name}: `);
  });

  it.each([
    ['neither', { MEDIA_DIRECTORY: undefined }],
    ['both', { S3_BUCKET: 'media' }],
  ])('refuses %s of the two kinds of storage', (_description, variables) => {
    expect(() => parseSettings({ ...REQUIRED_VARIABLES, ...variables })).toThrow('exactly one');
  });

  it('reads the settings of a bucket', () => {
    const { storage } = parseSettings({
      ...REQUIRED_VARIABLES,
      MEDIA_DIRECTORY: '',
      S3_BUCKET: 'media',
      S3_ENDPOINT: 'https://s3.example',
      S3_ACCESS_KEY_ID: 'id',
      S3_SECRET_ACCESS_KEY: 'secret',
    });

    expect(storage).toEqual({
      bucket: 'media',
      region: 'us-east-1',
      endpoint: 'https://s3.example',
      credentials: { accessKeyId: 'id', secretAccessKey: 'secret' },
    });
  });

  it('refuses a bucket without credentials', () => {
    const variables = { ...REQUIRED_VARIABLES, MEDIA_DIRECTORY: '', S3_BUCKET: 'media' };

    expect(() => parseSettings(variables)).toThrow('requires S3_ACCESS_KEY_ID');
  });

  it('converts the quota to bytes', () => {
    expect(parseSettings({ ...REQUIRED_VARIABLES, QUOTA_GB: '0.5' }).limits.quotaBytes).toBe(5e8);
  });

  it('splits a list at commas', () => {
    const { http } = parseSettings({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES: '::1, 10.0.0.0/8' });

    expect(http.trustedProxies).toEqual(['::1', '10.0.0.0/8']);
  });
});
