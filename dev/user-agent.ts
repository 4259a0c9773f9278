interface Visit {
  url: URL;
  /** Null for a URL outside the issuer, which is not fetched. */
  status: number | null;
  html: string;
}

interface UserAgent {
  visit: (target: string | URL, form?: Record<string, string>) => Promise<Visit>;
}

/**
 * A browser without scripts. It keeps cookies and follows redirects until one leaves the issuer.
 * `origin` is the instance that it talks to.
 */
export function createUserAgent(origin: string, headers = {}): UserAgent {
  const cookies = new Map<string, string>();

  async function visit(target: string | URL, form?: Record<string, string>): Promise<Visit> {
    const url = new URL(target, origin);
    if (!url.pathname.startsWith('/auth/')) return { url, status: null, html: '' };

    const response = await fetch(origin + url.pathname + url.search, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      headers: { ...headers, accept: 'text/html', cookie: [...cookies.values()].join('; ') },
      redirect: 'manual',
    });
    for (const cookie of response.headers.getSetCookie()) {
      cookies.set(cookie.replace(/=.*/, ''), cookie.replace(/;.*/, ''));
    }
    const html = await response.text();
    const location = response.headers.get('location');
    return location ? visit(location) : { url, status: response.status, html };
  }

  return { visit };
}
