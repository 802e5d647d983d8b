import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AccountScreen } from '@/screens/account/AccountScreen';
import { JoinOrganizationScreen } from '@/screens/account/JoinOrganizationScreen';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { BrandingScreen } from '@/screens/branding/BrandingScreen';
import { ExportPreviewScreen } from '@/screens/documents/ExportPreviewScreen';
import { ExportScreen } from '@/screens/documents/ExportScreen';
import { InvoiceDetailsScreen } from '@/screens/documents/InvoiceDetailsScreen';
import { InvoiceHistoryScreen } from '@/screens/documents/InvoiceHistoryScreen';
import { EntryEditorScreen } from '@/screens/entries/EntryEditorScreen';
import { OvertimeRulesScreen } from '@/screens/pay/OvertimeRulesScreen';
import { RatesScreen } from '@/screens/pay/RatesScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { ProScreenGuard } from '@/screens/paywall/ProScreenGuard';
import { TermsScreen } from '@/screens/paywall/TermsScreen';
import { PayPeriodSettingsScreen } from '@/screens/period/PayPeriodSettingsScreen';
import { RoundingSettingsScreen } from '@/screens/period/RoundingSettingsScreen';
import { PermissionExplainerScreen } from '@/screens/permissions/PermissionExplainerScreen';
import { PermissionsScreen } from '@/screens/permissions/PermissionsScreen';
import { ReviewQueueScreen } from '@/screens/review/ReviewQueueScreen';
import { SubmissionDetailScreen } from '@/screens/review/SubmissionDetailScreen';
import { PlannedShiftEditorScreen } from '@/screens/schedule/PlannedShiftEditorScreen';
import { ScheduleScreen } from '@/screens/schedule/ScheduleScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { SiteEditorScreen } from '@/screens/sites/SiteEditorScreen';
import { StatisticsScreen } from '@/screens/statistics/StatisticsScreen';
import { SubmissionsScreen } from '@/screens/submissions/SubmissionsScreen';

import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

// Editors slide up but stay in the stack: iOS pushes later screens behind a native modal.
const EDITOR_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  gestureEnabled: false,
} as const;

function renderProScreen({ children }: { children: ReactElement }): ReactElement {
  return <ProScreenGuard>{children}</ProScreenGuard>;
}

export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Permissions" component={PermissionsScreen} />
      <Stack.Screen name="RoundingSettings" component={RoundingSettingsScreen} />
      <Stack.Screen name="PayPeriodSettings" component={PayPeriodSettingsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="JoinOrganization" component={JoinOrganizationScreen} />
      <Stack.Screen name="Submissions" component={SubmissionsScreen} />
      <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
      <Stack.Screen name="SubmissionDetail" component={SubmissionDetailScreen} />
      <Stack.Group screenLayout={renderProScreen}>
        <Stack.Screen name="Rates" component={RatesScreen} />
        <Stack.Screen name="OvertimeRules" component={OvertimeRulesScreen} />
        <Stack.Screen name="Branding" component={BrandingScreen} />
        {/* A full-screen back swipe would conflict with the charts' pan gesture. */}
        <Stack.Screen
          name="Statistics"
          component={StatisticsScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Schedule" component={ScheduleScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="InvoiceDetails" component={InvoiceDetailsScreen} />
        <Stack.Screen name="ExportPreview" component={ExportPreviewScreen} />
        <Stack.Screen name="InvoiceHistory" component={InvoiceHistoryScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={EDITOR_OPTIONS}>
        <Stack.Screen name="SiteEditor" component={SiteEditorScreen} />
        <Stack.Screen name="PermissionExplainer" component={PermissionExplainerScreen} />
        <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
        <Stack.Screen
          name="PlannedShiftEditor"
          component={PlannedShiftEditorScreen}
          layout={renderProScreen}
        />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
