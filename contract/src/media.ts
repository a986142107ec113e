import { z } from 'zod';

import { byId, photoPath } from './common';
import { endpoint } from './endpoint';

const photoSize = z.enum(['full', 'thumb']);
export type PhotoSize = z.infer<typeof photoSize>;

export const mediaApi = {
  uploadPhoto: endpoint({
    method: 'POST',
    path: '/media',
    summary: 'Upload a JPEG, PNG, WebP, AVIF or HEIC photo as the multipart field `file`',
    response: z.object({ path: photoPath }),
    creates: true,
  }),
  getPhoto: endpoint({
    method: 'GET',
    path: '/media/:id',
    summary: 'A photo, for those who can see a record that uses it',
    params: byId,
    query: z.object({ size: photoSize.default('full') }),
    response: z.unknown().describe('The image.'),
  }),
};
