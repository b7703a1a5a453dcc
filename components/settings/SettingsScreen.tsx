import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AboutSection } from './AboutSection';
import { DisplaySection } from './DisplaySection';
import { KeyboardShortcutsSection } from './KeyboardShortcutsSection';
import { RetentionControl } from './RetentionControl';
import { selectDefaultFormatLabel } from '../../services/store/copy/copySelectors';
import { useAppDispatch, useAppSelector } from '../../services/store/hooks';
import { changeSettingsRules } from '../../services/store/userData/settingsThunks';
import {
  selectSettingsRules,
  selectTemplates,
} from '../../services/store/userData/userDataSelectors';
import { RuleControls } from '../rules/RuleControls';
import { ScrollScreen } from '../shell/Screen';
import { ListRow } from '../ui/ListRow';
import { Section, SectionTitle } from '../ui/Section';

export function SettingsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const rules = useAppSelector(selectSettingsRules);
  const templateCount = useAppSelector(selectTemplates).length;
  const defaultFormatLabel = useAppSelector(selectDefaultFormatLabel);
  return (
    <ScrollScreen>
      <SectionTitle>Age rules</SectionTitle>
      <RuleControls rules={rules} onChange={(change) => dispatch(changeSettingsRules(change))} />
      <Section title="Copying">
        <ListRow
          title="Default format"
          value={defaultFormatLabel}
          icon="chevron-forward"
          onPress={() => router.navigate('/default-format')}
        />
        <ListRow
          title="Templates"
          value={String(templateCount)}
          icon="chevron-forward"
          onPress={() => router.navigate('/templates')}
        />
      </Section>
      <Section title="Saved cases">
        <RetentionControl />
        <ListRow
          title="Data"
          subtitle="Export, import or delete"
          icon="chevron-forward"
          onPress={() => router.navigate('/data')}
        />
      </Section>
      <DisplaySection />
      <KeyboardShortcutsSection />
      <AboutSection />
    </ScrollScreen>
  );
}
