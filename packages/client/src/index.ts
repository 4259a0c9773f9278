export { createClient, type Client } from './client';
export type { CallArguments } from './endpoint-call';
export { createOAuthClient, type OAuthClient, type TokenResponse } from './oauth-client';
export type { HttpResponse } from './responses';
export * from './result';
