import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/layout';
import { useTranslation } from '@/hooks/use-translation';
import type { Guide } from '@/i18n/en/guides/guide';

import { ProgramBanner } from './ProgramBanner';

export function GuideArticle({ guide, icon }: { guide: Guide; icon: IconName }): ReactNode {
  const { t } = useTranslation('programs');

  return (
    <Column gap="xl">
      <ProgramBanner icon={icon} />
      <Column gap="sm">
        <AppText role="heading" variant="title">
          {guide.title}
        </AppText>
        <AppText color="textSecondary">{guide.summary}</AppText>
      </Column>
      {guide.sections.map(({ heading, body, listItems }) => (
        <Column key={heading} gap="sm">
          <AppText role="heading" variant="heading">
            {heading}
          </AppText>
          <AppText style={styles.paragraph}>{body}</AppText>
          {listItems?.map((item) => (
            <Row key={item} gap="md" align="flex-start" style={styles.listItem}>
              <AppText
                aria-hidden
                weight="bold"
                color="primary"
                style={[styles.paragraph, styles.bullet]}
              >
                •
              </AppText>
              <AppText style={styles.paragraph}>{item}</AppText>
            </Row>
          ))}
        </Column>
      ))}
      <Card tone="primary" gap="sm">
        <Row>
          <Icon name="chatbubble-ellipses-outline" size={18} />
          <AppText variant="label" color="textSecondary">
            {t('week.question')}
          </AppText>
        </Row>
        <AppText weight="medium">{guide.appointmentQuestion}</AppText>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  paragraph: { lineHeight: 25 },
  listItem: { paddingLeft: spacing.xs },
  bullet: { flexShrink: 0 },
});
