import { MINUTE_MS } from '@risk-guardian/core/values';
import { getPartner, invitePartner, removePartner } from '@risk-guardian/core/wire';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { rateCheck } from '../http/rate-limit';
import { route } from '../http/route';
import { LINK_PATH, type LinkedPartner, partnerBehind } from './links';
import { type Visit, deadLinkPage, declinePage, declinedPage, invitationPage, summaryPage } from './pages';
import { accept, decline, invite, partnerOf, remove } from './partners';
import type { PartnerServices } from './ports';

const PAGE_RATE_LIMIT = { max: 60, windowMs: MINUTE_MS };

type PageHandler = (partner: LinkedPartner & Visit, reply: FastifyReply) => Promise<string> | string;

/** Mail scanners fetch every link, so only a POST changes anything. */
function registerPages(app: FastifyInstance, services: PartnerServices): void {
  const checkRate = rateCheck(app, PAGE_RATE_LIMIT);

  function serve(method: 'GET' | 'POST', suffix: string, handler: PageHandler): void {
    app.route<{ Params: { token: string } }>({
      method,
      url: `${LINK_PATH}/:token${suffix}`,
      schema: { hide: true },
      async handler(request, reply) {
        await checkRate(request, reply);
        const { token } = request.params;
        const partner = await partnerBehind(services.db.read, token);
        const answer = partner
          ? await handler({ ...partner, path: `${LINK_PATH}/${token}` }, reply)
          : deadLinkPage();
        if (!partner) reply.code(404);
        return reply.type('text/html; charset=utf-8').send(answer);
      },
    });
  }

  serve('GET', '', async (partner) => {
    if (partner.status === 'accepted')
      return summaryPage(partner, await services.disciplinesOf(partner.user_id));
    return partner.status === 'declined' ? declinedPage(partner) : invitationPage(partner);
  });
  serve('GET', '/decline', (partner) =>
    (partner.status === 'declined' ? declinedPage : declinePage)(partner),
  );

  for (const [suffix, answer] of [
    ['/accept', accept],
    ['/decline', decline],
  ] as const) {
    serve('POST', suffix, async (partner, reply) => {
      await answer(services, partner);
      reply.code(303).header('location', partner.path);
      return '';
    });
  }
}

export function registerPartnerRoutes(app: FastifyInstance, services: PartnerServices): void {
  route(app, getPartner, async ({ userId }) => ({ partner: await partnerOf(services.db.read, userId) }));
  route(app, invitePartner, async ({ userId, body }) => ({
    partner: await invite(services, userId, body.email),
  }));
  route(app, removePartner, async ({ userId }) => {
    await remove(services, userId);
    return {};
  });
  registerPages(app, services);
}
