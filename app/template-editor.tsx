import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TemplateEditorScreen } from '../components/templates/TemplateEditorScreen';

export default function TemplateEditorRoute(): ReactNode {
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  return <TemplateEditorScreen templateId={templateId} />;
}
