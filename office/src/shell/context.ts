import type { User } from '@frostlane/core';
import { createContext, use } from 'react';
import type { Spelling } from './spelling';

interface Office {
  me: User;
  spelling: Spelling;
}

export const OfficeContext = createContext<Office | null>(null);

function useOffice(): Office {
  const office = use(OfficeContext);
  if (!office) throw new Error('Only a page behind the sign-in may ask for this');
  return office;
}

export const useMe = (): User => useOffice().me;
export const useSpelling = (): Spelling => useOffice().spelling;
