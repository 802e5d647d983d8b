import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Banner, Card, IconTile, Row, Stack, Text } from '@/components';
import type { CrewMember } from '@/domain/crew/account';
import { useLogoUri } from '@/hooks/organization';
import { useLocalization } from '@/locales/LocalizationContext';
import { radius, sizes, useTheme } from '@/theme';

const LOGO_SIZE = sizes.touchTarget;

export function OrganizationLogo({
  member,
  size = LOGO_SIZE,
}: {
  member: CrewMember;
  size?: number;
}): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const uri = useLogoUri(member);
  if (!uri) return <IconTile icon="business" size={size} />;
  return (
    <Image
      accessible
      aria-label={t('account.organization.logo', { orgName: member.orgName })}
      source={{ uri }}
      resizeMode="contain"
      // White in both themes, because most transparent logos are drawn for paper.
      style={[styles.logo, { width: size, height: size, backgroundColor: colors.onFilled }]}
    />
  );
}

/** The member's organization, with a warning when its plan is inactive. */
export function OrganizationCard({ member }: { member: CrewMember }): ReactElement {
  const { t } = useLocalization();
  return (
    <>
      <Card tone="primary">
        <Row gap="md">
          <OrganizationLogo member={member} />
          <Stack flex gap="none">
            <Text variant="headline">{member.orgName}</Text>
            <Text variant="caption" tone="secondary">
              {t('account.organization.privacy')}
            </Text>
          </Stack>
        </Row>
      </Card>
      {member.planStatus === 'inactive' && <InactivePlanBanner />}
    </>
  );
}

export function InactivePlanBanner(): ReactElement {
  const { t } = useLocalization();
  return (
    <Banner
      tone="warning"
      title={t('account.organization.inactiveTitle')}
      body={t('account.organization.inactiveMessage')}
    />
  );
}

const styles = StyleSheet.create({
  logo: { borderRadius: radius.chip },
});
