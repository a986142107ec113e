import { z } from 'zod';

import { config } from '@/config';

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
