import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, EmptyState, FormTextField, StackPage } from '@/components';
import { canReview, type CrewMember, isCrewMember } from '@/domain/crew/account';
import { joinCodeSchema } from '@/domain/crew/forms';
import { useJoinOrganization } from '@/hooks/organization';
import { useSingleFieldForm } from '@/hooks/singleFieldForm';
import { useLocalization } from '@/locales/LocalizationContext';

import { CODE_INPUT_STYLE, FormStep } from './FormStep';
import { OrganizationCard } from './OrganizationCard';
import { SignInGate } from './SignInGate';

function JoinCodeStep(): ReactElement {
  const { t } = useLocalization();
  const form = useSingleFieldForm({
    schema: joinCodeSchema,
    mutation: useJoinOrganization(),
    submitLabel: t('account.join.action'),
  });
  return (
    <FormStep
      title={t('account.join.title')}
      icon="key"
      heading={t('account.join.heading')}
      message={t('account.join.message')}
      footnote={t('account.join.footnote')}
      submitAction={form.submitAction}
    >
      <FormTextField
        {...form.fieldProps}
        autoFocus
        label={t('account.join.label')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        inputStyle={CODE_INPUT_STYLE}
      />
    </FormStep>
  );
}

function JoinedStep({ member }: { member: CrewMember }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <StackPage
      onClose={navigation.goBack}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t('account.join.joinedTitle', { orgName: member.orgName })}
        message={t(
          canReview(member) ? 'account.join.reviewerMessage' : 'account.join.joinedMessage',
        )}
      >
        <OrganizationCard member={member} />
      </EmptyState>
    </StackPage>
  );
}

export function JoinOrganizationScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <SignInGate title={t('account.join.title')}>
      {(account) => (isCrewMember(account) ? <JoinedStep member={account} /> : <JoinCodeStep />)}
    </SignInGate>
  );
}
