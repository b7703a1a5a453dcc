import { type ReactNode, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { TokenGrid } from './TokenGrid';
import { MAX_TEMPLATE_PATTERN_LENGTH } from '../../constants/limits';
import { getDisabledReason } from '../../services/domain/copyOption';
import { findUnknownTokens } from '../../services/domain/templatePattern';
import { selectPreviewContext } from '../../services/store/copy/copySelectors';
import { useAppSelector } from '../../services/store/hooks';
import { AnnouncedNotice } from '../ui/AnnouncedNotice';
import { TextField } from '../ui/TextField';

interface PatternEditorProps {
  pattern: string;
  error: string | null;
  onChange: (pattern: string) => void;
}

interface Selection {
  start: number;
  end: number;
}

function getUnknownTokenWarning(pattern: string): string | null {
  const tokens = findUnknownTokens(pattern);
  if (tokens.length === 0) return null;
  return tokens.length === 1
    ? `${tokens[0]} is not a token. It is copied as typed.`
    : `${tokens.join(', ')} are not tokens. They are copied as typed.`;
}

export function PatternEditor({ pattern, error, onChange }: PatternEditorProps): ReactNode {
  const previewContext = useAppSelector(selectPreviewContext);
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<Selection>({ start: pattern.length, end: pattern.length });
  // Set only after an insertion: a selection that is always controlled lags behind fast typing.
  const [forcedSelection, setForcedSelection] = useState<Selection>();

  function insertToken(token: string): void {
    const { start, end } = selectionRef.current;
    onChange(pattern.slice(0, start) + token + pattern.slice(end));
    selectionRef.current = { start: start + token.length, end: start + token.length };
    setForcedSelection(selectionRef.current);
    inputRef.current?.focus();
  }

  return (
    <>
      <TextField
        ref={inputRef}
        multiline
        label="Text"
        placeholder="Aged {y};{m} when tested on {test}"
        value={pattern}
        characterLimit={MAX_TEMPLATE_PATTERN_LENGTH}
        error={error}
        selection={forcedSelection}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        onChangeText={(text) => {
          setForcedSelection(undefined);
          onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
      />
      <AnnouncedNotice tone="warning" title={getUnknownTokenWarning(pattern)} />
      <AnnouncedNotice tone="warning" title={getDisabledReason(pattern, previewContext)} />
      <TokenGrid onInsert={insertToken} />
    </>
  );
}
