import type { ReactNode } from 'react';

import { BUILT_IN_FORMAT_IDS } from '../../services/domain/copyFormat';
import {
  type CopyOption,
  getBuiltInOption,
  getTemplateOption,
} from '../../services/domain/copyOption';
import type { CopyContext } from '../../services/domain/templatePattern';
import { useAppSelector } from '../../services/store/hooks';
import { selectSettings, selectTemplates } from '../../services/store/userData/userDataSelectors';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

interface CopyOptionListProps {
  context: CopyContext;
  onSelect: (option: CopyOption) => void;
}

/** The built-in formats and the user's templates, each previewed with `context`. */
export function CopyOptionList({ context, onSelect }: CopyOptionListProps): ReactNode {
  const templates = useAppSelector(selectTemplates);
  const { defaultFormatId } = useAppSelector(selectSettings);

  function renderOption(option: CopyOption): ReactNode {
    const { formatId, name, text, disabledReason } = option;
    return (
      <ListRow
        key={formatId}
        title={text}
        titleVariant="bodyStrong"
        subtitle={disabledReason ? `${name} · ${disabledReason}` : name}
        badge={formatId === defaultFormatId ? { label: 'Default' } : undefined}
        icon={disabledReason ? 'ban-outline' : undefined}
        disabled={disabledReason !== null}
        onPress={() => onSelect(option)}
      />
    );
  }

  return (
    <>
      <Section>
        {BUILT_IN_FORMAT_IDS.map((formatId) => renderOption(getBuiltInOption(formatId, context)))}
      </Section>
      {templates.length > 0 && (
        <Section title="Your templates">
          {templates.map((template) => renderOption(getTemplateOption(template, context)))}
        </Section>
      )}
    </>
  );
}
