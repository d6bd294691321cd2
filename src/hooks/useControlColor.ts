import { createContext, use } from 'react';
import { Colors } from '@/Theme';

export const ControlColorContext = createContext<string>(Colors.card);

/** The fill that separates a pill or field from its surface: darker on a card, lighter elsewhere. */
export function useControlColor(): string {
    return use(ControlColorContext);
}
