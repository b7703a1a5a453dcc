import { router, Stack } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { DeleteTemplateButton } from './DeleteTemplateButton';
import { PatternEditor } from './PatternEditor';
import { TemplatePreview } from './TemplatePreview';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { MAX_TEMPLATE_NAME_LENGTH } from '../../constants/limits';
import { parseField } from '../../services/domain/fieldSchemas';
import { templateSchema } from '../../services/domain/template';
import { useAppDispatch, useAppStore } from '../../services/store/hooks';
import { saveTemplate } from '../../services/store/userData/templateThunks';
import { selectTemplates } from '../../services/store/userData/userDataSelectors';
import { ScrollScreen } from '../shell/Screen';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { useExclusiveTask } from '../ui/useExclusiveTask';

/** Without a `templateId` the editor creates a template. */
export function TemplateEditorScreen({ templateId }: { templateId?: string }): ReactNode {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const { isRunning, runTask } = useExclusiveTask();
  const [template] = useState(
    () => selectTemplates(store.getState()).find(({ id }) => id === templateId) ?? null,
  );
  const initialValues = template ?? { name: '', pattern: '' };
  const [nameText, setNameText] = useState(initialValues.name);
  const [patternText, setPatternText] = useState(initialValues.pattern);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  // Navigation waits for the render in which `isFinished` has disabled the guard.
  useEffect(() => {
    if (isFinished) router.back();
  }, [isFinished]);

  const name = parseField(templateSchema.shape.name, nameText);
  const pattern = parseField(templateSchema.shape.pattern, patternText);
  const hasChanges = nameText !== initialValues.name || patternText !== initialValues.pattern;

  async function submitTemplate(): Promise<void> {
    setHasSubmitted(true);
    if (!name.success || !pattern.success) return;
    const result = await dispatch(
      saveTemplate({ name: name.data, pattern: pattern.data }, template),
    );
    setIsFinished(result.success);
  }

  return (
    <ScrollScreen
      footer={
        <Button
          label="Save template"
          isBusy={isRunning || isFinished}
          onPress={() => runTask(submitTemplate)}
        />
      }
    >
      <Stack.Screen
        options={{
          title: template ? 'Edit template' : 'New template',
          headerBackButtonMenuEnabled: false,
        }}
      />
      <TemplatePreview pattern={patternText} />
      <TextField
        label="Name"
        placeholder="Report opening"
        value={nameText}
        characterLimit={MAX_TEMPLATE_NAME_LENGTH}
        error={!name.success && (hasSubmitted || nameText !== '') ? name.error : null}
        onChangeText={setNameText}
      />
      <PatternEditor
        pattern={patternText}
        error={!pattern.success && (hasSubmitted || patternText !== '') ? pattern.error : null}
        onChange={setPatternText}
      />
      {template && (
        <DeleteTemplateButton template={template} onDeleted={() => setIsFinished(true)} />
      )}
      <UnsavedChangesGuard isEnabled={hasChanges && !isFinished} />
    </ScrollScreen>
  );
}
