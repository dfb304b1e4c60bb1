import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTranslation } from '@/hooks/use-translation';

import { Avatar } from './Avatar';

interface MemberHeaderProps {
  name: string;
  details: string;
  /** Makes the header open this user's profile. */
  linkedUserId?: string;
  trailing?: ReactNode;
}

export function MemberHeader({
  name,
  details,
  linkedUserId,
  trailing,
}: MemberHeaderProps): ReactNode {
  const { t } = useTranslation('community');
  const isLargeText = useIsLargeText();
  const row = (
    <Row gap="md">
      {!isLargeText && <Avatar name={name} />}
      <Column fill>
        <AppText weight="semiBold">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );

  if (linkedUserId === undefined) return row;
  return (
    <Touchable
      label={`${name}, ${details}`}
      accessibilityHint={t('people.openHint')}
      onPress={() => router.navigate(`/community/people/${linkedUserId}`)}
    >
      {row}
    </Touchable>
  );
}
