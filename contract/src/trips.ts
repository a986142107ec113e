import { z } from 'zod';

import { byId, calendarDate, id, page, pageQuery } from './common';
import { endpoint } from './endpoint';
import { limits } from './limits';
import { loanSummary } from './loans';
import { name } from './text';

export const tripSummary = z.object({
  id,
  userId: id,
  name: z.string(),
  startDate: calendarDate,
  endDate: calendarDate,
  itemCount: z.int(),
  packedCount: z.int(),
});
export type TripSummary = z.infer<typeof tripSummary>;

export const trip = tripSummary.extend({
  items: z.array(z.object({ tripId: id, loanId: id, packed: z.boolean(), loan: loanSummary })),
});
export type Trip = z.infer<typeof trip>;

const tripFields = z.object({
  name: name(limits.tripName, 'Give the trip a name.'),
  startDate: calendarDate,
  endDate: calendarDate,
});

export const tripInput = tripFields.refine(({ startDate, endDate }) => endDate >= startDate, {
  path: ['endDate'],
  error: 'The trip cannot end before it starts.',
});

const byTripItem = z.object({ id, loanId: id });

export const tripsApi = {
  listTrips: endpoint({
    method: 'GET',
    path: '/trips',
    summary: 'My trips, latest first',
    query: pageQuery,
    response: page(tripSummary),
  }),
  createTrip: endpoint({
    method: 'POST',
    path: '/trips',
    summary: 'Plan a trip',
    body: tripInput,
    response: trip,
    creates: true,
  }),
  getTrip: endpoint({
    method: 'GET',
    path: '/trips/:id',
    summary: 'One of my trips, with its checklist',
    params: byId,
    response: trip,
  }),
  updateTrip: endpoint({
    method: 'PATCH',
    path: '/trips/:id',
    summary: "Change a trip's name or dates",
    params: byId,
    body: tripFields.partial(),
    response: trip,
  }),
  deleteTrip: endpoint({
    method: 'DELETE',
    path: '/trips/:id',
    summary: 'Delete a trip. Its loans carry on',
    params: byId,
  }),
  putTripItem: endpoint({
    method: 'PUT',
    path: '/trips/:id/items/:loanId',
    summary: 'Add something that I borrow to a trip, or mark it packed',
    params: byTripItem,
    body: z.object({ packed: z.boolean().default(false) }),
    response: trip,
  }),
  removeTripItem: endpoint({
    method: 'DELETE',
    path: '/trips/:id/items/:loanId',
    summary: 'Take a loan off a trip',
    params: byTripItem,
  }),
};
