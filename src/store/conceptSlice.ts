import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Concept } from '@/types/concept';

interface ConceptState {
    isOpen: boolean;
    /** The last item is the one shown. It outlives `isOpen` so that the sheet keeps its content while closing. */
    history: Concept[];
}

const initialState: ConceptState = { isOpen: false, history: [] };

export const conceptSlice = createSlice({
    name: 'concept',
    initialState,
    reducers: {
        /** Opens the sheet, or navigates within it when it is already open. */
        openConcept(state, { payload: concept }: PayloadAction<Concept>) {
            // A double tap on a term dispatches it twice before the sheet has mounted.
            if (state.isOpen && JSON.stringify(state.history.at(-1)) === JSON.stringify(concept)) {
                return state;
            }
            return { isOpen: true, history: state.isOpen ? [...state.history, concept] : [concept] };
        },
        showPreviousConcept(state) {
            state.history.pop();
        },
        closeConcept(state) {
            state.isOpen = false;
        },
        resetConcept: () => initialState,
    },
});

export const { openConcept, showPreviousConcept, closeConcept, resetConcept } = conceptSlice.actions;
