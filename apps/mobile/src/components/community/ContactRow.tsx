import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { useAdapters } from '@/hooks/use-adapters';
import { useTranslation } from '@/hooks/use-translation';
import { showSnackbar } from '@/store/snackbar';

import { ButtonRow } from './ButtonRow';

function buildMailtoUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** Adds zero-width spaces, so that a long address wraps between its parts. Not for copying. */
function addBreakPoints(email: string): string {
  return email.replace(/[.@_+]/g, '\u200B$&');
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
    <>
      <ButtonRow
        button={
          <Button
            compact
            variant="tonal"
            icon="mail-outline"
            label={t('contact.action')}
            accessibilityLabel={t('contact.actionLabel', { name })}
            onPress={openComposer}
          />
        }
      >
        <AppText variant="secondary" color="textSecondary">
          {addBreakPoints(email)}
        </AppText>
      </ButtonRow>
      <Sheet
        visible={isSheetVisible}
        title={t('contact.noMailAppTitle')}
        onClose={() => setIsSheetVisible(false)}
        footer={<Button icon="copy-outline" label={t('contact.copy')} onPress={copyAddress} />}
      >
        <AppText color="textSecondary">{t('contact.noMailAppMessage', { name })}</AppText>
        <Card tone="primary">
          <AppText weight="semiBold" align="center">
            {addBreakPoints(email)}
          </AppText>
        </Card>
      </Sheet>
    </>
  );
}
