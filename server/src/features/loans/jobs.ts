import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import { EVERY_MINUTE } from '../../platform/scheduler';
import type { Job } from '../../platform/scheduler';

/** Small enough that a backlog never holds the embedded database for long. */
const BATCH = 200;

/** A job that runs `batch`, which returns a row for each loan it claimed, until none is left. */
const inBatches = (name: string, batch: RawBuilder<unknown>): Job => ({
  name,
  schedule: EVERY_MINUTE,
  async run({ system }) {
    let claimed;
    do claimed = (await system.transaction((db) => batch.execute(db))).rows.length;
    while (claimed === BATCH);
  },
});

export const expireRequests = inBatches(
  'expire requests',
  sql`
    with expired as (
      update loans set state = 'cancelled', updated_at = app_now()
      where id = any (array(
        select id from loans where state = 'requested' and ends_at <= app_now()
        order by ends_at limit ${BATCH} for no key update skip locked))
      returning id
    )
    insert into loan_events (loan_id, kind) select id, 'expired' from expired returning loan_id`
);

/**
 * What to say depends on the borrower's day now, not on the day that fell due, so downtime brings
 * no burst and nothing before 09:00. Writing `reminded_on` schedules the next one.
 */
export const sendReminders = inBatches(
  'send reminders',
  sql`
    with due as (
      select id, until_date, overdue_reminders, reminded_on,
        app_now() at time zone (select time_zone from users where id = borrower_id) as local
      from loans where remind_at <= app_now()
      order by remind_at limit ${BATCH} for no key update skip locked
    ), reminder as (
      select id, local::date as today, case
        when local::time < '09:00' or local::date <= reminded_on then null
        when local::date = until_date - 1 then 'loan_due_tomorrow'
        when local::date > until_date and overdue_reminders < 3 then 'loan_overdue'
      end as kind
      from due
    )
    update loans set
      remind_at = null,
      reminded_on = case when kind is null then reminded_on else today end,
      overdue_reminders = overdue_reminders + (kind is not distinct from 'loan_overdue')::int
    from reminder where loans.id = reminder.id
    returning case when kind is not null then
      raise_alert(borrower_id, kind, null, loan => loans.id, fold => fold_id, item => item_id)::text
    end`
);
