import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { formatFullRuleLabel } from '../../services/domain/ruleLabel';
import type { RulePreset } from '../../services/domain/rulePreset';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { useIsLargeText } from '../ui/useIsLargeText';

interface RulePresetRowProps {
  preset: RulePreset;
  onRename: () => void;
  onDelete: () => void;
}

export function RulePresetRow({ preset, onRename, onDelete }: RulePresetRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <View style={styles.description}>
        <ListRow
          title={preset.name}
          titleVariant="bodyStrong"
          subtitle={formatFullRuleLabel(preset)}
        />
      </View>
      <View style={!isLargeText && styles.row}>
        <IconButton
          icon="pencil-outline"
          accessibilityLabel={`Rename ${preset.name}`}
          color="accent"
          onPress={onRename}
        />
        <IconButton
          icon="trash-outline"
          accessibilityLabel={`Delete ${preset.name}`}
          color="danger"
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  description: { flex: 1 },
});
