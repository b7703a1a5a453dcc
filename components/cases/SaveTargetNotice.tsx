import type { ReactNode } from 'react';

import { type CaseContent, formatCaseBirthDate } from '../../services/domain/savedCase';
import type { SaveTarget } from '../../services/domain/saveTarget';
import { useAppSelector } from '../../services/store/hooks';
import { selectDateOrder } from '../../services/store/userData/userDataSelectors';
import { AnnouncedNotice } from '../ui/AnnouncedNotice';

interface SaveTargetNoticeProps {
  target: SaveTarget;
  content: CaseContent;
}

/** Explains what Update would overwrite. */
export function SaveTargetNotice({
  target: { reason, savedCase },
  content,
}: SaveTargetNoticeProps): ReactNode {
  const dateOrder = useAppSelector(selectDateOrder);
  if (reason === 'renamedOpenCase') {
    return (
      <AnnouncedNotice
        tone="warning"
        title={`This case is saved as ${savedCase.code}`}
        message="Update renames it. Save as new keeps both."
      />
    );
  }
  const savedBirthDate = formatCaseBirthDate(savedCase, dateOrder);
  const enteredBirthDate = formatCaseBirthDate(content, dateOrder);
  return (
    <AnnouncedNotice
      tone="warning"
      title={`${savedCase.code} is already saved`}
      message={`Saved: born ${savedBirthDate}. This one: born ${enteredBirthDate}. Update replaces the saved dates.`}
    />
  );
}
