export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;
/** The mean sun crosses one degree of longitude in four minutes. */
export const MS_PER_DEGREE = 240_000;
