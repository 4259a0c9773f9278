import type { Links } from './device';

export const links: Links = {
  hasAddressBar: true,
  getInitialUrl() {
    const { href, pathname, search } = window.location;
    // Keeps the authorization code out of the history, and a reload from presenting it again.
    if (new URLSearchParams(search).has('state')) window.history.replaceState(null, '', pathname);
    return Promise.resolve(href);
  },
  // A link always loads the page anew.
  onUrl: () => () => undefined,
  openUrl(url) {
    window.open(url, url.startsWith('tel:') ? '_self' : '_blank', 'noopener');
  },
  openSettings: null,
};
