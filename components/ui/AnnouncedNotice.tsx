import type { ReactNode } from 'react';

import { Notice } from './Notice';
import { useAnnouncement } from './useAnnouncement';

interface AnnouncedNoticeProps {
  tone?: 'warning' | 'error';
  /** Null renders nothing. */
  title: string | null;
  message?: string;
}

/** A notice that a screen reader also speaks when it appears. */
export function AnnouncedNotice({
  tone = 'error',
  title,
  message,
}: AnnouncedNoticeProps): ReactNode {
  useAnnouncement(title && message ? `${title} ${message}` : title);
  return title !== null && <Notice tone={tone} title={title} message={message} />;
}
