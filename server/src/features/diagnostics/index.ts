import rateLimit from '@fastify/rate-limit';

import { api } from '@folds/contract';

import { HOUR } from '../../platform/clock';
import { ApiError } from '../../platform/errors';
import type { Feature } from '../../platform/feature';

import { forgetOldReports, storeReport } from './reports';

const REPORTS_AN_HOUR = 30;

export const diagnostics: Feature = {
  async routes({ app, handleInSteps }) {
    await app.register(async (scope) => {
      // Counted in memory, so that the database never learns who sent a report.
      await scope.register(rateLimit, {
        max: REPORTS_AN_HOUR,
        timeWindow: HOUR,
        hook: 'preHandler',
        keyGenerator: ({ signedIn }) => signedIn.userId,
        errorResponseBuilder: () => new ApiError('too_often', 'That is enough reports for now.'),
      });
      handleInSteps(
        api.sendReport,
        ({ change }, { body }) => change((caller) => storeReport(caller, body)),
        scope
      );
    });
  },
  jobs: [forgetOldReports],
};
