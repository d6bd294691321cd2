export { ELEMENTS, ELEMENT_HANJA, getBranchElement, getStemElement, type Element } from './elements';
