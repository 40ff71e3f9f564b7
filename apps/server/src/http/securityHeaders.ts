import type { onRequestHookHandler } from 'fastify';
import helmet, { strictTransportSecurity, xContentTypeOptions } from 'helmet';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Other sites may show this page in a frame. */
    embeddable?: boolean;
  }
}

const directives = { imgSrc: ["'self'", 'data:', 'blob:'], upgradeInsecureRequests: null };

// Fastify's plugin for helmet would build these again at every request.
const strict = helmet({ contentSecurityPolicy: { directives } });
const framable = helmet({
  xFrameOptions: false,
  contentSecurityPolicy: { directives: { ...directives, frameAncestors: null } },
});

// A browser cannot open as a page what needs a bearer token, so phones are spared the headers that guard pages.
const httpsOnly = strictTransportSecurity();
const noSniffing = xContentTypeOptions();

export const addSecurityHeaders: onRequestHookHandler = (request, reply, done) => {
  const { access = 'anyone', embeddable } = request.routeOptions.config;
  if (access !== 'anyone')
    return httpsOnly(request.raw, reply.raw, () => noSniffing(request.raw, reply.raw, done));
  (embeddable ? framable : strict)(request.raw, reply.raw, () => done());
};
