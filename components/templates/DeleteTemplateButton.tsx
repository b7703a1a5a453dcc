import { Stack } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { Template } from '../../services/domain/template';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { deleteTemplate } from '../../services/store/userData/templateThunks';
import { selectSettings } from '../../services/store/userData/userDataSelectors';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';

interface DeleteTemplateButtonProps {
  template: Template;
  onDeleted: () => void;
}

export function DeleteTemplateButton({
  template,
  onDeleted,
}: DeleteTemplateButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  const isDefault = useAppSelector(selectSettings).defaultFormatId === template.id;
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDelete(): Promise<void> {
    setIsConfirming(false);
    const result = await dispatch(deleteTemplate(template));
    if (result.success) onDeleted();
  }

  return (
    <>
      <Stack.Screen
        options={{
          headerRight: () => (
            <IconButton
              icon="trash-outline"
              color="danger"
              accessibilityLabel="Delete template"
              onPress={() => setIsConfirming(true)}
            />
          ),
        }}
      />
      {isConfirming && (
        <Dialog
          title={`Delete ${template.name}?`}
          message={
            isDefault
              ? 'This is your default format. The default returns to 7;4;12.'
              : 'This cannot be undone.'
          }
          confirmLabel="Delete"
          onConfirm={confirmDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
