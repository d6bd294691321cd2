import { holidayListSchema, holidayQuerySchema } from '@contract/holidays';
import { listHolidays } from '../holidays/holidays';
import type { Api } from './api';

export function registerHolidayRoute(api: Api): void {
    api.get('/holidays', {
        schema: {
            summary: "List a country's public holidays in a year",
            querystring: holidayQuerySchema,
            response: { 200: holidayListSchema },
        },
        handler: async (request) => listHolidays(request.query),
    });
}
