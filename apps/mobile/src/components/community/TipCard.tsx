import type { ReactNode } from 'react';

import type { Tip } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useTranslation } from '@/hooks/use-translation';
import { describeAge } from '@/i18n/describe-age';

import { MemberHeader } from './MemberHeader';

interface TipCardProps {
  tip: Tip;
  now: Date;
  linksToAuthor: boolean;
  onOpenMenu: () => void;
}

export function TipCard({ tip, now, linksToAuthor, onOpenMenu }: TipCardProps): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const details = [
    t(`common:diagnosesInFull.${tip.authorDiagnosis}`),
    // No-break spaces, so that the line wraps between its parts and not inside a date.
    describeAge(new Date(tip.createdAt), now).replaceAll(' ', '\u00A0'),
  ];
  if (tip.editedAt) details.push(t('tips.edited'));

  return (
    <Card role="article" gap="sm">
      <Row align="flex-start">
        <Column fill>
          <MemberHeader
            name={tip.authorName}
            details={details.join(' · ')}
            linkedUserId={linksToAuthor ? tip.authorId : undefined}
          />
        </Column>
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={t('tips.menu', { name: tip.authorName })}
          onPress={onOpenMenu}
        />
      </Row>
      <AppText>{tip.text}</AppText>
    </Card>
  );
}
