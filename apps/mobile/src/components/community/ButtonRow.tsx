import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';

interface ButtonRowProps {
  button: ReactNode;
  children: ReactNode;
}

/** Content with a button beside it. Without room there, the button fills a line of its own. */
export function ButtonRow({ button, children }: ButtonRowProps): ReactNode {
  return (
    <Row wrap>
      <Column style={styles.content}>{children}</Column>
      <Column style={styles.button}>{button}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 100 },
  button: { flexGrow: 1 },
});
