import type { ReactNode } from 'react';
import { Sheet } from '@/components/sheet';
import { ErrorState } from '@/components/states';
import { useLazyModule } from '@/hooks/use-lazy-module';
import type { CounterTask } from '../sheets';

export const loadSheets = (): Promise<typeof import('../sheets')> => import('../sheets');

interface TaskSheetProps {
  task: CounterTask;
  onClose: () => void;
}

/** The Counter's sheets come after its first load. */
export function TaskSheet({ task, onClose }: TaskSheetProps): ReactNode {
  const { data, error, reload } = useLazyModule(loadSheets);
  const Task = data?.sheets[task];
  if (Task) return <Task onClose={onClose} />;
  if (!error) return null;
  return (
    <Sheet title="Counter" onClose={onClose}>
      <ErrorState error={error} onRetry={reload} />
    </Sheet>
  );
}
