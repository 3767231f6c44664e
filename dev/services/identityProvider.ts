import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import {
  Events,
  OAuth2Issuer,
  OAuth2Service,
  type MutableRedirectUri,
  type MutableToken,
  type TokenRequestIncomingMessage,
} from 'oauth2-mock-server';

import type { AuthConfig } from '../../protocol/auth';
import { getTestEmail, renderLoginPage } from './identityLoginPage';

const CLIENT_ID = 'sameframe-dev';
const SIGNING_ALGORITHM = 'ES256';

export interface IdentityProviderStandIn extends AuthConfig {
  /** Signs an ID token without a browser. `claims` override the valid defaults. */
  issueIdToken(subject: string, claims?: Record<string, unknown>): Promise<string>;
  close(): Promise<void>;
}

/** An OpenID Connect provider that signs anyone in as a test login, without a password. */
export async function startIdentityProvider(options: {
  port: number;
  host: string;
}): Promise<IdentityProviderStandIn> {
  const tokenIssuer = new OAuth2Issuer();
  await tokenIssuer.keys.generate(SIGNING_ALGORITHM);
  const service = new OAuth2Service(tokenIssuer);
  applyLoginHints(service);

  const server = createServer((request, response) => routeRequest(service, request, response));
  await once(server.listen(options.port, options.host), 'listening');
  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  tokenIssuer.url = issuer;

  return {
    issuer,
    clientId: CLIENT_ID,
    issueIdToken: (subject, claims) =>
      tokenIssuer.buildToken({
        scopesOrTransform: (_header, payload) => {
          Object.assign(payload, { aud: CLIENT_ID }, getIdentityClaims(subject), claims);
        },
      }),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

function getIdentityClaims(subject: string) {
  return { sub: subject, email: getTestEmail(subject) };
}

function getRequestUrl(request: IncomingMessage): URL {
  return new URL(request.url ?? '/', `http://${request.headers.host}`);
}

/** Issues each code's tokens for the `login_hint` of the request that created the code. */
function applyLoginHints(service: OAuth2Service): void {
  const subjectsByCode = new Map<string, string>();

  service.on(
    Events.BeforeAuthorizeRedirect,
    (redirect: MutableRedirectUri, request: IncomingMessage) => {
      const code = redirect.url.searchParams.get('code');
      const subject = getRequestUrl(request).searchParams.get('login_hint');
      if (code && subject) subjectsByCode.set(code, subject);
    },
  );
  service.on(
    Events.BeforeTokenSigning,
    (token: MutableToken, request: TokenRequestIncomingMessage) => {
      const subject = subjectsByCode.get(request.body.code ?? '');
      if (subject) Object.assign(token.payload, getIdentityClaims(subject));
    },
  );
}

function routeRequest(
  service: OAuth2Service,
  request: IncomingMessage,
  response: ServerResponse,
): void {
  const { origin, pathname, searchParams } = getRequestUrl(request);
  if (pathname === '/.well-known/openid-configuration' && request.method === 'GET') {
    response
      .writeHead(200, { 'content-type': 'application/json', 'access-control-allow-origin': '*' })
      .end(JSON.stringify(createDiscoveryDocument(origin)));
  } else if (pathname === '/authorize' && !searchParams.get('login_hint')) {
    response.writeHead(200, { 'content-type': 'text/html' }).end(renderLoginPage(searchParams));
  } else {
    service.requestHandler(request, response);
  }
}

/** The endpoints follow the caller's origin: loopback for a browser, the LAN for a phone. */
function createDiscoveryDocument(origin: string) {
  return {
    issuer: origin,
    authorization_endpoint: `${origin}/authorize`,
    token_endpoint: `${origin}/token`,
    jwks_uri: `${origin}/jwks`,
    response_types_supported: ['code'],
    subject_types_supported: ['public'],
    id_token_signing_alg_values_supported: [SIGNING_ALGORITHM],
    token_endpoint_auth_methods_supported: ['none'],
    code_challenge_methods_supported: ['S256'],
  };
}
