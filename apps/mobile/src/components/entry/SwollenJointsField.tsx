import { JOINT_GROUPS } from '@psolace/core/entries';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useEntryFormContext } from '@/hooks/entries/use-entry-form';
import { useTranslation } from '@/hooks/use-translation';
import { describeJoint } from '@/i18n/describe-entry';

import { JointRow } from './JointRow';

export function SwollenJointsField(): ReactNode {
  const { t } = useTranslation(['entry', 'common']);
  const { control } = useEntryFormContext();
  const { field } = useController({ control, name: 'swollenJoints' });
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <SelectField
        label={t('fields.swollenJoints')}
        valueText={field.value.map(describeJoint).join(', ') || t('jointPicker.empty')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('fields.swollenJoints')}
        onClose={closeSheet}
        footer={<Button label={t('common:done')} onPress={closeSheet} />}
      >
        <AppText color="textSecondary">{t('jointPicker.intro')}</AppText>
        {JOINT_GROUPS.map((group) => (
          <Section key={group.name} title={t(`jointPicker.groups.${group.name}`)}>
            {group.joints.map((name) => (
              <JointRow
                key={name}
                name={name}
                selectedJoints={field.value}
                onChange={field.onChange}
              />
            ))}
          </Section>
        ))}
      </Sheet>
    </>
  );
}
