import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { SPACING } from '../../constants/spacing';

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.title}>
      {children}
    </AppText>
  );
}

export function Footnote({ children }: { children: ReactNode }): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.footnote}>
      {children}
    </AppText>
  );
}

/** A card of rows with dividers between them. */
export function Section({ title, footnote, children }: SectionProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card>
        {rows.map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && <Footnote>{footnote}</Footnote>}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
  footnote: { paddingHorizontal: SPACING.xs },
});
