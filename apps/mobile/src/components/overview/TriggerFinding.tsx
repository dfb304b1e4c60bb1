import type { TriggerPattern } from '@psolace/core/triggers';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useTranslation } from '@/hooks/use-translation';
import { describeTriggerPattern, getMedicineWarning } from '@/i18n/describe-trigger-pattern';

interface TriggerFindingProps {
  pattern: TriggerPattern;
  isLink?: boolean;
}

export function TriggerFinding({ pattern, isLink }: TriggerFindingProps): ReactNode {
  const { t } = useTranslation('triggers');
  const medicineWarning = getMedicineWarning(pattern);
  return (
    <Card tone="primary">
      <Row>
        <Column fill gap="xs">
          <AppText weight="medium">{describeTriggerPattern(pattern)}</AppText>
          {medicineWarning !== null && (
            <AppText variant="secondary" weight="semiBold">
              {medicineWarning}
            </AppText>
          )}
          <AppText variant="secondary" color="textSecondary">
            {t('sampleSize', { sampleSize: pattern.sampleSize })}
          </AppText>
        </Column>
        {isLink && <Icon name="chevron-forward" size={20} />}
      </Row>
    </Card>
  );
}
