import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TopicText } from '@/components/settings/TopicText';
import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { Column } from '@/components/ui/Column';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/layout';
import { useTranslation } from '@/hooks/use-translation';

import appConfig from '../../../../app.json';

export default function AboutScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common', 'dlqiQuestions']);
  return (
    <Screen title={t('about.title')}>
      <Column gap="sm" align="center" style={styles.brand}>
        <BrandMark size={72} />
        <AppText variant="title">{t('common:appName')}</AppText>
        <AppText color="textSecondary" align="center">
          {t('about.tagline')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('about.version', { version: appConfig.expo.version })}
        </AppText>
      </Column>
      <ListCard>
        <TopicText
          icon="sunny-outline"
          title={t('about.topics.purpose.title')}
          text={t('about.topics.purpose.text')}
        />
        <TopicText
          icon="pulse-outline"
          title={t('about.topics.scores.title')}
          text={t('about.topics.scores.text')}
        />
      </ListCard>
      <Notice message={t('common:disclaimer')} />
      <Section title={t('about.credits')}>
        <ListCard>
          <ListRow title={t('about.dlqi')} subtitle={t('dlqiQuestions:attribution')} />
          <ListRow title={t('about.typeface.title')} subtitle={t('about.typeface.text')} />
          <ListRow title={t('about.icons.title')} subtitle={t('about.icons.text')} />
        </ListCard>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { padding: spacing.lg },
});
