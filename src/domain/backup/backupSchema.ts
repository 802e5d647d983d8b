import { z } from 'zod';

import { MINUTE_MS } from '../dates';
import { invoiceSchema } from '../documents/invoice';
import { ENTRY_SOURCES, ENTRY_STATUSES, MAX_NOTE_LENGTH, type TimeEntry } from '../entry';
import { MAX_ENTRY_MS } from '../entryValidation';
import { idSchema, timestampSchema } from '../fieldSchemas';
import { plannedShiftSchema } from '../schedule/plannedShift';
import { pastRatesSchema, rateCentsSchema, settingsSchema } from '../settings';
import { MAX_RADIUS_M, MIN_RADIUS_M, type Site, SITE_COLORS } from '../site';
import { siteNameFormSchema, wifiSsidsSchema } from '../siteForm';

export const BACKUP_FORMAT = 'jobsite-timesheet-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const MAX_UTC_OFFSET_MINUTES = 16 * 60;
const MAX_ENTRY_MINUTES = MAX_ENTRY_MS / MINUTE_MS;

const nameSchema = siteNameFormSchema.shape.name;
const utcOffsetSchema = z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES);

const siteSchema: z.ZodType<Site> = z.object({
  id: idSchema,
  name: nameSchema,
  color: z.enum(SITE_COLORS),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  radiusM: z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
  detectEnabled: z.boolean(),
  wifiSsids: wifiSsidsSchema,
  clientName: nameSchema.nullable(),
  rateCents: rateCentsSchema.nullable(),
  pastRates: pastRatesSchema,
  deletedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});

const breakSchema = z.object({
  id: idSchema,
  start: timestampSchema,
  end: timestampSchema.nullable(),
  unpaid: z.boolean(),
});

const entrySchema: z.ZodType<TimeEntry> = z.object({
  id: idSchema,
  siteId: idSchema.nullable(),
  start: timestampSchema,
  end: timestampSchema.nullable(),
  tzOffsetMin: utcOffsetSchema,
  endTzOffsetMin: utcOffsetSchema.nullable(),
  date: z.iso.date(),
  source: z.enum(ENTRY_SOURCES),
  status: z.enum(ENTRY_STATUSES),
  note: z.string().max(MAX_NOTE_LENGTH).nullable(),
  breaks: z.array(breakSchema),
  submissionId: z.uuid().nullable(),
  submittedMinutes: z.int().min(0).max(MAX_ENTRY_MINUTES).nullable(),
  updatedAt: timestampSchema,
});

/** The fields that every version of the file has. */
export const backupHeaderSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

export const backupSchema = backupHeaderSchema.extend({
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  settings: settingsSchema,
  sites: z.array(siteSchema),
  entries: z.array(entrySchema),
  plannedShifts: z.array(plannedShiftSchema),
  invoices: z.array(invoiceSchema),
});

export type Backup = z.infer<typeof backupSchema>;

/** The part of a backup that is stored in the database. */
export type UserRecords = Omit<Backup, 'format' | 'version' | 'createdAt' | 'settings'>;
