import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { useDriver } from '@/store/hooks';

/** Shows a sheet until it calls `answer`, and resolves to that answer. */
type Ask = <Answer>(sheet: (answer: (value: Answer) => void) => ReactElement) => Promise<Answer>;

const AskContext = createContext<Ask>(() => Promise.reject(new Error('No PromptHost is mounted')));

export const useAsk = (): Ask => use(AskContext);

export function PromptHost({ children }: { children: ReactNode }): ReactElement {
  const [shown, setShown] = useState<ReactElement | null>(null);
  // A question to one driver does not wait around for the next.
  const driverId = useDriver()?.id;
  const [askedId, setAskedId] = useState(driverId);
  if (askedId !== driverId) {
    setAskedId(driverId);
    setShown(null);
  }

  const ask: Ask = (sheet) =>
    new Promise((resolve) => {
      const element: ReactElement = sheet((value) => {
        setShown((current) => (current === element ? null : current));
        resolve(value);
      });
      setShown(element);
    });
  return (
    <AskContext value={ask}>
      {children}
      {shown}
    </AskContext>
  );
}
