import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DateRange, LocalDate } from '@/domain/dates';
import type { DocumentRequest } from '@/domain/documents/documentRequest';
import type { BilledWork } from '@/domain/documents/invoice';

export type TabParamList = {
  Today: undefined;
  Sites: undefined;
  Entries: { range?: DateRange; siteId?: string | null } | undefined;
  /** Shows the period that contains `date`; by default the current period. */
  PayPeriod: { date?: LocalDate } | undefined;
  Settings: undefined;
};

/** From a stack screen, reach a tab with `navigation.popTo('Tabs', { screen, params })`. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SiteEditor: { siteId?: string } | undefined;
  PermissionExplainer: undefined;
  Permissions: undefined;
  /** Edits `entryId`, or creates an entry on `date`. */
  EntryEditor: { entryId?: string; date?: LocalDate; siteId?: string | null } | undefined;
  RoundingSettings: undefined;
  PayPeriodSettings: undefined;
  Backup: undefined;
  Privacy: undefined;
  Paywall: undefined;
  Terms: undefined;
  Rates: undefined;
  OvertimeRules: undefined;
  Branding: undefined;
  Statistics: undefined;
  Schedule: undefined;
  PlannedShiftEditor: { plannedShiftId?: string; date?: LocalDate } | undefined;
  Export: { range?: DateRange } | undefined;
  InvoiceDetails: { work: BilledWork };
  /** `invoiceId` is set when `request` holds a recorded invoice, which can then be removed. */
  ExportPreview: { request: DocumentRequest; invoiceId?: string };
  InvoiceHistory: undefined;
  Account: undefined;
  JoinOrganization: undefined;
  Submissions: undefined;
  ReviewQueue: undefined;
  SubmissionDetail: { submissionId: string };
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends StackParamList {}
  }
}
