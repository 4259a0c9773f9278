import { extname, relative } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyPluginAsync } from 'fastify';
import { refuse } from '../refusal';
import type { ServiceSettings } from '../settings';
import { sendProblem } from './problem';
import { createSecurityHeadersHook, type CspDirectives } from './security-headers';

/** Expo and Vite put a content hash in the name of every file under these directories. */
const HASHED_FILE = /^(assets|_expo\/static)\//;

const appPolicy: CspDirectives = {
  defaultSrc: ["'self'"],
  // react-native-web and Mantine write style elements at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  fontSrc: ["'self'", 'data:'],
  // Picked files are read by fetching their blob: and data: URLs.
  connectSrc: ["'self'", 'blob:', 'data:'],
};

// pdf.js decodes scanned pages with WebAssembly.
const backOfficePolicy = { ...appPolicy, scriptSrc: ["'self'", "'wasm-unsafe-eval'"] };

export async function registerStaticSites(
  http: FastifyInstance,
  { appDirectory, backOfficeDirectory }: ServiceSettings,
): Promise<void> {
  if (appDirectory) {
    await http.register(createSitePlugin(appDirectory, appPolicy), { prefix: '/app' });
    http.get('/', (_request, reply) => reply.redirect('/app/'));
  }
  if (backOfficeDirectory) {
    await http.register(createSitePlugin(backOfficeDirectory, backOfficePolicy), {
      prefix: '/back-office',
    });
  }
}

function createSitePlugin(directory: string, policy: CspDirectives): FastifyPluginAsync {
  return async (site) => {
    site.addHook('onRequest', createSecurityHeadersHook(policy));
    await site.register(fastifyStatic, {
      root: directory,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, filePath) {
        const isHashed = HASHED_FILE.test(relative(directory, filePath));
        response.setHeader('cache-control', isHashed ? 'max-age=31536000, immutable' : 'no-cache');
      },
    });
    site.addHook('onSend', (_request, reply, payload, done) => {
      // `setHeaders` gets the raw response, whose headers the reply's `no-store` would override.
      const fileCacheControl = reply.raw.getHeader('cache-control');
      if (fileCacheControl) reply.header('cache-control', fileCacheControl);
      reply.header('vary', 'accept-encoding');
      done(null, payload);
    });

    site.get('', (_request, reply) => reply.redirect(`${site.prefix}/`));
    // A path without an extension is a screen, which the site's own router draws.
    site.setNotFoundHandler((request, reply) => {
      const [path = ''] = request.url.split('?');
      const isScreen = ['GET', 'HEAD'].includes(request.method) && extname(path) === '';
      return isScreen ? reply.sendFile('index.html') : sendProblem(reply, refuse('not_found'));
    });
  };
}
