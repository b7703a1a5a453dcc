import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  selectFocusedFieldId,
  selectIsPretermEnabled,
} from '../../../services/store/calculator/calculatorSelectors';
import { togglePreterm } from '../../../services/store/calculator/calculatorSlice';
import {
  selectFieldError,
  selectGestationError,
  selectHasInput,
} from '../../../services/store/calculator/fieldSelectors';
import { useAppDispatch, useAppSelector } from '../../../services/store/hooks';
import { selectStorageProblem } from '../../../services/store/persistence/storageSlice';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Toggle } from '../../ui/Toggle';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useCalculatorLayout } from '../calculatorLayout';
import { useRevealViews } from '../RevealScrollView';
import { DateField } from './DateField';
import { GestationRow } from './GestationRow';

const CARD_FIELD_IDS = ['birthDate', 'weeks', 'days'] as const;

export function BirthCard({ isStretched }: { isStretched: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const { cardPadding, isStacked } = useCalculatorLayout();
  const isToggleBelow = useIsLargeText() && isStacked;
  const isPretermEnabled = useAppSelector(selectIsPretermEnabled);
  const focusedFieldId = useAppSelector((state) =>
    CARD_FIELD_IDS.find((fieldId) => fieldId === selectFocusedFieldId(state)),
  );
  const hasError = useAppSelector(
    (state) => (selectFieldError(state, 'birthDate') ?? selectGestationError(state)) !== null,
  );

  // On a small window, revealing this card would scroll the unread storage banner out of view.
  const isBannerUnread = useAppSelector(
    (state) => selectStorageProblem(state) !== null && !selectHasInput(state),
  );
  const cardRef = useRef<View>(null);
  const gestationRef = useRef<View>(null);
  const revealViews = useRevealViews();
  useEffect(() => {
    if (isBannerUnread) return;
    if (focusedFieldId === 'birthDate') revealViews(cardRef);
    else if (focusedFieldId) revealViews(cardRef, gestationRef);
  }, [focusedFieldId, isBannerUnread, revealViews]);

  return (
    <Card
      ref={cardRef}
      isFocused={focusedFieldId !== undefined}
      hasError={hasError}
      style={isStretched && styles.stretched}
    >
      <View style={!isToggleBelow && styles.row}>
        <DateField
          fieldId="birthDate"
          label="Birth date"
          style={[cardPadding, !isToggleBelow && styles.inlineField]}
        />
        {isToggleBelow && <Divider />}
        <Toggle
          label="Preterm"
          isOn={isPretermEnabled}
          onToggle={() => dispatch(togglePreterm())}
          style={[cardPadding, isToggleBelow && styles.toggleRow]}
        />
      </View>
      {isPretermEnabled && (
        <View ref={gestationRef} collapsable={false}>
          <Divider />
          <GestationRow />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stretched: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row' },
  inlineField: { flex: 1, justifyContent: 'center', paddingRight: 0 },
  toggleRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
