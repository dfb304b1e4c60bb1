import { getJointId, JOINT_SIDES, type JointId, type JointName } from '@psolace/core/entries';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { Row } from '@/components/ui/Row';
import { toggleItem } from '@/components/ui/toggle-item';
import { useTranslation } from '@/hooks/use-translation';
import { describeJoint } from '@/i18n/describe-entry';

interface JointRowProps {
  name: JointName;
  selectedJoints: JointId[];
  onChange: (selectedJoints: JointId[]) => void;
}

export function JointRow({ name, selectedJoints, onChange }: JointRowProps): ReactNode {
  const { t } = useTranslation('entry');
  return (
    <FieldLabel label={t(`joints.${name}`)}>
      <Row>
        {JOINT_SIDES.map((side) => {
          const jointId = getJointId(side, name);
          return (
            <Chip
              key={side}
              label={t(`sides.${side}`)}
              accessibilityLabel={describeJoint(jointId)}
              checked={selectedJoints.includes(jointId)}
              onPress={() => onChange(toggleItem(selectedJoints, jointId))}
            />
          );
        })}
      </Row>
    </FieldLabel>
  );
}
