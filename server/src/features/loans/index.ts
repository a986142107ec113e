import { api } from '@folds/contract';

import type { Feature } from '../../platform/feature';

import { getLoan } from './detail';
import { expireRequests, sendReminders } from './jobs';
import { listItemLoans, listLoans } from './lists';
import { requestLoan } from './request';
import { askExtension, closeLoan, takeStep } from './steps';
import type { PlainStep } from './steps';

export const loans: Feature = {
  routes({ handle }) {
    const step = (endpoint: typeof api.acceptLoan, action: PlainStep) =>
      handle(endpoint, (caller, { params, body }) => takeStep(caller, params.id, action, body));

    handle(api.requestLoan, (caller, { body }) => requestLoan(caller, body));
    handle(api.listLoans, (caller, { query }) => listLoans(caller, query));
    handle(api.listItemLoans, (caller, { params, query }) =>
      listItemLoans(caller, params.id, query)
    );
    handle(api.getLoan, (caller, { params }) => getLoan(caller, params.id));

    step(api.acceptLoan, 'accept');
    step(api.declineLoan, 'decline');
    step(api.cancelLoan, 'cancel');
    step(api.confirmHandoff, 'confirm-handoff');
    step(api.startReturn, 'start-return');
    step(api.confirmReturn, 'confirm-return');
    step(api.acceptExtension, 'accept-extension');
    step(api.declineExtension, 'decline-extension');
    step(api.askBack, 'ask-back');
    handle(api.askExtension, (caller, { params, body }) => askExtension(caller, params.id, body));
    handle(api.closeLoan, (caller, { params, body }) => closeLoan(caller, params.id, body));
  },
  jobs: [expireRequests, sendReminders],
};
