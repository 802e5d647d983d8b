import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import {
  Avatar,
  Banner,
  Button,
  Card,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Stack,
  StackPage,
  Text,
} from '@/components';
import { type Account, canReview, type CrewMember, isCrewMember } from '@/domain/crew/account';
import { useLocalization } from '@/locales/LocalizationContext';

import { DeleteAccountRow, LeaveOrganizationRow, SignOutRow } from './AccountActionRows';
import { ReviewQueueRow, SubmissionsRow } from './CrewLinkRows';
import { NameSheet } from './NameSheet';
import { InactivePlanBanner, OrganizationLogo } from './OrganizationCard';
import { SignInGate } from './SignInGate';

function ProfileCard({ account }: { account: Account }): ReactElement {
  return (
    <Card tone="primary">
      <Row gap="md">
        <Avatar name={account.displayName} size={52} />
        <Stack flex gap="none">
          <Text variant="headline">{account.displayName}</Text>
          <Text variant="caption" tone="secondary">
            {account.email}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

function OrganizationGroup({ member }: { member: CrewMember }): ReactElement {
  const { t } = useLocalization();
  return (
    <>
      {member.planStatus === 'inactive' && <InactivePlanBanner />}
      <ListGroup title={t('account.organization.title')} footnote={t('account.join.footnote')}>
        <ListRow
          leading={<OrganizationLogo member={member} size={32} />}
          title={member.orgName}
          subtitle={t(`account.organization.${member.role ?? 'member'}`)}
        />
        <SubmissionsRow />
        {canReview(member) && <ReviewQueueRow />}
      </ListGroup>
    </>
  );
}

function AccountOverview({ account }: { account: Account }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <StackPage
      title={t('account.title')}
      onBack={navigation.goBack}
      action={
        <IconButton
          icon="pencil"
          label={t('account.name.change')}
          onPress={() => setIsEditingName(true)}
        />
      }
    >
      <ProfileCard account={account} />
      {isCrewMember(account) ? (
        <OrganizationGroup member={account} />
      ) : (
        <Banner
          icon="people"
          title={t('account.join.promptTitle')}
          body={t('account.join.promptMessage')}
        >
          <Button
            icon="key"
            label={t('account.join.promptAction')}
            onPress={() => navigation.navigate('JoinOrganization')}
          />
        </Banner>
      )}
      <ListGroup>
        {isCrewMember(account) && <LeaveOrganizationRow orgName={account.orgName} />}
        <SignOutRow />
        <DeleteAccountRow email={account.email} />
      </ListGroup>
      <NameSheet
        visible={isEditingName}
        displayName={account.displayName}
        onClose={() => setIsEditingName(false)}
      />
    </StackPage>
  );
}

export function AccountScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <SignInGate title={t('account.title')}>
      {(account) => <AccountOverview account={account} />}
    </SignInGate>
  );
}
