import type { ReactElement, ReactNode } from 'react';
import { create } from 'zustand';

import { onSessionEnd } from '@/api';
import { AmountsShown, Sheet } from '@/components/ui';

import { useRuleQueue } from './use-rule-queue';

interface Question {
  id: number;
  title: string;
  content: ReactNode;
  isOpen: boolean;
  decline: () => void;
}

/** The one before the present question is kept, so that its sheet can slide away. */
const useQuestions = create<Question[]>(() => []);

onSessionEnd(() => useQuestions.getState().at(-1)?.decline());

/** Asks in a sheet, above whatever is open. Dismissing it answers null. */
export function askInSheet<Answer>(
  title: string,
  content: (answer: (given: Answer | null) => void) => ReactNode,
): Promise<Answer | null> {
  useQuestions.getState().at(-1)?.decline();
  const earlier = useQuestions.getState().slice(-1);
  const id = (earlier[0]?.id ?? 0) + 1;
  return new Promise((resolve) => {
    const answer = (given: Answer | null): void => {
      useQuestions.setState(
        (all) => all.map((one) => (one.id === id ? { ...one, isOpen: false } : one)),
        true,
      );
      resolve(given);
    };
    const question = { id, title, content: content(answer), isOpen: true, decline: () => answer(null) };
    useQuestions.setState([...earlier, question], true);
  });
}

/** Shows the questions that edits ask, and sends the edits made offline, whichever screen is open. */
export function RuleEditHost(): ReactElement {
  useRuleQueue();
  return (
    <>
      {useQuestions().map(({ id, title, content, isOpen, decline }) => (
        <Sheet key={id} title={title} open={isOpen} onClose={decline}>
          <AmountsShown>{content}</AmountsShown>
        </Sheet>
      ))}
    </>
  );
}
