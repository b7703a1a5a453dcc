import type { ReactNode } from 'react';

import type { RowResult } from './useRowResult';
import type { ColorRole } from '../../../constants/colors';
import { fitFontSize, FittedText } from '../../ui/FittedText';

interface ResultValueProps {
  rowResult: RowResult;
  /** Shown before the value, in smaller type. */
  prefix: RowResult['qualifier'];
  preferredSize: number;
  maxWidth: number;
  color: ColorRole;
}

// `spacer` is full-size text as wide as the prefix at `scale`.
const PREFIX_METRICS = {
  PMA: { scale: 0.5, spacer: '00' },
  Corrected: { scale: 0.34, spacer: '00 ' },
} as const;
const TYPICAL_VALUE = '0;0;00';

export function ResultValue({
  rowResult,
  prefix,
  preferredSize,
  maxWidth,
  color,
}: ResultValueProps): ReactNode {
  const { hasResult, value } = rowResult;

  const baseSize = fitFontSize(TYPICAL_VALUE, preferredSize, maxWidth);
  const fontSize = fitFontSize(
    prefix ? PREFIX_METRICS[prefix].spacer + value : value,
    baseSize,
    maxWidth,
  );
  // The line height does not depend on `value`, so a new result causes no layout shift.
  const lineStyle = { lineHeight: Math.round(baseSize * 1.1) };
  return (
    <FittedText
      fontSize={fontSize}
      weight={hasResult ? 'semiBold' : 'regular'}
      color={hasResult ? color : 'placeholder'}
      style={[lineStyle, { height: lineStyle.lineHeight, letterSpacing: fontSize * -0.02 }]}
    >
      {prefix && (
        <FittedText
          fontSize={fontSize * PREFIX_METRICS[prefix].scale}
          color={color}
          style={[lineStyle, { letterSpacing: 0 }]}
        >{`${prefix} `}</FittedText>
      )}
      {value}
    </FittedText>
  );
}
