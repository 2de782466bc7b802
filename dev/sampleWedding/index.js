// A ₹45 lakh wedding, five weeks away, built through real operations dated relative to today.

import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import moment from 'moment';
import { addDays, toCalendarDate } from '../../src/domain/dates';
import { createWeddingBuilder } from '../weddingBuilder';
import { GIFT_STEPS } from './gifts';
import { FIRST_DAY, PLAN_STEPS, WEDDING_DAY } from './plan';
import { REGISTER_STEPS } from './registers';
import { SPENDING_STEPS } from './spending';
import { VENDOR_STEPS } from './vendors';

const FIRST_STEP_HOUR = 9;
const LAST_STEP_HOUR = 21;
const STEPS_BY_DAY = groupBy(
  [...PLAN_STEPS, ...SPENDING_STEPS, ...VENDOR_STEPS, ...REGISTER_STEPS, ...GIFT_STEPS],
  'day',
);

// Today's interval ends at `nowMs`, and starts at midnight when `nowMs` is before the first hour.
function getStepInterval(day, nowMs) {
  const getTime = (hour) => moment(nowMs).add(day, 'days').startOf('day').hour(hour).valueOf();
  const startMs = getTime(getTime(FIRST_STEP_HOUR) < nowMs ? FIRST_STEP_HOUR : 0);
  return { startMs, durationMs: Math.min(getTime(LAST_STEP_HOUR), nowMs) - startMs };
}

/** Returns a wedding builder that holds the sample wedding. */
export function buildSampleWedding() {
  const nowMs = Date.now();
  const builder = createWeddingBuilder({
    wedding_date: addDays(toCalendarDate(nowMs), WEDDING_DAY),
    seed: 'sample',
    time: getStepInterval(FIRST_DAY, nowMs).startMs,
  });
  for (const day of range(FIRST_DAY, 1)) {
    const { startMs, durationMs } = getStepInterval(day, nowMs);
    STEPS_BY_DAY[day]?.forEach((step, index, steps) => {
      builder.setTime(startMs + (durationMs * (index + 1)) / (steps.length + 1));
      step.applyStep(builder);
    });
  }
  return builder;
}
