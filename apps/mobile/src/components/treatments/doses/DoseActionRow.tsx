import type { TreatmentKind } from '@psolace/core/treatments';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';

import { TREATMENT_ICONS } from '../treatment-icons';

/** With less room than this for the icon and text, the button wraps to a line of its own. */
const MIN_CONTENT_WIDTH = 180;

interface DoseActionRowProps {
  kind: TreatmentKind;
  title: string;
  subtitle: string;
  statusIcon?: ReactNode;
  onPress: () => void;
  /** A button that is a separate target beside the row. */
  button?: ReactNode;
}

export function DoseActionRow({
  kind,
  title,
  subtitle,
  statusIcon,
  onPress,
  button,
}: DoseActionRowProps): ReactNode {
  return (
    <Row wrap>
      <Touchable label={`${title}, ${subtitle}`} onPress={onPress} style={styles.content}>
        <ListRow
          icon={TREATMENT_ICONS[kind]}
          title={title}
          subtitle={subtitle}
          trailing={statusIcon}
        />
      </Touchable>
      {!!button && <Column style={styles.button}>{button}</Column>}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 100, flexBasis: MIN_CONTENT_WIDTH },
  button: { flexGrow: 1 },
});
