import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Size } from '@/domain/geometry';
import { Column, Measured, useWide } from '@/ui/layout';
import { space } from '@/ui/tokens';

interface Props {
  /** Draws the photo in the room given. */
  stage: (room: Size) => ReactNode;
  /** The tools: below the photo on a phone, beside it on a wide screen. */
  children: ReactNode;
}

export function Workbench({ stage, children }: Props): ReactNode {
  const wide = useWide();
  return (
    <Column fill style={wide && styles.sideBySide}>
      <Measured testID="stage" style={wide && styles.margin}>
        {stage}
      </Measured>
      <ScrollView style={wide ? styles.beside : styles.below} contentContainerStyle={styles.tools}>
        {children}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  margin: { margin: space.lg },
  beside: { flexGrow: 0, flexShrink: 0, width: 400 },
  below: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  tools: { flexGrow: 1, justifyContent: 'center', padding: space.sm, gap: space.xs },
});
