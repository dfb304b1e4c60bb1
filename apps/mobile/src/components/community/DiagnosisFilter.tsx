import { DIAGNOSES, type Diagnosis } from '@psolace/core/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/constants/layout';

interface DiagnosisFilterProps {
  /** Undefined selects every diagnosis. */
  value: Diagnosis | undefined;
  onChange: (diagnosis: Diagnosis | undefined) => void;
}

export function DiagnosisFilter({ value, onChange }: DiagnosisFilterProps): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <View role="radiogroup" aria-label={t('people.filter')} style={styles.chips}>
        {[undefined, ...DIAGNOSES].map((diagnosis, index) => (
          <Chip
            key={index}
            role="radio"
            label={diagnosis ? t(`common:diagnoses.${diagnosis}`) : t('people.all')}
            checked={diagnosis === value}
            onPress={() => onChange(diagnosis)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
