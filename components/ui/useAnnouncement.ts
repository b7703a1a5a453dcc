import { createContext, use, useEffect } from 'react';

export const AnnounceContext = createContext<(message: string) => void>(() => undefined);

/** Has the screen reader speak `message` once each time that it changes. */
export function useAnnouncement(message: string | null): void {
  const announceMessage = use(AnnounceContext);
  useEffect(() => {
    if (message) announceMessage(message);
  }, [announceMessage, message]);
}
