import type { ReactNode } from 'react';

import {
  CORRECTION_METHOD_OPTIONS,
  CUTOFF_OPTIONS,
  DAY_RULE_OPTIONS,
  ROUNDING_RULE_OPTIONS,
} from './ruleOptions';
import { RulePresets } from './RulePresets';
import type { Rules } from '../../services/domain/rules';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';

interface RuleControlsProps {
  rules: Rules;
  onChange: (change: Partial<Rules>) => void;
}

export function RuleControls({ rules, onChange }: RuleControlsProps): ReactNode {
  return (
    <>
      <RulePresets rules={rules} onApply={onChange} />
      <Section>
        <SegmentedControl
          title="Day count"
          options={DAY_RULE_OPTIONS}
          value={rules.dayRule}
          onChange={(dayRule) => onChange({ dayRule })}
        />
        <SegmentedControl
          title="Leftover days"
          options={ROUNDING_RULE_OPTIONS}
          value={rules.leftover}
          onChange={(leftover) => onChange({ leftover })}
        />
        <SegmentedControl
          title="Stop correcting at"
          options={CUTOFF_OPTIONS}
          value={rules.cutoffMonths}
          onChange={(cutoffMonths) => onChange({ cutoffMonths })}
        />
        <SegmentedControl
          title="Correction method"
          options={CORRECTION_METHOD_OPTIONS}
          value={rules.correctionMethod}
          onChange={(correctionMethod) => onChange({ correctionMethod })}
        />
      </Section>
    </>
  );
}
