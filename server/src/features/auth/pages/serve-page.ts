import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { errorStatus } from '@folds/contract';

import { ApiError, invalidField } from '../../../platform/errors';
import { asApiError, reportError } from '../../../platform/http/error-handler';

import { renderForm, renderNotice } from './render';
import type { Form, Notice, Problems } from './render';

/** What a page fills in again. Passwords are never among it. */
const keptFields = z.object({ username: z.string(), invite: z.string() }).partial().catch({});

/** A page whose `link` says what it is for. Its form posts the link back, in hidden fields. */
export interface Page<Link extends Record<string, string | undefined>> {
  path: string;
  summary: string;
  link: z.ZodType<Link>;
  /** All that its form may ask for. */
  fields: z.ZodObject;
  form(link: Link, typed: z.infer<typeof keptFields>): Promise<Form>;
  /** Answers with the address to go to next, or with something to say. */
  submit(link: Link, request: FastifyRequest): Promise<string | Notice>;
}

/** What was typed, or a refusal with a message for each bad field. */
export function readFields<Fields>(fields: z.ZodType<Fields>, { body }: FastifyRequest): Fields {
  const { data, error } = fields.safeParse(body);
  if (!error) return data;
  const messages: Record<string, string> = {};
  for (const { path, message } of error.issues) messages[String(path[0])] ??= message;
  throw new ApiError('invalid_input', 'Check the form.', { fields: messages });
}

/** Browsers hold the redirect after a post to `form-action` too, so the way back must be named. */
function securityPolicy(redirectUri?: string) {
  const back = redirectUri ? new URL(redirectUri) : undefined;
  const way = back?.protocol.startsWith('http') ? back.origin : back?.protocol;
  return [
    "default-src 'none'",
    "style-src 'unsafe-inline'",
    'img-src data:',
    "font-src 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
    `form-action 'self' ${way ?? ''}`,
  ].join('; ');
}

const send = (reply: FastifyReply, page: string, redirectUri?: string) =>
  reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', securityPolicy(redirectUri))
    .send(page);

const staleForm = new ApiError(
  'forbidden',
  'This page had been open too long. Please try again. If this repeats, allow cookies here.'
);

const sent = (request: FastifyRequest) => request.body ?? request.query;

export function servePage<Link extends Record<string, string | undefined>>(
  app: FastifyInstance,
  page: Page<Link>
) {
  function readLink(request: FastifyRequest): Link {
    const { data, error } = page.link.safeParse(sent(request));
    if (!error) return data;
    const [issue] = error.issues;
    const cause = issue?.code === 'custom' ? issue.message : `Its ${issue?.path.join()} is wrong.`;
    throw invalidField('link', `This link does not work. ${cause}`);
  }

  async function showForm(request: FastifyRequest, reply: FastifyReply, problems: Problems = {}) {
    const link = readLink(request);
    const form = await page.form(link, keptFields.parse(sent(request)));
    const hidden = { ...link, _csrf: reply.generateCsrf() };
    return send(reply, renderForm(form, page.path, hidden, problems), link.redirect_uri);
  }

  async function submit(request: FastifyRequest, reply: FastifyReply) {
    const next = await page.submit(readLink(request), request);
    return typeof next === 'string' ? reply.redirect(next, 303) : send(reply, renderNotice(next));
  }

  /** Shows the form again with what went wrong, or the reason alone if there is no form to show. */
  async function errorHandler(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
    const isStale = String(error.code).startsWith('FST_CSRF');
    const { code, message, details } = isStale ? staleForm : reportError(error, request);
    const problems = (details.fields as Problems | undefined) ?? { form: message };
    return showForm(request, reply.code(errorStatus[code]), problems).catch((cause: unknown) =>
      send(
        reply,
        renderNotice({ title: 'Something is wrong', text: asApiError(cause)?.message ?? message })
      )
    );
  }

  const shared = {
    url: page.path,
    errorHandler,
    // The schemas only describe: a page does its own checks, so that it can answer with itself.
    validatorCompiler: () => () => true,
  };
  const described = { summary: page.summary, produces: ['text/html'] };
  app.route({
    ...shared,
    method: 'GET',
    schema: {
      ...described,
      querystring: page.link,
      response: { 200: z.string().describe('The form.') },
    },
    handler: (request, reply) => showForm(request, reply),
  });
  app.route({
    ...shared,
    method: 'POST',
    schema: {
      ...described,
      consumes: ['application/x-www-form-urlencoded'],
      body: page.fields.loose().describe("What was typed, with the form's hidden fields."),
      response: { default: z.string().describe('A redirect back to the app, or a page.') },
    },
    bodyLimit: 16 * 1024,
    preHandler: app.csrfProtection,
    handler: submit,
  });
}
