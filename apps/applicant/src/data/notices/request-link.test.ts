import { expect, test } from 'vitest';
import { parsePushData, parseRequestUrl } from './request-link';

const requestId = '3f2b8c1e-5d4a-4f6b-9c7d-1a2b3c4d5e6f';

test.each([
  [`https://example.org/app/requests/${requestId}`, 'detail'],
  [`https://example.org/app/requests/${requestId}/observations?source=mail`, 'observations'],
  [`registrovoto://requests/${requestId}/edit/`, 'edit'],
  [`exp://127.0.0.1:8081/--/requests/${requestId}/cancel`, 'detail'],
])('%s opens %s', (url, screen) => {
  expect(parseRequestUrl(url)).toEqual({ requestId, screen });
});

test('a URL without a request is no link', () => {
  expect(parseRequestUrl('registrovoto://sign-in?code=1')).toBeNull();
});

test.each([
  ['Observations', 'observations'],
  ['EditRequest', 'edit'],
  ['RequestDetail', 'detail'],
  ['ScreenOfALaterRelease', 'detail'],
])('a push for %s opens %s', (pushScreen, screen) => {
  expect(parsePushData({ requestId, screen: pushScreen })).toEqual({ requestId, screen });
});

test.each([null, undefined, 'text', {}, { requestId: 7 }])('push data %j is no link', (data) => {
  expect(parsePushData(data)).toBeNull();
});
