export { default as chart } from '@assets/data/translations/ko/chart.json';
export { default as common } from '@assets/data/translations/ko/common.json';
export { default as library } from '@assets/data/translations/ko/library.json';
export { default as settings } from '@assets/data/translations/ko/settings.json';
