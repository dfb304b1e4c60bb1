import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useAdapters } from '@/hooks/use-adapters';
import { showSnackbar } from '@/store/snackbar';

function buildMailtoUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** An address with a button that opens the mail composer or, with no mail app, offers a copy. */
export function ContactRow({ name, email }: { name: string; email: string }): ReactNode {
  const { t } = useTranslation('community');
  const { linking, clipboard } = useAdapters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const openComposer = (): Promise<unknown> =>
    linking.openUrl(buildMailtoUrl(email)).catch(() => setIsSheetVisible(true));
  const copyAddress = async (): Promise<void> => {
    await clipboard.copyText(email);
    setIsSheetVisible(false);
    showSnackbar({ message: t('contact.copied') });
  };

  return (
    <Row wrap justify="space-between">
      <Column>
        <AppText variant="secondary" color="textSecondary">
          {email}
        </AppText>
      </Column>
      <Button
        compact
        variant="tonal"
        icon="mail-outline"
        label={t('contact.action')}
        accessibilityLabel={t('contact.actionLabel', { name })}
        onPress={openComposer}
      />
      <Sheet
        visible={isSheetVisible}
        title={t('contact.noMailAppTitle')}
        onClose={() => setIsSheetVisible(false)}
        footer={<Button icon="copy-outline" label={t('contact.copy')} onPress={copyAddress} />}
      >
        <AppText color="textSecondary">{t('contact.noMailAppMessage', { name })}</AppText>
        <Card tone="primary">
          <AppText selectable weight="semiBold" align="center">
            {email}
          </AppText>
        </Card>
      </Sheet>
    </Row>
  );
}
