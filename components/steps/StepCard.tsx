import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SubtractionGrid } from './SubtractionGrid';
import { SPACING } from '../../constants/spacing';
import type { CalculationStep, StepLine } from '../../services/domain/derivationStep';
import { formatSpokenStep } from '../../services/domain/spokenStep';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';

function StepLines({ lines, result }: { lines: StepLine[]; result: StepLine | null }): ReactNode {
  return (
    <>
      {lines.map(({ label, value }, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
          <AppText>{value}</AppText>
        </View>
      ))}
      {result && lines.length > 0 && <Divider />}
      {result && (
        <View style={styles.line}>
          <AppText variant="labelStrong" color="accent">
            {result.label}
          </AppText>
          <AppText variant="title" color="accent">
            {result.value}
          </AppText>
        </View>
      )}
    </>
  );
}

export function StepCard({ step }: { step: CalculationStep }): ReactNode {
  return (
    <Card accessible role="group" aria-label={`${step.title}. ${formatSpokenStep(step)}`}>
      <View aria-hidden style={styles.content}>
        <AppText variant="bodyStrong">{step.title}</AppText>
        {step.kind === 'grid' ? (
          <SubtractionGrid labels={step.labels} subtraction={step.subtraction} />
        ) : (
          <StepLines lines={step.lines} result={step.result} />
        )}
        <AppText variant="caption" color="textSecondary">
          {step.note}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, padding: SPACING.lg },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
