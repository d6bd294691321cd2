import { useCallback } from 'react';
import { openConcept } from '@/store/conceptSlice';
import type { Concept } from '@/types/concept';
import { useAppDispatch } from './useAppStore';

export function useOpenConcept(): (concept: Concept) => void {
    const dispatch = useAppDispatch();
    return useCallback((concept) => void dispatch(openConcept(concept)), [dispatch]);
}
