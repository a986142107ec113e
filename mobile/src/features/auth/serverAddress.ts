import { z } from 'zod';

import { config } from '@/config';
import { http } from '@/services/http';

const address = /^(?:(https?):\/\/)?([^\s/?#@:[\]]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#]\S*)?$/;

/** A server's origin, from its bare name or from any link to it, in any case. */
export const serverAddress = z
  .string()
  .trim()
  .toLowerCase()
  .regex(address, { error: 'Enter an address such as folds.example.org.', abort: true })
  .overwrite((typed) => {
    const [, scheme = 'https', host, port = ''] = address.exec(typed) ?? [];
    return `${scheme}://${host}${port}`;
  })
  .refine(
    (url) => url.startsWith('https:') || config.allowsPlainHttp,
    'Use an https:// address, so that your password travels safely.'
  );

const health = z.object({ status: z.literal('ok') });

/** Whether a Folds server is up at `url`. Any web site could answer 200, so the body counts too. */
export const serverAnswers = (url: string): Promise<boolean> =>
  http.get('/health', { baseURL: url }).then(
    ({ data }) => health.safeParse(data).success,
    () => false
  );
