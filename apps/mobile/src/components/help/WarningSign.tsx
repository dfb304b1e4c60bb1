import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTranslation } from '@/hooks/use-translation';
import type { help } from '@/i18n/en/help';

interface WarningSignProps {
  name: keyof typeof help.signs;
  icon: IconName;
  tone?: 'primary' | 'error';
}

export function WarningSign({ name, icon, tone }: WarningSignProps): ReactNode {
  const { t } = useTranslation('help');
  const isLargeText = useIsLargeText();

  return (
    <Row accessible gap="md" align="flex-start">
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <Column fill gap="xs">
        <AppText weight="semiBold">{t(`signs.${name}.title`)}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {t(`signs.${name}.description`)}
        </AppText>
      </Column>
    </Row>
  );
}
