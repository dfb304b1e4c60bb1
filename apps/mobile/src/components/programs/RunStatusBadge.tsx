import type { ProgramRun } from '@psolace/core/programs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';

export function RunStatusBadge({ status }: Pick<ProgramRun, 'status'>): ReactNode {
  const { t } = useTranslation('programs');
  return (
    <Row>
      <Badge
        label={t(`status.${status}`)}
        icon={status === 'completed' ? 'checkmark' : undefined}
        tone={status === 'ended' ? 'neutral' : 'primary'}
      />
    </Row>
  );
}
