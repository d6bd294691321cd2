export { default as about } from '@assets/data/translations/en/about.json';
export { default as chart } from '@assets/data/translations/en/chart.json';
export { default as chartInput } from '@assets/data/translations/en/chartInput.json';
export { default as common } from '@assets/data/translations/en/common.json';
export { default as concept } from '@assets/data/translations/en/concept.json';
export { default as library } from '@assets/data/translations/en/library.json';
export { default as settings } from '@assets/data/translations/en/settings.json';
export { default as study } from '@assets/data/translations/en/study.json';
