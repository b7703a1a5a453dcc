import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatCount } from '../../services/domain/numberFormat';
import { renderPattern } from '../../services/domain/templatePattern';
import { getCountError } from '../../services/domain/userData';
import { selectPreviewContext } from '../../services/store/copy/copySelectors';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { showErrorToast } from '../../services/store/toast/toastSlice';
import { selectSettings, selectTemplates } from '../../services/store/userData/userDataSelectors';
import { ScrollScreen } from '../shell/Screen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function TemplatesScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const templates = useAppSelector(selectTemplates);
  const previewContext = useAppSelector(selectPreviewContext);
  const { defaultFormatId } = useAppSelector(selectSettings);

  function startNewTemplate(): void {
    const countError = getCountError('templates', templates.length + 1);
    if (countError) dispatch(showErrorToast(countError));
    else router.navigate('/template-editor');
  }

  if (templates.length === 0) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="document-text-outline"
          title="No templates yet."
          message="Write your report wording once, then copy it with the age filled in."
          actionLabel="New template"
          onAction={startNewTemplate}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen footer={<Button label="New template" icon="add" onPress={startNewTemplate} />}>
      <Section
        title={formatCount(templates.length, 'template')}
        footnote="Hold a result to copy it with a template."
      >
        {templates.map(({ id, name, pattern }) => (
          <ListRow
            key={id}
            title={name}
            titleVariant="bodyStrong"
            subtitle={renderPattern(pattern, previewContext)}
            badge={id === defaultFormatId ? { label: 'Default' } : undefined}
            icon="chevron-forward"
            onPress={() =>
              router.navigate({ pathname: '/template-editor', params: { templateId: id } })
            }
          />
        ))}
      </Section>
    </ScrollScreen>
  );
}
