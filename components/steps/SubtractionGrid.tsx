import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { FITTED_FONT_SIZES } from '../../constants/typography';
import type { Age, ColumnSubtraction } from '../../services/domain/age';
import type { OperandLabels } from '../../services/domain/derivationStep';
import { AppText } from '../ui/AppText';
import { fitFontSize, FittedText } from '../ui/FittedText';
import { createStylesHook } from '../ui/theme';
import { useIsLargeText } from '../ui/useIsLargeText';

interface SubtractionGridProps {
  labels: OperandLabels;
  subtraction: ColumnSubtraction;
}

interface GridRowProps {
  label?: ReactNode;
  renderCell: (column: keyof Age) => ReactNode;
}

const COLUMNS = ['years', 'months', 'days'] as const;
const COLUMN_TITLES = { years: 'Year', months: 'Month', days: 'Day' } as const;

function GridRow({ label, renderCell }: GridRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={!isLargeText && styles.inlineRow}>
      <View style={!isLargeText && styles.inlineLabel}>{label}</View>
      <View style={[styles.cells, !isLargeText && styles.inlineCells]}>
        {COLUMNS.map((column) => (
          <View key={column} style={styles.cell}>
            {renderCell(column)}
          </View>
        ))}
      </View>
    </View>
  );
}

/** The record form's subtraction. A borrow crosses out a number and writes its new value above. */
export function SubtractionGrid({ labels, subtraction }: SubtractionGridProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const fontSize = fitFontSize('0000', FITTED_FONT_SIZES.gridNumber * fontScale, width / 4);
  const { minuend, minuendAfterBorrows, subtrahend, age } = subtraction;

  function renderMinuendCell(column: keyof Age): ReactNode {
    if (minuendAfterBorrows[column] === minuend[column]) {
      return (
        <FittedText fontSize={fontSize} weight="regular">
          {minuend[column]}
        </FittedText>
      );
    }
    return (
      <>
        <FittedText fontSize={fontSize * 0.75} color="warning">
          {minuendAfterBorrows[column]}
        </FittedText>
        <FittedText
          fontSize={fontSize}
          weight="regular"
          color="textSecondary"
          style={styles.struckThrough}
        >
          {minuend[column]}
        </FittedText>
      </>
    );
  }

  return (
    <View style={styles.grid}>
      <GridRow
        renderCell={(column) => (
          <FittedText fontSize={fontSize * 0.62} weight="regular" color="textSecondary">
            {COLUMN_TITLES[column]}
          </FittedText>
        )}
      />
      <GridRow
        label={
          <AppText variant="label" color="textSecondary">
            {labels.end}
          </AppText>
        }
        renderCell={renderMinuendCell}
      />
      <GridRow
        label={<AppText variant="label" color="textSecondary">{`− ${labels.start}`}</AppText>}
        renderCell={(column) => (
          <FittedText fontSize={fontSize} weight="regular">
            {subtrahend[column]}
          </FittedText>
        )}
      />
      <View style={styles.totalLine} />
      <GridRow
        label={
          <AppText variant="labelStrong" color="accent">
            {labels.result}
          </AppText>
        }
        renderCell={(column) => (
          <FittedText fontSize={fontSize} color="accent">
            {age[column]}
          </FittedText>
        )}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { gap: 6 },
  inlineRow: { flexDirection: 'row', alignItems: 'flex-end' },
  inlineLabel: { flex: 1, paddingBottom: SPACING.xs },
  inlineCells: { flex: 2 },
  cells: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'flex-end', justifyContent: 'flex-end' },
  struckThrough: { textDecorationLine: 'line-through' },
  totalLine: { height: 2, backgroundColor: colors.text },
}));
