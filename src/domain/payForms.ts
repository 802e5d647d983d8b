import { z } from 'zod';

import {
  formatHoursInput,
  type NumberInputError,
  parseDecimal,
  type ParsedNumber,
  parseHours,
  parseMoney,
} from './numberInput';
import { RATE_SCOPES, type RateChange, type RateScope } from './rates';
import { MAX_OT_MULTIPLIER, type Settings } from './settings';

const DAILY_HOURS = { min: 1, max: 24, suggested: 8 };
const WEEKLY_HOURS = { min: 1, max: 168, suggested: 40 };
const MULTIPLIER_FORMAT = { min: 1, max: MAX_OT_MULTIPLIER, maxDecimals: 4, unit: /^[x×]|[x×]$/i };

type DescribeError = (error: NumberInputError) => string;

export interface RateFormValues {
  rate: string;
  scope: RateScope;
}

interface ThresholdValues {
  isEnabled: boolean;
  hours: string;
}

export interface OvertimeFormValues {
  dailyOtHours: ThresholdValues;
  weeklyOtHours: ThresholdValues;
  otMultiplier: string;
  workweekStartDay: number | null;
}

export type OvertimeSettings = Pick<Settings, keyof OvertimeFormValues>;

/** Returns the parsed value inside a zod transform, or reports the error as an issue. */
export function unwrapNumber(
  { value, error }: ParsedNumber,
  context: z.RefinementCtx,
  describeError: DescribeError,
  path: string[] = [],
): number {
  if (!error) return value;
  context.addIssue({ code: 'custom', message: describeError(error), path });
  return z.NEVER;
}

/** An empty rate field removes the rate. */
export function createRateFormSchema(
  currency: string,
  describeError: DescribeError,
): z.ZodType<RateChange, RateFormValues> {
  const rateSchema = z
    .string()
    .trim()
    .transform((text, context) =>
      text === '' ? null : unwrapNumber(parseMoney(text, currency), context, describeError),
    );
  return z
    .object({ rate: rateSchema, scope: z.enum(RATE_SCOPES) })
    .transform(({ rate, scope }) => ({ rateCents: rate, scope }));
}

function createThresholdSchema(
  limits: { min: number; max: number },
  describeError: DescribeError,
): z.ZodType<number | null, ThresholdValues> {
  return z
    .object({ isEnabled: z.boolean(), hours: z.string() })
    .transform(({ isEnabled, hours }, context) =>
      isEnabled ? unwrapNumber(parseHours(hours, limits), context, describeError, ['hours']) : null,
    );
}

export function createOvertimeFormSchema(
  describeError: DescribeError,
): z.ZodType<OvertimeSettings, OvertimeFormValues> {
  return z.object({
    dailyOtHours: createThresholdSchema(DAILY_HOURS, describeError),
    weeklyOtHours: createThresholdSchema(WEEKLY_HOURS, describeError),
    otMultiplier: z
      .string()
      .transform((text, context) =>
        unwrapNumber(parseDecimal(text, MULTIPLIER_FORMAT), context, describeError),
      ),
    workweekStartDay: z.number().nullable(),
  });
}

function toThresholdValues(hours: number | null, suggestedHours: number): ThresholdValues {
  return { isEnabled: hours !== null, hours: formatHoursInput(hours ?? suggestedHours) };
}

export function toOvertimeFormValues(settings: OvertimeSettings): OvertimeFormValues {
  return {
    dailyOtHours: toThresholdValues(settings.dailyOtHours, DAILY_HOURS.suggested),
    weeklyOtHours: toThresholdValues(settings.weeklyOtHours, WEEKLY_HOURS.suggested),
    otMultiplier: String(settings.otMultiplier),
    workweekStartDay: settings.workweekStartDay,
  };
}
