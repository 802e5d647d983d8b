import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, ListGroup, ListRow, Stack, Text } from '@/components';
import {
  hasSystemDialog,
  listPermissionProblems,
  PERMISSION_PROBLEMS,
  type PermissionProblem,
  type PermissionStatus,
} from '@/domain/permissions';
import { useFixPermissionProblem } from '@/hooks/permissions';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing } from '@/theme';

const ROW_STYLES = {
  locationOff: { icon: 'navigate', tone: 'info' },
  locationNotAlways: { icon: 'infinite', tone: 'primary' },
  locationApproximate: { icon: 'locate', tone: 'success' },
  notificationsOff: { icon: 'notifications', tone: 'warning' },
} as const;

const BADGE_STYLES = {
  on: { tone: 'success', icon: 'checkmark-circle' },
  off: { tone: 'warning', icon: 'warning' },
  pending: { tone: 'neutral' },
} as const;

export function PermissionChecklist({ status }: { status: PermissionStatus }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const fixProblem = useFixPermissionProblem();
  const problems = listPermissionProblems(status);

  function getBadgeState(problem: PermissionProblem): keyof typeof BADGE_STYLES {
    if (problems.includes(problem)) return 'off';
    const isUnknown = problem === 'locationApproximate' && status.foregroundLocation !== 'granted';
    return isUnknown ? 'pending' : 'on';
  }

  function startFix(problem: PermissionProblem): void {
    if (problem === 'locationNotAlways' && hasSystemDialog(status, problem)) {
      navigation.navigate('PermissionExplainer');
    } else {
      fixProblem.mutate(problem);
    }
  }

  return (
    <ListGroup title={t('permissions.checklist.title')}>
      {PERMISSION_PROBLEMS.map((problem) => {
        const state = getBadgeState(problem);
        return (
          <View key={problem}>
            <ListRow
              {...ROW_STYLES[problem]}
              title={t(`permissions.problems.${problem}.title`)}
              trailing={
                <Badge {...BADGE_STYLES[state]} label={t(`permissions.checklist.${state}`)} />
              }
            />
            {state === 'off' && (
              <Stack style={styles.fix}>
                <Text variant="caption" tone="secondary">
                  {t(`permissions.problems.${problem}.detail`)}
                </Text>
                <Button
                  size="small"
                  variant={problem === problems[0] ? 'filled' : 'tinted'}
                  label={t(`permissions.problems.${problem}.summary`)}
                  onPress={() => startFix(problem)}
                />
              </Stack>
            )}
          </View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  fix: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
