export { default as about } from '@assets/data/translations/ko/about.json';
export { default as chart } from '@assets/data/translations/ko/chart.json';
export { default as chartInput } from '@assets/data/translations/ko/chartInput.json';
export { default as common } from '@assets/data/translations/ko/common.json';
export { default as concept } from '@assets/data/translations/ko/concept.json';
export { default as library } from '@assets/data/translations/ko/library.json';
export { default as settings } from '@assets/data/translations/ko/settings.json';
export { default as study } from '@assets/data/translations/ko/study.json';
