import { randomUUID } from 'node:crypto';
import type { CreateReportRequest, Report } from '@contract/reports';
import { ApiError } from '../ApiError';
import type { Account } from '../store/accountTables';
import type { Target } from '../store/moderationTables';
import type { Transaction } from '../store/store';
import { runAsWriter } from './access';
import { assertVisible, lockTarget, setVisibility } from './content';
import { getTimestamp, type Context } from './context';
import { consumeRateLimit } from './rateLimits';

const AUTO_HIDE_REPORT_COUNT = 3;

export function createReport(context: Context, actor: Account, request: CreateReportRequest): Promise<Report> {
    const { reason, ...target } = request;
    return runAsWriter(context, actor, async (transaction, reporter) => {
        const content = await lockTarget(transaction, target);
        if (content.authorId === reporter.id) {
            throw new ApiError('cannotReportOwn');
        }

        // A resolved report also counts as a repeat, so its reporter cannot hide a restored item again.
        const earlierReports = await transaction.reports.listByTarget(target);
        const ownReport = earlierReports.find(({ reporterId }) => reporterId === reporter.id);
        if (ownReport) {
            return { ...ownReport, reporterId: reporter.id };
        }

        assertVisible(content);
        await consumeRateLimit(context, transaction, { eventType: 'reports', subject: reporter.email });
        const createdAt = getTimestamp(context);
        const report: Report = {
            ...target,
            id: randomUUID(),
            reporterId: reporter.id,
            reason,
            state: 'open',
            createdAt,
        };
        await transaction.reports.insert(report);
        if (!(await transaction.queueEntries.find(target))) {
            await transaction.queueEntries.insert({ ...target, state: 'open', queuedAt: createdAt });
        }

        // Reports of deleted accounts do not count, or one address could report three times by signing up again.
        const countedReports = [...earlierReports, report].filter(
            ({ state, reporterId }) => state === 'open' && reporterId !== null,
        );
        if (countedReports.length >= AUTO_HIDE_REPORT_COUNT) {
            await setVisibility(transaction, content, 'hidden');
        }
        return report;
    });
}

/** After an edit, members whose reports were resolved may report the new text. */
export function allowNewReports(transaction: Transaction, target: Target): Promise<void> {
    return transaction.reports.deleteByState(target, 'resolved');
}
