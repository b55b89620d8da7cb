import { createContext, type ReactNode, useState } from 'react';
import { type NamedSession, NameSheet } from './name-sheet';

/** Opens the sheet that names a session. */
export const NameSession = createContext<(session: NamedSession) => void>(() => {});

interface NamingProps {
  children: ReactNode;
}

/** Holds that sheet outside the screen, so that turning a tablet loses nothing typed in it. */
export function Naming({ children }: NamingProps): ReactNode {
  const [session, setSession] = useState<NamedSession | null>(null);
  return (
    <NameSession value={setSession}>
      {children}
      {session && <NameSheet session={session} onClose={() => setSession(null)} />}
    </NameSession>
  );
}
