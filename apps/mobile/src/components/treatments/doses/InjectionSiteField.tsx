import { type Dose, INJECTION_SITES, type InjectionSite } from '@psolace/core/treatments';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Column';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { Row } from '@/components/ui/Row';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTranslation } from '@/hooks/use-translation';
import { describePreviousSite } from '@/i18n/describe-dose';

interface InjectionSiteFieldProps {
  value: InjectionSite | null;
  previousDose: Dose | null;
  onChange: (site: InjectionSite | null) => void;
}

/** Left sites form the left column. Pressing the chosen site again unsets it. */
export function InjectionSiteField({
  value,
  previousDose,
  onChange,
}: InjectionSiteFieldProps): ReactNode {
  const { t } = useTranslation(['doses', 'treatments']);
  const isLargeText = useIsLargeText();
  return (
    <Column gap="sm">
      <FieldLabel label={t('site.label')} hint={describePreviousSite(previousDose)} />
      <Row wrap align="stretch" role="radiogroup" aria-label={t('site.label')}>
        {INJECTION_SITES.map((site) => (
          <Column key={site} style={isLargeText ? styles.fullCell : styles.halfCell}>
            <Chip
              role="radio"
              label={t(`treatments:injectionSites.${site}`)}
              checked={site === value}
              onPress={() => onChange(site === value ? null : site)}
            />
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  halfCell: { flexGrow: 1, flexBasis: '40%' },
  fullCell: { flexBasis: '100%' },
});
